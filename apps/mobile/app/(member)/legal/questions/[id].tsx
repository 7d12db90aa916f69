import { legalApi } from '@coaching/core/legal/contract';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/data/loaded';
import { QuestionDetail } from '@/components/legal/question-detail';
import { Screen } from '@/components/ui/screen';
import { useResource } from '@/hooks/use-resource';

export default function LegalQuestionRoute() {
  const { t } = useTranslation('legal');
  const question = useResource(legalApi.question, { params: useLocalSearchParams<{ id: string }>() });
  return (
    <Screen back title={t('question')}>
      <Loaded resource={question}>{(value) => <QuestionDetail question={value} />}</Loaded>
    </Screen>
  );
}
