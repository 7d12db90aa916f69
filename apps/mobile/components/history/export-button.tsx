import { dayOf } from '@coaching/core/time/calendar';
import { historyCsv } from '@coaching/core/training/history-csv';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/icon-button';
import { useLogbook } from '@/hooks/training/use-logbook';
import { useAction } from '@/hooks/use-action';
import { now } from '@/services/clock';
import { catchUp } from '@/services/training/catch-up';
import { logStore } from '@/services/training/logbook';
import { shareText } from '@/services/uploads/share';

/** Waits for what other phones have saved, where the server can be reached. */
async function shareHistory(): Promise<void> {
  await catchUp().load();
  await shareText(`treningy-${dayOf(now())}.csv`, historyCsv(logStore().book.peek().history()), 'text/csv');
}

export function ExportButton() {
  const { t } = useTranslation('training');
  const { run, busy } = useAction(shareHistory);
  if (useLogbook().history().length === 0) return null;
  return (
    <IconButton
      icon="share-outline"
      tone="primary"
      label={t('history.export')}
      disabled={busy}
      onPress={() => void run()}
    />
  );
}
