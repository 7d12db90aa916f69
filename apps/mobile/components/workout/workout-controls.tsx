import { afterCountdown, cardOf, withLongerCountdown } from '@coaching/core/training/session';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import type { GuidedWorkout } from '@/hooks/training/use-guided-workout';
import { CountdownBar } from './countdown-bar';
import { SetLogger } from './set-logger';

/** Everything that is tapped between sets, pinned within the thumb's reach. */
export function WorkoutControls({ workout, onFinish }: { workout: GuidedWorkout; onFinish: () => void }) {
  const { t } = useTranslation('workout');
  const { session, sets, entry, card, step, upcoming, update } = workout;
  const upcomingTitle = (upcoming && cardOf(session, upcoming.entry, sets)?.title) ?? '';
  return (
    <>
      {session.countdown && (
        <CountdownBar
          countdown={session.countdown}
          nextTitle={step || !upcoming ? card.title : upcomingTitle}
          onExtend={() => update(withLongerCountdown)}
          onStop={() => update((current) => afterCountdown(current, Date.now()))}
        />
      )}
      {step ? (
        <SetLogger key={entry.id} workout={workout} step={step} />
      ) : upcoming ? (
        <Button
          size="lg"
          label={t('nextExercise', { title: upcomingTitle })}
          onPress={() => update((current) => ({ ...current, focus: upcoming.entry.id }))}
        />
      ) : (
        <Button size="lg" icon="flag" label={t('finishWorkout')} onPress={onFinish} />
      )}
    </>
  );
}
