import { ANSWER_LIMIT, coachingApi, type WaitingQuestion } from '@coaching/core/coaching/contract';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/form/fields';
import { FormSubmit } from '@/components/form/form-submit';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useKeptEdits } from '@/hooks/use-kept-edits';
import { request } from '@/services/api/client';
import { confirm } from '@/services/confirm';
import { showToast } from '@/services/toast';

const KEPT_FIELDS = ['answer'] as const;

export function AnswerForm({
  question: { id, text },
  onDone,
}: {
  question: WaitingQuestion;
  onDone: () => void;
}) {
  const { t } = useTranslation('coaching');
  const form = useCheckedForm({
    schema: coachingApi.answer.body,
    defaults: { answer: '' },
    async onSubmit(body) {
      await request(coachingApi.answer, { params: { id }, body });
      showToast({ text: t('queue.sent') });
      finish();
    },
  });
  useKeptEdits(form, `coach-answer/${id}`, KEPT_FIELDS);
  const rejecting = useAction(async () => {
    const asking = {
      title: t('queue.rejectTitle'),
      text: t('queue.rejectText'),
      confirmLabel: t('queue.reject'),
      danger: true,
    };
    if (!(await confirm(asking))) return;
    await request(coachingApi.reject, { params: { id }, body: form.getValues() });
    finish();
  });
  function finish(): void {
    form.reset();
    onDone();
  }

  return (
    <>
      <Text selectable>{text}</Text>
      <FormText form={form} name="answer" label={t('queue.answer')} multiline limit={ANSWER_LIMIT} />
      <FormSubmit form={form} label={t('queue.send')} />
      <Button variant="ghost" label={t('queue.reject')} onPress={rejecting.run} busy={rejecting.busy} />
    </>
  );
}
