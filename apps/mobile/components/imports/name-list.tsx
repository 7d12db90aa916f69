import type { PlanPreview } from '@coaching/core/imports/contract';
import { fold } from '@coaching/core/text/fold';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExercisePicker } from '@/components/exercises/exercise-picker';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { List } from '@/components/ui/list';
import { Row, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

export type Chosen = { id: string; title: string };

type Props = {
  names: PlanPreview['names'];
  chosen: Map<string, Chosen>;
  /** Without an exercise it takes the choice back. */
  onChoose: (name: string, exercise?: Chosen) => void;
};

/** Each exercise of the sheet with its place in the library, the unknown ones first. */
export function NameList({ names, chosen, onChoose }: Props) {
  const { t } = useTranslation('imports');
  const [matching, setMatching] = useState<string>();

  function row({ name, match }: Props['names'][number]) {
    const exercise = chosen.get(name) ?? match;
    const isRetired = !chosen.has(name) && match?.status === 'retired';
    return (
      <Card label={name}>
        <Row gap="xs">
          <Stack gap="xs" grow>
            <Text variant="cardTitle">{name}</Text>
            {exercise && fold(exercise.title) !== fold(name) ? (
              <Text variant="meta" tone="success">
                {t('plan.matchedTo', { title: exercise.title })}
              </Text>
            ) : (
              <Badge
                tone={exercise && !isRetired ? 'success' : 'warning'}
                label={t(isRetired ? 'plan.retired' : exercise ? 'plan.inLibrary' : 'plan.isNew')}
              />
            )}
          </Stack>
          {chosen.has(name) ? (
            <IconButton
              icon="close"
              label={t('plan.unmatchNamed', { name })}
              onPress={() => onChoose(name)}
            />
          ) : (
            <Button
              size="sm"
              variant="ghost"
              label={t(exercise ? 'plan.change' : 'plan.match')}
              onPress={() => setMatching(name)}
            />
          )}
        </Row>
      </Card>
    );
  }

  return (
    <>
      <List
        data={[...names.filter(({ match }) => !match), ...names.filter(({ match }) => match)]}
        extraData={chosen}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => row(item)}
      />
      <ExercisePicker
        open={matching !== undefined}
        title={t('plan.matchNamed', { name: matching ?? '' })}
        onClose={() => setMatching(undefined)}
        onPick={(exercise) => matching && onChoose(matching, exercise)}
      />
    </>
  );
}
