import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';

export default function CommunityRoute() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.community')} />;
}
