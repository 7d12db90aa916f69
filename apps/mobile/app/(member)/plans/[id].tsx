import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/data/loaded';
import { PlanScreen } from '@/components/training/plan-screen';
import { Placeholder } from '@/components/ui/placeholder';
import { Screen } from '@/components/ui/screen';
import { useCatchUp } from '@/hooks/training/use-logbook';
import { usePlan } from '@/hooks/training/use-plan';
import { useKept } from '@/hooks/use-kept';
import { knownRuns } from '@/services/training/runs';

export default function PlanRoute() {
  const { t } = useTranslation('training');
  const plan = usePlan(useLocalSearchParams<{ id: string }>().id);
  const { isKnown, error } = useCatchUp();
  // On a new phone, a tick made before the runs have arrived would go to the first run.
  const isReady = useKept(knownRuns) !== null || error !== undefined;
  if (plan.data && isReady) return <PlanScreen plan={plan.data} isKnown={isKnown} />;
  return (
    <Screen back title={t('plan.title')}>
      <Loaded resource={plan}>{() => <Placeholder />}</Loaded>
    </Screen>
  );
}
