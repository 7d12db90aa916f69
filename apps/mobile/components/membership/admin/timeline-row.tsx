import type { TimelineEntry } from '@coaching/core/membership/admin-contract';
import { lastDayOfAccess } from '@coaching/core/membership/period';
import { formatCents } from '@coaching/core/text/numbers';
import { formatDateTime, formatDay } from '@coaching/core/time/format';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import { joinMeta } from '@/utils/join-meta';

const MARKS = {
  paid: { name: 'card-outline', tone: 'success' },
  renewing: { name: 'sync-outline', tone: 'primary' },
  notRenewing: { name: 'pause-circle-outline', tone: 'muted' },
  listed: { name: 'document-text-outline', tone: 'primary' },
  granted: { name: 'gift-outline', tone: 'success' },
  grace: { name: 'warning-outline', tone: 'warning' },
  expired: { name: 'close-circle-outline', tone: 'error' },
  refunded: { name: 'arrow-undo-outline', tone: 'error' },
  refundReversed: { name: 'arrow-redo-outline', tone: 'success' },
  replaced: { name: 'swap-horizontal-outline', tone: 'muted' },
} satisfies Record<string, { name: IconName; tone: Tone }>;

function happeningOf({ kind, status, origin, amountCents, autoRenew }: TimelineEntry): keyof typeof MARKS {
  if (kind !== 'stated') return kind;
  if (status === 'expired' || status === 'grace') return status;
  if (origin === 'import') return 'listed';
  if (origin === 'grant') return 'granted';
  if (amountCents !== null) return 'paid';
  return autoRenew ? 'renewing' : 'notRenewing';
}

export function TimelineRow({ entry }: { entry: TimelineEntry }) {
  const { t } = useTranslation('membership');
  const { at, origin, plan, status, expiresAt, amountCents, currency, reason, adminName } = entry;
  const happening = happeningOf(entry);
  const amount = amountCents !== null && currency ? formatCents(amountCents, currency) : '';
  const until =
    expiresAt && status !== 'expired' && t('date.ends', { day: formatDay(lastDayOfAccess(expiresAt)) });
  return (
    <Card accessible>
      <Row gap="md" align="start">
        <Icon {...MARKS[happening]} />
        <Stack gap="none" grow>
          <Text variant="cardTitle">{t(`admin.events.${happening}`, { amount })}</Text>
          {until ? <Text tone="secondary">{until}</Text> : null}
          {reason ? <Text tone="secondary">„{reason}“</Text> : null}
          <Text variant="meta">
            {joinMeta(t(`sources.${origin}`), plan && t(`periods.${plan}`), adminName)}
          </Text>
          <Text variant="meta">{formatDateTime(at)}</Text>
        </Stack>
      </Row>
    </Card>
  );
}
