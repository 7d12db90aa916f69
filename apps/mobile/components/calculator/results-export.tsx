import type { CalcResult } from '@coaching/core/calculator/contract';
import { resultsCsv } from '@coaching/core/calculator/results-csv';
import type { Page } from '@coaching/core/http/paging';
import { useTranslation } from 'react-i18next';
import { ExportButton } from '@/components/data/export-button';
import { useUnsentResults } from '@/hooks/calculator/use-unsent-results';
import { fetchAllResults } from '@/services/calculator/results';

/** Exports every result or none: offline it works only when the device holds the whole list. */
export function ResultsExport({ page }: { page?: Page<CalcResult> }) {
  const { t } = useTranslation('calculator');
  const withUnsent = useUnsentResults();
  async function makeCsv(): Promise<string> {
    const all = page && !page.nextCursor ? page.items : await fetchAllResults();
    return resultsCsv(withUnsent(all).reverse());
  }
  return <ExportButton fileName={() => t('history.fileName')} makeCsv={makeCsv} />;
}
