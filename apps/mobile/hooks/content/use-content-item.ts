import { contentApi } from '@coaching/core/content/contract';
import type { ContentItem } from '@coaching/core/content/item';
import { useResource, type Resource } from '../use-resource';

/** The device's copy of a members-only item locks when the membership ends, offline too. */
export function useContentItem(id: string): Resource<ContentItem> {
  return useResource(
    contentApi.detail,
    { params: { id } },
    { audience: (item) => (item.membersOnly ? 'member' : 'signedIn') },
  );
}
