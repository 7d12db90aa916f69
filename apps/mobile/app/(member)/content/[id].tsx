import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Article } from '@/components/content/article';
import { Loaded } from '@/components/data/loaded';
import { Screen } from '@/components/ui/screen';
import { useContentItem } from '@/hooks/content/use-content-item';

export default function ArticleRoute() {
  const { t } = useTranslation(['content', 'common']);
  const article = useContentItem(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen back title={article.data ? t(`category.${article.data.category}`) : t('common:tabs.content')}>
      <Loaded resource={article}>{(item) => <Article item={item} />}</Loaded>
    </Screen>
  );
}
