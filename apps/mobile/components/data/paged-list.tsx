import type { Page } from '@coaching/core/http/paging';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { List, type ListProps } from '@/components/ui/list';
import type { Resource } from '@/hooks/use-resource';
import { Loaded } from './loaded';

type Props<Item> = Omit<ListProps<Item>, 'data' | 'renderItem'> & {
  list: Pick<Resource<Page<Item>>, 'data' | 'error' | 'refresh' | 'loadMore'>;
  /** Shown in place of the list's own items, to add pending ones or leave some out. */
  items?: Item[];
  row: (item: Item) => ReactElement;
  empty: ReactNode;
};

/** A `useResource` of any paged endpoint, with all its states. Fills a `Screen` that has `scroll={false}`. */
export function PagedList<Item extends { id: string }>({
  list,
  items,
  row,
  empty,
  footer,
  ...rest
}: Props<Item>) {
  const { t } = useTranslation();
  const [pulled, setPulled] = useState(false);
  const hasMore = Boolean(list.data?.nextCursor);
  const loadMore = () => hasMore && void list.loadMore();

  return (
    <List
      data={items ?? list.data?.items ?? []}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => row(item)}
      empty={<Loaded resource={list}>{() => empty}</Loaded>}
      footer={
        hasMore && list.error ? <Button variant="ghost" label={t('retry')} onPress={loadMore} /> : footer
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshing={pulled}
      onRefresh={() => {
        setPulled(true);
        void list.refresh().then(() => setPulled(false));
      }}
      {...rest}
    />
  );
}
