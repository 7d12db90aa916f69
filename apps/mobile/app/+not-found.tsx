import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';

export default function NotFoundRoute() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Notice
        icon="compass-outline"
        title={t('notFound')}
        action={{ label: t('home'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
