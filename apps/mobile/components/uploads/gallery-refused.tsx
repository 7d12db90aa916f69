import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';

/** Only a phone can refuse, so only there are its settings opened. */
export function GalleryRefused() {
  const { t } = useTranslation('uploads');
  const action = { label: t('openSettings'), onPress: () => void openSettings() };
  return <Banner tone="warning" text={t('galleryRefused')} action={action} />;
}
