import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/data/paged-list';
import { Notice } from '@/components/ui/notice';
import { useMealPlans } from '@/hooks/meals/use-meal-plans';
import { MealPlanRow } from './meal-plan-row';

export function MealPlansPane() {
  const { t } = useTranslation('meals');
  return (
    <PagedList
      list={useMealPlans()}
      row={(plan) => <MealPlanRow plan={plan} />}
      empty={<Notice icon="restaurant-outline" title={t('emptyTitle')} text={t('emptyText')} />}
    />
  );
}
