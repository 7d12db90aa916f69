import { contentApi, type ContentFilters } from '@coaching/core/content/contract';
import type { ContentSummary } from '@coaching/core/content/item';
import type { Page } from '@coaching/core/http/paging';
import { useState } from 'react';
import { useResource, type Resource } from '../use-resource';
import { useSettled } from '../use-settled';

/** With a `status` it is the coach's list. While a search is on its way, the rows before it stay in sight. */
export function useContentList({ q = '', ...filters }: ContentFilters): Resource<Page<ContentSummary>> {
  const search = useSettled(q.trim()) || undefined;
  const { category, status, muscle, equipment, level, only } = filters;
  const query = { category, status, muscle, equipment, level, only, q: search };
  const list = useResource(status ? contentApi.managed : contentApi.list, { query });

  const [last, setLast] = useState(list.data);
  if (list.data && list.data !== last) setLast(list.data);
  return search && !list.data && !list.error ? { ...list, data: last } : list;
}
