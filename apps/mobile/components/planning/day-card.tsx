import type { PlanDay } from '@coaching/core/plans/plan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Row, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import type { PlanEditor } from '@/hooks/planning/use-plan-editor';
import { usePlanWords } from '@/hooks/planning/use-plan-words';
import { DayExercises } from './day-exercises';
import { DayFields } from './day-fields';

type Props = {
  editor: PlanEditor;
  day: PlanDay;
  open: boolean;
  /** Without it the day is only shown. */
  onToggle: (() => void) | undefined;
};

export function DayCard({ editor, day, open, onToggle }: Props) {
  const { t } = useTranslation('planning');
  const name = usePlanWords().day(day);
  const [editing, setEditing] = useState(false);
  const titles = day.exercises.map((row) => editor.cardOf(row.contentId)?.title).join(', ');
  const summary = open ? day.note : titles || day.note || t('day.rest');
  const Head = onToggle ? Touchable : View;
  return (
    <Card label={name} style={styles.card}>
      <Row gap="none">
        <Head onPress={onToggle} aria-expanded={onToggle && open} style={styles.head}>
          {onToggle && <Icon name={open ? 'chevron-down' : 'chevron-forward'} size={20} tone="muted" />}
          <Stack gap="none" grow>
            <Text variant="cardTitle">{name}</Text>
            {summary ? (
              <Text variant="meta" numberOfLines={2}>
                {summary}
              </Text>
            ) : null}
          </Stack>
        </Head>
        {onToggle && (
          <IconButton
            icon="create-outline"
            tone="primary"
            label={t('day.edit', { name })}
            onPress={() => setEditing(true)}
            style={styles.edit}
          />
        )}
      </Row>
      {open && <DayExercises editor={editor} day={day} />}
      <Sheet open={editing} onClose={() => setEditing(false)} title={t('day.title')}>
        <DayFields editor={editor} day={day} onDone={() => setEditing(false)} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  head: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: 12 },
  edit: { marginRight: spacing.xs },
});
