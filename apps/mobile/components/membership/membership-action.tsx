import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useManageSubscription } from '@/hooks/membership/use-manage-subscription';
import { useMembership } from '@/hooks/membership/use-membership';

/** Manage subscription while access lasts, and the way to the Paywall without it. */
export function MembershipAction() {
  const { t } = useTranslation('membership');
  const { state } = useMembership();
  const manage = useManageSubscription();
  if (state.kind === 'none' || state.kind === 'ended') {
    return <Button label={t(`join.${state.kind}`)} onPress={() => router.push('/paywall')} />;
  }
  return <Button variant="ghost" label={t('manage')} onPress={manage.run} busy={manage.busy} />;
}
