import type { SheetDay, SheetExercise } from '@coaching/core/imports/plans/sheet-plan';
import { supersetsOf } from '@coaching/core/training/steps';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { usePlanWords } from '@/hooks/planning/use-plan-words';
import { useColors } from '@/hooks/use-colors';
import { formatSeconds, joinMeta } from '@/utils/training-text';

function ReadExercise({ exercise }: { exercise: SheetExercise }) {
  const { t } = useTranslation(['imports', 'training']);
  const { name, sets, reps, restSeconds, note, substitutes } = exercise;
  const rest = restSeconds !== null && t('training:plan.rest', { time: formatSeconds(restSeconds) });
  return (
    <Stack gap="none">
      <Text>{name}</Text>
      <Text variant="meta">{joinMeta(`${sets} × ${reps}`, rest)}</Text>
      {note ? <Text variant="meta">{note}</Text> : null}
      {substitutes.length > 0 && (
        <Text variant="meta">{t('plan.substitutes', { names: substitutes.join(', ') })}</Text>
      )}
    </Stack>
  );
}

/** A day as the import understood it. */
export function ReadDayCard({ day }: { day: SheetDay }) {
  const { t } = useTranslation('training');
  const words = usePlanWords();
  const superset = [styles.superset, { borderColor: useColors().primary }];
  return (
    <Card>
      <Stack gap="none">
        <Text variant="meta">{words.week(day.week)}</Text>
        <Text variant="cardTitle">{words.day(day)}</Text>
        {day.note ? <Text variant="meta">{day.note}</Text> : null}
      </Stack>
      {supersetsOf(day.exercises).map((group, index) => (
        <Stack key={index} gap="xs" style={group.length > 1 && superset}>
          {group.length > 1 && (
            <Text variant="label" tone="primary">
              {t('plan.superset')}
            </Text>
          )}
          {group.map((exercise, place) => (
            <ReadExercise key={place} exercise={exercise} />
          ))}
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ superset: { borderLeftWidth: 3, paddingLeft: spacing.sm } });
