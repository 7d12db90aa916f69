import type { ExerciseCard } from '@coaching/core/content/exercise-card';
import type { PlanExercise } from '@coaching/core/plans/plan';
import { supersetsOf } from '@coaching/core/training/steps';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Thumbnail } from '@/components/ui/thumbnail';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { formatPrescription } from '@/utils/training-text';

function ExerciseLine({ entry, card }: { entry: PlanExercise; card: ExerciseCard | undefined }) {
  return (
    <Touchable onPress={() => router.push(`/exercises/${entry.contentId}`)} style={styles.line}>
      <Thumbnail small icon="barbell-outline" url={card?.posterUrl} />
      <Stack gap="none" grow>
        <Text variant="label">{card?.title}</Text>
        <Text variant="meta">{formatPrescription(entry)}</Text>
        {entry.note ? <Text variant="meta">{entry.note}</Text> : null}
      </Stack>
    </Touchable>
  );
}

type Props = { entries: PlanExercise[]; library: ExerciseCard[] };

export const DayExercises = memo(function DayExercises({ entries, library }: Props) {
  const { t } = useTranslation('training');
  const colors = useColors();
  return supersetsOf(entries).map((group, index) => (
    <Stack key={index} gap="sm" style={group.length > 1 && [styles.superset, { borderColor: colors.accent }]}>
      {group.length > 1 && (
        <Text variant="meta" tone="accent">
          {t('plan.superset')}
        </Text>
      )}
      {group.map((entry) => (
        <ExerciseLine key={entry.id} entry={entry} card={library.find(({ id }) => id === entry.contentId)} />
      ))}
    </Stack>
  ));
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  superset: { borderLeftWidth: 3, paddingLeft: spacing.sm },
});
