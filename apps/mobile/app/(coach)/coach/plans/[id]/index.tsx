import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/data/loaded';
import { PlanBuilder } from '@/components/planning/plan-builder';
import { Screen } from '@/components/ui/screen';
import { useCoachPlan } from '@/hooks/planning/use-coach-plan';

export default function PlanBuilderRoute() {
  const { t } = useTranslation('planning');
  const { id } = useLocalSearchParams<{ id: string }>();
  const resource = useCoachPlan(id);
  if (resource.data) return <PlanBuilder key={id} stored={resource.data} resource={resource} />;
  return (
    <Screen back title={t('builder.title')}>
      <Loaded resource={resource}>{() => null}</Loaded>
    </Screen>
  );
}
