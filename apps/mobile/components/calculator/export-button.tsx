import type { CalcResult } from '@coaching/core/calculator/contract';
import { resultsCsv } from '@coaching/core/calculator/results-csv';
import type { Page } from '@coaching/core/http/paging';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/icon-button';
import { useUnsentResults } from '@/hooks/calculator/use-unsent-results';
import { useAction } from '@/hooks/use-action';
import { fetchAllResults } from '@/services/calculator/results';
import { shareText } from '@/services/uploads/share';

/** Exports every result or none: offline it works only when the device holds the whole list. */
export function ExportButton({ page }: { page?: Page<CalcResult> }) {
  const { t } = useTranslation('calculator');
  const withUnsent = useUnsentResults();
  const { run, busy } = useAction(async () => {
    const all = page && !page.nextCursor ? page.items : await fetchAllResults();
    await shareText(t('history.fileName'), resultsCsv(withUnsent(all).reverse()), 'text/csv');
  });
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
