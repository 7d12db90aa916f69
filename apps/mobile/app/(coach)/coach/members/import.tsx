import { MEMBER_SHEET_LIMITS } from '@coaching/core/imports/limits';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MemberPreviewScreen } from '@/components/imports/member-preview';
import { MemberProgressScreen } from '@/components/imports/member-progress';
import { SheetStart } from '@/components/imports/sheet-start';
import { useSheetPreview } from '@/hooks/imports/use-sheet-preview';
import { previewMembers } from '@/services/imports/sheets';

export default function MemberImportRoute() {
  const { t } = useTranslation('imports');
  // A confirmed import is named in the address, so that its progress survives a reload.
  const { id } = useLocalSearchParams<{ id?: string }>();
  const sheet = useSheetPreview(previewMembers);
  if (id) return <MemberProgressScreen id={id} />;
  if (sheet.reading?.preview) return <MemberPreviewScreen preview={sheet.reading.preview} sheet={sheet} />;
  const points = [t('members.ownSheet'), t('members.exports'), t('members.neverShortens')];
  return (
    <SheetStart
      title={t('members.title')}
      pitch={t('members.pitch')}
      points={points}
      limits={MEMBER_SHEET_LIMITS}
      sheet={sheet}
    />
  );
}
