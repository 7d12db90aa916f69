import type { CalculatorInputs } from '@coaching/core/calculator/inputs';
import { dayOf } from '@coaching/core/time/calendar';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PendingMark } from '@/components/data/pending-mark';
import { Button } from '@/components/ui/button';
import { Stack } from '@/components/ui/stack';
import type { FieldName } from '@/hooks/calculator/use-calculator-form';
import type { ShownResult } from '@/hooks/calculator/use-unsent-results';
import { useAction } from '@/hooks/use-action';
import { saveResult } from '@/services/calculator/results';
import { now } from '@/services/clock';
import { showToast } from '@/services/toast';

type Props = { inputs: CalculatorInputs; latest?: ShownResult };

/** Once these values are saved today, it leads to the history, so that a second tap saves no twin. */
export function SaveButton({ inputs, latest }: Props) {
  const { t } = useTranslation('calculator');
  const save = useAction(async () => {
    await saveResult(inputs);
    showToast({ text: t('result.saved') });
  });
  const isSaved =
    latest &&
    dayOf(latest.createdAt) === dayOf(now()) &&
    (Object.keys(inputs) as FieldName[]).every((name) => latest[name] === inputs[name]);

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
}
