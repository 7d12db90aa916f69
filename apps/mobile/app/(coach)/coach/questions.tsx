import { coachingApi, type WaitingQuestion } from '@coaching/core/coaching/contract';
import { formatDate } from '@coaching/core/time/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AnswerForm } from '@/components/coaching/answer-form';
import { PagedList } from '@/components/data/paged-list';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useResource } from '@/hooks/use-resource';
import { joinMeta } from '@/utils/join-meta';

export default function CoachQuestionsRoute() {
  const { t } = useTranslation('coaching');
  const [chosen, setChosen] = useState<WaitingQuestion>();
  const close = () => setChosen(undefined);
  const row = (question: WaitingQuestion) => (
    <Card onPress={() => setChosen(question)}>
      <Text variant="cardTitle">{question.text}</Text>
      <Text variant="meta">
        {joinMeta(
          question.askerName,
          formatDate(question.createdAt),
          t(question.public ? 'public' : 'private'),
        )}
      </Text>
    </Card>
  );
  return (
    <Screen back title={t('queue.title')} scroll={false}>
      <PagedList
        list={useResource(coachingApi.queue)}
        row={row}
        empty={<Notice icon="checkmark-done" title={t('queue.empty')} />}
      />
      <Sheet open={chosen !== undefined} onClose={close} title={chosen?.askerName ?? ''}>
        {chosen && <AnswerForm question={chosen} onDone={close} />}
      </Sheet>
    </Screen>
  );
}
