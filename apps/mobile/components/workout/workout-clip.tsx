import type { ExerciseCard } from '@coaching/core/content/exercise-card';
import { memo } from 'react';
import { VideoPlayer } from '@/components/player/video-player';
import { useAdmitted } from '@/hooks/use-admitted';

type Props = { card: ExerciseCard; next: ExerciseCard | undefined };

/** Without a membership the stored addresses are not used: the player asks the server, which says what is locked. */
export const WorkoutClip = memo(function WorkoutClip({ card, next }: Props) {
  const isMember = useAdmitted('member');
  return (
    <VideoPlayer
      mode="compact"
      video={isMember ? card : { ...card, videoUrl: null }}
      next={isMember ? next : null}
    />
  );
});
