import { formatAmount } from '@coaching/core/text/numbers';
import { dayOf } from '@coaching/core/time/calendar';
import { formatShortDay } from '@coaching/core/time/format';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { ShownResult } from '@/hooks/calculator/use-unsent-results';
import { WeighInButton } from './weigh-in-button';

export const LastWeight = memo(function LastWeight({ latest }: { latest: ShownResult }) {
  const { t } = useTranslation('calculator');
  return (
    <Row wrap between>
      <Stack accessible gap="none">
        <Text variant="meta">{t('weighIn.last', { date: formatShortDay(dayOf(latest.createdAt)) })}</Text>
        <Text variant="cardTitle">{formatAmount(latest.weightKg, 'kg')}</Text>
      </Stack>
      <WeighInButton latest={latest} size="sm" variant="ghost" />
    </Row>
  );
});
