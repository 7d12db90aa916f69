import { legalApi } from '@coaching/core/legal/contract';
import { formatDate } from '@coaching/core/time/format';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/data/paged-list';
import { MediaRow } from '@/components/ui/media-row';
import { Notice } from '@/components/ui/notice';
import { useResource } from '@/hooks/use-resource';

/** `editing` is the lawyer's list: drafts too, and a row opens the editor. */
export function ArticleList({ editing = false }: { editing?: boolean }) {
  const { t } = useTranslation('legal');
  return (
    <PagedList
      list={useResource(editing ? legalApi.allArticles : legalApi.articles)}
      empty={
        <Notice icon="document-text-outline" title={t('empty.articles')} text={t('emptyText.articles')} />
      }
      row={({ id, title, status, publishedAt }) => (
        <MediaRow
          icon="document-text-outline"
          title={title}
          meta={publishedAt ? formatDate(publishedAt) : undefined}
          badges={status === 'draft' ? [{ label: t('articleStatuses.draft'), tone: 'warning' }] : []}
          onPress={() => router.push(editing ? `/lawyer/articles/${id}` : `/legal/articles/${id}`)}
        />
      )}
    />
  );
}
