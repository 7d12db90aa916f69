import type { PlanId } from '@coaching/core/membership/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/data/loaded';
import { MembershipFace } from '@/components/membership/membership-face';
import { OfferCard } from '@/components/membership/offer-card';
import { PaywallFooter } from '@/components/membership/paywall-footer';
import { PaywallLinks } from '@/components/membership/paywall-links';
import { PaywallPitch } from '@/components/membership/paywall-pitch';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { goBack } from '@/components/ui/screen-header';
import { Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useCheckout } from '@/hooks/membership/use-checkout';
import { useMembership } from '@/hooks/membership/use-membership';
import { useOffers } from '@/hooks/membership/use-offers';

export default function PaywallRoute() {
  const { t } = useTranslation(['membership', 'common']);
  const { isRunning } = useMembership();
  const offers = useOffers();
  const checkout = useCheckout();
  const [planId, setPlanId] = useState<PlanId>('diamond12m');
  const chosen = offers.data?.find((offer) => offer.planId === planId) ?? offers.data?.[0];
  const frame = {
    title: t('title'),
    action: <IconButton icon="close" label={t('common:close')} onPress={goBack} />,
  };

  if (isRunning) {
    return (
      <Screen {...frame} footer={<Button size="lg" label={t('common:continue')} onPress={goBack} />}>
        <MembershipFace />
        <Text tone="secondary">{t('paywall.alreadyMember')}</Text>
        <PaywallLinks restoring={checkout.restoring} />
      </Screen>
    );
  }
  return (
    <Screen {...frame} footer={chosen && <PaywallFooter offer={chosen} checkout={checkout} />}>
      <PaywallPitch />
      <Loaded resource={offers}>
        {(all) => (
          <Stack gap="sm" role="radiogroup" aria-label={t('paywall.choose')}>
            {all.map((offer) => (
              <OfferCard
                key={offer.planId}
                offer={offer}
                selected={offer === chosen}
                onPress={() => setPlanId(offer.planId)}
              />
            ))}
          </Stack>
        )}
      </Loaded>
      <Stack gap="none">
        <Text variant="meta" center>
          {t('paywall.sameContent')}
        </Text>
        <PaywallLinks restoring={checkout.restoring} />
      </Stack>
    </Screen>
  );
}
