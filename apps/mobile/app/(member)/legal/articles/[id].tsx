import { legalApi } from '@coaching/core/legal/contract';
import { formatDate } from '@coaching/core/time/format';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ArticleText } from '@/components/content/article-text';
import { Loaded } from '@/components/data/loaded';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useResource } from '@/hooks/use-resource';

export default function LegalArticleRoute() {
  const { t } = useTranslation('legal');
  const article = useResource(legalApi.article, { params: useLocalSearchParams<{ id: string }>() });
  return (
    <Screen back title={t('article')}>
      <Loaded resource={article}>
        {({ title, body, publishedAt }) => (
          <>
            <Text variant="title">{title}</Text>
            {publishedAt && <Text variant="meta">{formatDate(publishedAt)}</Text>}
            <ArticleText body={body} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
