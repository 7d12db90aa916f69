import type { LegalQuestion } from '@coaching/core/legal/contract';
import { FILE_TYPES, formatBytes } from '@coaching/core/uploads/purposes';
import { useTranslation } from 'react-i18next';
import { MediaRow } from '@/components/ui/media-row';
import { Section } from '@/components/ui/section';
import { useAction } from '@/hooks/use-action';
import { openFile } from '@/services/uploads/share';

export function AttachedFiles({ question }: { question: LegalQuestion }) {
  const { t } = useTranslation('legal');
  const opening = useAction(openFile);
  return (
    <Section title={t('attachments')}>
      {question.attachments.map(({ url, mime, sizeBytes }, index) => {
        const name = t('attachment', { number: index + 1 });
        const extension = Object.entries(FILE_TYPES).find(([, type]) => type === mime)?.[0] ?? '';
        return (
          <MediaRow
            key={index}
            icon="document-text-outline"
            imageUrl={mime === FILE_TYPES.pdf ? null : url}
            title={name}
            meta={`${extension.toUpperCase()} · ${formatBytes(sizeBytes)}`}
            onPress={() => opening.run(url, `${name}.${extension}`)}
          />
        );
      })}
    </Section>
  );
}
