import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/data/loaded';
import { PlanScreen } from '@/components/training/plan-screen';
import { Screen } from '@/components/ui/screen';
import { useCatchUp } from '@/hooks/training/use-logbook';
import { usePlan } from '@/hooks/training/use-plan';

export default function PlanRoute() {
  const { t } = useTranslation('training');
  const plan = usePlan(useLocalSearchParams<{ id: string }>().id);
  const { isKnown } = useCatchUp();
  if (plan.data) return <PlanScreen plan={plan.data} isKnown={isKnown} />;
  return (
    <Screen back title={t('plan.title')}>
      <Loaded resource={plan}>{() => null}</Loaded>
    </Screen>
  );
}
