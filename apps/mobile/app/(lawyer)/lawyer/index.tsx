import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ArticleList } from '@/components/legal/article-list';
import { QuestionList } from '@/components/legal/question-list';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { useSection } from '@/hooks/use-section';

const LISTS = ['queue', 'articles'] as const;

export default function LawyerRoute() {
  const { t } = useTranslation('legal');
  const [list, setList] = useSection(LISTS);
  const write = (
    <Button
      icon="add"
      label={t('workspace.newArticle')}
      onPress={() => router.push('/lawyer/articles/new')}
    />
  );
  return (
    <Screen back title={t('workspace.title')} scroll={false} footer={list === 'articles' && write}>
      <Segments
        options={LISTS.map((value) => ({ value, label: t(`lists.${value}`) }))}
        value={list}
        onChange={setList}
      />
      {list === 'queue' ? <QuestionList list="queue" /> : <ArticleList editing />}
    </Screen>
  );
}
