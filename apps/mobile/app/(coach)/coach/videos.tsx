import { ClipsScreen } from '@/components/uploads/clips-screen';

export default function CoachVideosRoute() {
  return <ClipsScreen />;
}
