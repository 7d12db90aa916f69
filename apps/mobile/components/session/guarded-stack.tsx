import { refusalFor, type Audience } from '@coaching/core/http/audience';
import { Stack } from 'expo-router';
import { RefusalNotice } from '@/components/data/refusal-notice';
import { Screen } from '@/components/ui/screen';
import { STACK_OPTIONS } from '@/components/ui/stack-options';
import { useAdmitted } from '@/hooks/use-admitted';

/** The layout of a group of routes that only one audience may open. */
export function GuardedStack({ audience }: { audience: Audience }) {
  if (useAdmitted(audience)) return <Stack screenOptions={STACK_OPTIONS} />;
  return (
    <Screen back>
      <RefusalNotice refusal={refusalFor(audience)} />
    </Screen>
  );
}
