import { contentApi } from '@coaching/core/content/contract';
import type { ContentItem } from '@coaching/core/content/item';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/icon-button';
import { useResource } from '@/hooks/use-resource';
import { VideoRow } from './video-row';

/** A clip that has become an exercise, shown as that exercise is now. */
export function ClipRow({ made }: { made: ContentItem }) {
  const { t } = useTranslation('uploads');
  const { id, title, status, videoId } =
    useResource(contentApi.detail, { params: { id: made.id } }).data ?? made;
  if (!videoId) return null;
  const edit = (): void => router.push(`/coach/exercises/${id}`);
  return (
    <VideoRow
      id={videoId}
      title={title}
      note={t(`clips.status.${status}`)}
      posterChoice="missing"
      trailing={
        <IconButton icon="create-outline" tone="primary" label={t('clips.edit', { title })} onPress={edit} />
      }
    />
  );
}
