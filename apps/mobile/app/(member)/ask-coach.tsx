import { coachingApi, QUESTION_LIMIT } from '@coaching/core/coaching/contract';
import { assertMayPost } from '@coaching/core/http/audience';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FormCheckbox, FormText } from '@/components/form/fields';
import { FormSubmit } from '@/components/form/form-submit';
import { LeaveGuard } from '@/components/form/leave-guard';
import { Screen } from '@/components/ui/screen';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useMe } from '@/hooks/use-me';
import { outbox } from '@/services/offline/outbox';

export default function AskCoachRoute() {
  const { t } = useTranslation(['coaching', 'common']);
  const me = useMe();
  const form = useCheckedForm({
    schema: coachingApi.ask.body,
    defaults: { text: '', public: false },
    async onSubmit(question) {
      assertMayPost(me);
      await outbox.add(
        coachingApi.ask,
        { body: { ...question, id: randomUUID() } },
        { refreshes: [coachingApi.mine] },
      );
      router.dismissTo('/questions?section=mine');
    },
  });
  return (
    <Screen back title={t('ask')} footer={<FormSubmit form={form} label={t('common:send')} />}>
      <FormText
        form={form}
        name="text"
        label={t('question')}
        hint={t('askHint')}
        multiline
        limit={QUESTION_LIMIT}
      />
      <FormCheckbox form={form} name="public" label={t('allowPublishing')} />
      <LeaveGuard form={form} />
    </Screen>
  );
}
