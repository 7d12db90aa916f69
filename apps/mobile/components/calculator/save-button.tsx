import { dayOf } from '@coaching/core/time/calendar';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingMark } from '@/components/data/pending-mark';
import { Button } from '@/components/ui/button';
import { Stack } from '@/components/ui/stack';
import { useFormPart } from '@/hooks/calculator/use-form-part';
import { useWhileFocused } from '@/hooks/use-while-focused';
import type { CalculatorForm, FieldName } from '@/services/calculator/form';
import type { ShownResult } from '@/hooks/calculator/use-unsent-results';
import { useAction } from '@/hooks/use-action';
import { saveResult } from '@/services/calculator/results';
import { now } from '@/services/clock';
import { showToast } from '@/services/toast';

type Props = { form: CalculatorForm; latest?: ShownResult };

/** Once these values are saved today, it leads to the history, so that a second tap saves no twin. */
export const SaveButton = memo(function SaveButton({ form, latest }: Props) {
  const { t } = useTranslation('calculator');
  const save = useAction(async () => {
    const { inputs } = form.read();
    if (!inputs) return;
    await saveResult(inputs);
    showToast({ text: t('result.saved') });
  });
  const isLatest = useFormPart(form, ({ inputs }) => {
    return inputs && (Object.keys(inputs) as FieldName[]).every((name) => latest?.[name] === inputs[name]);
  });
  const today = useWhileFocused(() => dayOf(now()));
  const isSaved = latest && isLatest && dayOf(latest.createdAt) === today;

  return (
    <Stack gap="sm">
      {isSaved ? (
        <Button
          variant="ghost"
          icon="checkmark-circle"
          label={t('result.show')}
          onPress={() => router.push('/calculator/history')}
        />
      ) : (
        <Button label={t('result.save')} busy={save.busy} onPress={() => void save.run()} />
      )}
      {isSaved && latest.unsent && <PendingMark entry={latest.unsent} />}
    </Stack>
  );
});
