import { mealsApi } from '@coaching/core/meals/contract';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/data/loaded';
import { MealPlanEditor } from '@/components/meals/meal-plan-editor';
import { Screen } from '@/components/ui/screen';
import { useFreshResource } from '@/hooks/use-fresh-resource';

export default function EditMealPlanRoute() {
  const { t } = useTranslation('meals');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, refresh } = useFreshResource(mealsApi.detail, { params: { id } });

  if (data) return <MealPlanEditor plan={data} />;
  return (
    <Screen back title={t('editor.edit')}>
      <Loaded resource={{ error, refresh }}>{() => null}</Loaded>
    </Screen>
  );
}
