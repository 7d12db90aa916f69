import { changeExercise, moveExercise } from '@coaching/core/plans/edit-exercises';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Row, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Thumbnail } from '@/components/ui/thumbnail';
import { sizes, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { ExerciseFields } from './exercise-fields';
import { PrescriptionCells } from './prescription-cells';
import type { RowProps } from './row-editing';

type Props = RowProps & { superset: string | undefined; isFirst: boolean };

export function ExerciseRow({ superset, isFirst, ...props }: Props) {
  const { editor, row, editRows, isLast } = props;
  const { t } = useTranslation('planning');
  const colors = useColors();
  const [editing, setEditing] = useState(false);
  const card = editor.cardOf(row.contentId);
  const name = card?.title ?? t('exercise.unknown');
  const substitutes = row.substituteIds.map((id) => editor.cardOf(id)?.title).join(', ');
  const move = (step: -1 | 1) => () => editRows((rows) => moveExercise(rows, row.id, step));

  return (
    <View role="group" aria-label={name} style={[styles.row, { borderColor: colors.divider }]}>
      {superset ? <View style={[styles.bracket, { backgroundColor: colors.accent }]} /> : null}
      <Row style={styles.head}>
        <Thumbnail url={card?.posterUrl} icon="barbell-outline" small />
        <Stack gap="none" grow>
          {superset ? (
            <Text variant="meta" tone="accent">
              {t('exercise.inSuperset', { place: superset })}
            </Text>
          ) : null}
          <Text variant="label">{name}</Text>
        </Stack>
        <Row gap="none">
          <IconButton
            icon="arrow-up"
            size={20}
            tone="secondary"
            label={t('exercise.up')}
            disabled={isFirst}
            onPress={move(-1)}
          />
          <IconButton
            icon="arrow-down"
            size={20}
            tone="secondary"
            label={t('exercise.down')}
            disabled={isLast}
            onPress={move(1)}
          />
        </Row>
      </Row>
      <PrescriptionCells
        row={row}
        onChange={(change, field) =>
          editRows((rows) => changeExercise(rows, row.id, change), `${row.id} ${field}`)
        }
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            size={20}
            tone="secondary"
            label={t('exercise.more')}
            onPress={() => setEditing(true)}
          />
        }
      />
      {row.note || substitutes ? (
        <Text variant="meta" style={styles.remarks}>
          {[row.note, substitutes && t('exercise.orElse', { substitutes })].filter(Boolean).join('\n')}
        </Text>
      ) : null}
      <Sheet open={editing} onClose={() => setEditing(false)} title={name}>
        <ExerciseFields {...props} onDone={() => setEditing(false)} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingVertical: 12,
    paddingLeft: 12,
    paddingRight: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  bracket: { position: 'absolute', left: 0, top: -1, bottom: 0, width: 3 },
  head: { flexGrow: 1, flexShrink: 1, flexBasis: 280, minHeight: sizes.control },
  remarks: { width: '100%' },
});
