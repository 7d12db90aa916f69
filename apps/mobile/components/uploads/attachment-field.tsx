import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { Row, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { Attachments } from '@/hooks/uploads/use-attachments';
import { AttachmentList } from './attachment-list';

type Props = {
  attachments: Attachments;
  label: string;
  hint?: string;
  error?: string;
  /** Files that the form already holds, as `FileRow`s. */
  children?: ReactNode;
};

/** A form's field for photos and documents. */
export function AttachmentField({ attachments, label, hint, error, children }: Props) {
  const { t } = useTranslation('uploads');
  const shared = { size: 'sm', variant: 'ghost', disabled: attachments.isFull } as const;
  return (
    <Stack gap="sm" role="group" aria-label={label}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      {children}
      <AttachmentList attachments={attachments} />
      <Row wrap>
        <Button
          {...shared}
          icon="image-outline"
          label={t('addPhoto')}
          onPress={attachments.pickFromGallery}
        />
        <Button {...shared} icon="attach" label={t('addFile')} onPress={attachments.pickFromFiles} />
      </Row>
      {hint ? <Text variant="meta">{hint}</Text> : null}
      <FieldError error={error} />
    </Stack>
  );
}
