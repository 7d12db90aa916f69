import type { LegalQuestionSummary } from '@coaching/core/legal/contract';
import { formatDate } from '@coaching/core/time/format';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

const TONES = { open: 'warning', answered: 'success', closed: 'neutral' } as const;

/** All that is ever said of who asked, and when. */
export function QuestionBadges({
  question: { status, mine, createdAt },
}: {
  question: LegalQuestionSummary;
}) {
  const { t } = useTranslation('legal');
  return (
    <>
      <Text variant="meta">{`${t('asker')} · ${formatDate(createdAt)}`}</Text>
      <Row wrap gap="xs">
        <Badge tone={TONES[status]} label={t(`statuses.${status}`)} />
        {mine && <Badge tone="primary" label={t('yours')} />}
      </Row>
    </>
  );
}
