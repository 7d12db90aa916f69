import { mealsApi } from '@coaching/core/meals/contract';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { UnloadedScreen } from '@/components/data/unloaded-screen';
import { MealPlanEditor } from '@/components/meals/meal-plan-editor';
import { useFreshResource } from '@/hooks/use-fresh-resource';

export default function EditMealPlanRoute() {
  const { t } = useTranslation('meals');
  const { id } = useLocalSearchParams<{ id: string }>();
  const resource = useFreshResource(mealsApi.detail, { params: { id } });

  if (resource.data) return <MealPlanEditor plan={resource.data} />;
  return <UnloadedScreen title={t('editor.edit')} resource={resource} />;
}
