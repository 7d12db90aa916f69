import { communityApi } from '@coaching/core/community/contract';
import { useResource } from '../use-resource';

/** How many of the latest conversations have something unread. */
export function useUnreadConversations(): number {
  return useResource(communityApi.conversations).data?.items.filter(({ unread }) => unread > 0).length ?? 0;
}
