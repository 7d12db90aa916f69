import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/data/paged-list';
import { MealPlanRow } from '@/components/meals/meal-plan-row';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useMealPlans } from '@/hooks/meals/use-meal-plans';

export default function CoachMealPlansRoute() {
  const { t } = useTranslation('meals');
  return (
    <Screen
      back
      scroll={false}
      title={t('title')}
      footer={
        <Button icon="add" label={t('editor.add')} onPress={() => router.push('/coach/meal-plans/new')} />
      }
    >
      <PagedList
        list={useMealPlans()}
        row={(plan) => (
          <MealPlanRow plan={plan} onPress={() => router.push(`/coach/meal-plans/${plan.id}`)} />
        )}
        empty={<Notice icon="restaurant-outline" title={t('emptyTitle')} text={t('editor.emptyText')} />}
      />
    </Screen>
  );
}
