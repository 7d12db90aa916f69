import type { HeldSubscription } from '@coaching/core/membership/admin-contract';
import { displayStateOf } from '@coaching/core/membership/display';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { now } from '@/services/clock';
import { dateLine, planLine, StatusBadge } from '../status';
import { EndingForm } from './ending-form';

export function SourceCard({ subscription }: { subscription: HeldSubscription }) {
  const { t } = useTranslation('membership');
  const [isEnding, setEnding] = useState(false);
  const { id, origin, plan, status, expiresAt, autoRenew, awaitsProof } = subscription;
  const state =
    status && expiresAt && displayStateOf({ status, expiresAt, autoRenew: autoRenew === true }, now());
  const isRunning = state && 'daysLeft' in state;
  const close = () => setEnding(false);
  return (
    <Card>
      <Row between wrap>
        <Text variant="cardTitle">{t(`sources.${origin}`)}</Text>
        {isRunning && awaitsProof ? (
          <Badge tone="warning" label={t('admin.awaitsProof')} />
        ) : (
          state && <StatusBadge state={state} />
        )}
      </Row>
      <Text tone="secondary">{state ? dateLine(state) : t('admin.events.replaced')}</Text>
      {plan && <Text variant="meta">{planLine(plan)}</Text>}
      {isRunning && (origin === 'grant' || origin === 'import') && (
        <Button size="sm" variant="outline" label={t('admin.end')} onPress={() => setEnding(true)} />
      )}
      <Sheet open={isEnding} onClose={close} title={t('admin.endTitle')}>
        <EndingForm id={id} onDone={close} />
      </Sheet>
    </Card>
  );
}
