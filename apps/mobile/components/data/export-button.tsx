import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/icon-button';
import { useAction } from '@/hooks/use-action';
import { shareText } from '@/services/uploads/share';

type Props = { fileName: () => string; makeCsv: () => Promise<string> };

export function ExportButton({ fileName, makeCsv }: Props) {
  const { t } = useTranslation();
  const { run, busy } = useAction(async () => {
    const csv = await makeCsv();
    await shareText(fileName(), csv, 'text/csv');
  });
  return (
    <IconButton
      icon="share-outline"
      tone="primary"
      label={t('exportCsv')}
      disabled={busy}
      onPress={() => void run()}
    />
  );
}
