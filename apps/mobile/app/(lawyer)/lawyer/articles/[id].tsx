import { legalApi } from '@coaching/core/legal/contract';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/data/loaded';
import { ArticleForm } from '@/components/legal/article-form';
import { Screen } from '@/components/ui/screen';
import { useFreshResource } from '@/hooks/use-fresh-resource';

export default function ArticleEditorRoute() {
  const { t } = useTranslation('legal');
  const params = useLocalSearchParams<{ id: string }>();
  const isNew = params.id === 'new';
  const article = useFreshResource(legalApi.article, { params }, { enabled: !isNew });
  return (
    <Screen back wide title={t(isNew ? 'workspace.newArticle' : 'article')}>
      {isNew ? (
        <ArticleForm />
      ) : (
        <Loaded resource={article}>{(value) => <ArticleForm article={value} />}</Loaded>
      )}
    </Screen>
  );
}
