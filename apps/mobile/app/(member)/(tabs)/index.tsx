import { ContentHome } from '@/components/content/content-home';
import { NextWorkoutCard } from '@/components/training/next-workout-card';
import { Screen } from '@/components/ui/screen';
import { useGreeting } from '@/hooks/content/use-greeting';
import { useTranslation } from 'react-i18next';

export default function ContentRoute() {
  const { t } = useTranslation('content');
  return (
    <Screen eyebrow={useGreeting()} title={t('headline')} scroll={false}>
      <ContentHome>
        <NextWorkoutCard />
      </ContentHome>
    </Screen>
  );
}
