import { communityApi } from '@coaching/core/community/contract';
import { useLocalSearchParams } from 'expo-router';
import { ThreadScreen } from '@/components/community/thread-screen';
import { useResource } from '@/hooks/use-resource';

export default function RoomRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const room = useResource(communityApi.room, { params: { id } }).data;
  return <ThreadScreen key={id} roomId={id} title={room?.name} subtitle={room?.description} />;
}
