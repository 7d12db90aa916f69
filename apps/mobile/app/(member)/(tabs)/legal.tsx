import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';

export default function LegalRoute() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.legal')} />;
}
