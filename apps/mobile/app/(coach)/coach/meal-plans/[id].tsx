import { mealsApi } from '@coaching/core/meals/contract';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/data/loaded';
import { MealPlanEditor } from '@/components/meals/meal-plan-editor';
import { Screen } from '@/components/ui/screen';
import { useResource } from '@/hooks/use-resource';

export default function EditMealPlanRoute() {
  const { t } = useTranslation('meals');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, refresh } = useResource(mealsApi.detail, { params: { id } });
  // Saving over the device's older copy would undo what was changed since.
  const [isFresh, setFresh] = useState(false);
  useEffect(() => void refresh().then(() => setFresh(true)), [refresh]);

  if (isFresh && data) return <MealPlanEditor plan={data} />;
  return (
    <Screen back title={t('editor.edit')}>
      <Loaded resource={{ error, refresh }}>{() => null}</Loaded>
    </Screen>
  );
}
