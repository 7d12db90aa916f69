import type { CoachQuestion } from '@coaching/core/coaching/contract';
import { formatDate } from '@coaching/core/time/format';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Row, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

const TONES = { open: 'warning', answered: 'success', rejected: 'neutral' } as const;

export function QuestionCard({ question, isOwn }: { question: CoachQuestion; isOwn: boolean }) {
  const { t } = useTranslation('coaching');
  const { text, answer, status, createdAt } = question;
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="cardTitle">{text}</Text>
        <Text variant="meta">{formatDate(createdAt)}</Text>
      </Stack>
      {isOwn && (
        <Row wrap gap="xs">
          <Badge tone={TONES[status]} label={t(`statuses.${status}`)} />
          <Badge label={t(question.public ? 'public' : 'private')} />
        </Row>
      )}
      {answer ? (
        <Stack gap="xs">
          <Text variant="label" tone="primary">
            {t('coachSays')}
          </Text>
          <Text tone="secondary" selectable>
            {answer}
          </Text>
        </Stack>
      ) : null}
    </Card>
  );
}
