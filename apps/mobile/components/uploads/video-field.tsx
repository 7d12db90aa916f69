import { formatBytes, UPLOAD_RULES } from '@coaching/core/uploads/purposes';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '@/components/ui/field-error';
import { IconButton } from '@/components/ui/icon-button';
import { Row, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useAttachments } from '@/hooks/uploads/use-attachments';
import { AttachmentList } from './attachment-list';
import { VideoButtons } from './video-buttons';
import { VideoRow } from './video-row';

type Props = {
  /** The id of an upload. A video that is being replaced stays until the new one has arrived. */
  value: string | null | undefined;
  onChange(videoId: string | null): void;
  /** True while a picked video is on its way or has failed, so that the form can wait for it. */
  onIncompleteChange?(isIncomplete: boolean): void;
  error?: string;
};

export function VideoField({ value, onChange, onIncompleteChange, error }: Props) {
  const { t } = useTranslation('uploads');
  const picked = useAttachments('video', { onUploaded: ({ id }) => onChange(id) });
  const { isIncomplete } = picked;
  useEffect(() => onIncompleteChange?.(isIncomplete), [onIncompleteChange, isIncomplete]);

  const removal = (
    <IconButton
      icon="trash-outline"
      size={20}
      tone="muted"
      label={t('video.remove')}
      onPress={() => onChange(null)}
    />
  );
  return (
    <Stack gap="sm">
      <Text variant="label" tone="secondary">
        {t('video.label')}
      </Text>
      {value ? <VideoRow key={value} id={value} posterChoice="always" trailing={removal} /> : null}
      <AttachmentList attachments={picked} />
      {!picked.isSending && (
        <Row wrap>
          <VideoButtons
            pickers={picked}
            size="sm"
            variant="ghost"
            label={t(value ? 'video.replace' : 'video.pick')}
          />
        </Row>
      )}
      {!value && (
        <Text variant="meta">{t('video.limits', { size: formatBytes(UPLOAD_RULES.video.mostBytes) })}</Text>
      )}
      <FieldError error={error} />
    </Stack>
  );
}
