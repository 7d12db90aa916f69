import type { Category } from '@coaching/core/content/traits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/data/paged-list';
import { ExpiryBanner } from '@/components/membership/expiry-banner';
import { Banner } from '@/components/ui/banner';
import { Choice } from '@/components/ui/choice';
import { Notice } from '@/components/ui/notice';
import { SearchField } from '@/components/ui/search-field';
import { useContentList } from '@/hooks/content/use-content-list';
import { ARTICLE_OPTIONS } from './category-options';
import { ContentRow } from './content-row';

/** A search covers every category, exercises too, and puts its results right under the field. */
export function ContentHome({ children }: { children?: ReactNode }) {
  const { t } = useTranslation(['content', 'common']);
  const [q, setQ] = useState('');
  const [category, setCategory] = useState<Category | 'article'>('article');
  const searching = q.trim() !== '';
  const list = useContentList(searching ? { q } : { category });
  const options = [{ value: 'article' as const, label: t('common:all') }, ...ARTICLE_OPTIONS];

  return (
    <PagedList
      list={list}
      header={
        <>
          <SearchField label={t('search')} value={q} onChangeText={setQ} maxLength={120} />
          {!searching && (
            <>
              <ExpiryBanner />
              {children}
              <Banner text={t('common:disclaimer')} />
              <Choice
                hideLabel
                label={t('categories')}
                options={options}
                value={category}
                onChange={setCategory}
              />
            </>
          )}
        </>
      }
      row={(item) => <ContentRow item={item} />}
      empty={
        searching ? (
          <Notice icon="search" title={t('common:noResults')} text={t('noMatch')} />
        ) : (
          <Notice icon="book-outline" title={t('empty.title')} text={t('empty.text')} />
        )
      }
    />
  );
}
