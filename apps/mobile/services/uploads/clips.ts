import { contentApi } from '@coaching/core/content/contract';
import { inputOf, type ContentItem } from '@coaching/core/content/item';
import { fold } from '@coaching/core/text/fold';
import { clipTitle } from '@coaching/core/uploads/clip-title';
import { request } from '../api/client';
import { accountStorage, perAccount } from '../offline/account-storage';
import { resourceOf, type CachedResource } from '../offline/resources';
import { createUploadQueue } from './queue';

const copyOf = (id: string): CachedResource<ContentItem> => resourceOf(contentApi.detail, { params: { id } });

/** An exercise of the clip's name that has no video yet, as an imported plan leaves it, gets the clip. */
async function exerciseFor(videoId: string, title: string, id: string): Promise<ContentItem> {
  const query = { category: 'exercise', status: 'usable', q: title, limit: 200 } as const;
  const namesakes = (await request(contentApi.managed, { query })).items.filter(
    (item) => fold(item.title) === fold(title),
  );
  for (const namesake of namesakes) {
    const params = { id: namesake.id };
    const exercise = await request(contentApi.detail, { params });
    if (exercise.videoId === videoId) return exercise;
    if (exercise.videoId && exercise.videoState !== 'failed') continue;
    return request(contentApi.update, {
      params,
      body: { ...inputOf(exercise), videoId, revision: exercise.revision },
    });
  }
  return request(contentApi.create, { body: { id, category: 'exercise', status: 'draft', title, videoId } });
}

/** The coach's clips on their way to becoming exercises. They go on while she works on other screens. */
export const clipQueue = perAccount(() => {
  const queue = createUploadQueue<ContentItem>('video', (video, { key, file }) =>
    exerciseFor(video.id, clipTitle(file.name), key),
  );
  accountStorage.onChange(queue.clear);
  return queue;
});

/** The exercises made from the queue that are still drafts, going by the newest that the device knows of each. */
export function unpublishedClips(): string[] {
  return clipQueue()
    .transfers.get()
    .flatMap(({ result }) => (result ? (copyOf(result.id).state.get().data ?? result) : []))
    .filter(({ status }) => status === 'draft')
    .map(({ id }) => id);
}

export async function publishClips(): Promise<void> {
  const ids = unpublishedClips();
  await request(contentApi.publish, { body: { ids } });
  await Promise.all(ids.map((id) => copyOf(id).refresh()));
}
