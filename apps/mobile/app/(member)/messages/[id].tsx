import { communityApi } from '@coaching/core/community/contract';
import { useLocalSearchParams } from 'expo-router';
import { ProfileLink } from '@/components/community/profile-link';
import { ThreadScreen } from '@/components/community/thread-screen';
import { useResource } from '@/hooks/use-resource';

export default function ConversationRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { other, closed } = useResource(communityApi.conversation, { params: { id } }).data ?? {};
  return (
    <ThreadScreen
      key={id}
      conversationId={id}
      title={other?.displayName}
      closed={closed}
      action={other && <ProfileLink {...other} />}
    />
  );
}
