import { useTranslation } from 'react-i18next';
import { Button, type ButtonVariant } from '@/components/ui/button';
import type { FilePickers } from '@/hooks/uploads/use-file-pickers';
import { HAS_GALLERY } from '@/services/uploads/gallery';

type Props = { pickers: FilePickers; label: string; variant: ButtonVariant; size?: 'sm' };

export function VideoButtons({ pickers, label, variant, size }: Props) {
  const { t } = useTranslation('uploads');
  return (
    <>
      <Button
        size={size}
        variant={variant}
        icon="videocam-outline"
        label={label}
        onPress={pickers.pickFromGallery}
      />
      {HAS_GALLERY && (
        <Button
          size={size}
          variant="ghost"
          icon="folder-outline"
          label={t('fromFiles')}
          onPress={pickers.pickFromFiles}
        />
      )}
    </>
  );
}
