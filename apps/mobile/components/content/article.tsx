import type { ContentItem } from '@coaching/core/content/item';
import { formatDate } from '@coaching/core/time/format';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { ArticleText } from './article-text';
import { ContentFiles } from './content-files';
import { ContentVideo } from './content-video';

export function Article({ item }: { item: ContentItem }) {
  const { t } = useTranslation();
  return (
    <Stack gap="lg">
      <Stack>
        <Stack gap="xs">
          <Text variant="title">{item.title}</Text>
          {item.publishedAt && <Text variant="meta">{formatDate(item.publishedAt)}</Text>}
        </Stack>
        <ContentVideo item={item} />
        <ArticleText body={item.body} />
      </Stack>
      <ContentFiles item={item} />
      <Banner text={t('disclaimer')} />
    </Stack>
  );
}
