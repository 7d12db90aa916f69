import { calculatorApi, type CalcResult, type WeighIn } from '@coaching/core/calculator/contract';
import type { Page } from '@coaching/core/http/paging';
import { useMemo } from 'react';
import { useResource, type Resource } from '../use-resource';
import { useUnsentResults, type ShownResult } from './use-unsent-results';

export interface SavedResults {
  list: Resource<Page<CalcResult>>;
  /** As far as the list has been read, with what waits in the outbox; newest first. */
  results: ShownResult[];
  /** The same, and the latest days beyond it, for the charts and the trend. */
  weighIns: WeighIn[];
}

export function useSavedResults(): SavedResults {
  const list = useResource(calculatorApi.results);
  const recent = useResource(calculatorApi.weighIns).data;
  const page = list.data;
  const withUnsent = useUnsentResults();
  const results = useMemo(() => withUnsent(page?.items ?? []), [page, withUnsent]);
  const weighIns = useMemo(
    () => withUnsent([...(recent?.items ?? []), ...results]),
    [recent, results, withUnsent],
  );
  return { list, results, weighIns };
}
