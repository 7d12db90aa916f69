import { importsApi, type PlanPreview } from '@coaching/core/imports/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { Segments } from '@/components/ui/segments';
import { Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { SheetPreview } from '@/hooks/imports/use-sheet-preview';
import { useAction } from '@/hooks/use-action';
import { request } from '@/services/api/client';
import { showToast } from '@/services/toast';
import { joinMeta } from '@/utils/join-meta';
import { NameList, type Chosen } from './name-list';
import { PreviewScreen } from './preview-screen';
import { ProblemList } from './problem-list';
import { ReadDayCard } from './read-day-card';

type Props = { id: string; preview: PlanPreview; sheet: SheetPreview<PlanPreview> };
type Part = 'days' | 'names' | 'problems';

export function PlanPreviewScreen({ id, preview, sheet }: Props) {
  const { t } = useTranslation(['imports', 'common']);
  const { plan, names, problemCount, ignoredColumns, ignoredSheets } = preview;
  const [part, setPart] = useState<Part>('days');
  const [chosen, setChosen] = useState(new Map<string, Chosen>());
  const newCount = names.filter(({ name, match }) => !match && !chosen.has(name)).length;

  function choose(name: string, exercise?: Chosen) {
    const next = new Map(chosen);
    if (exercise) next.set(name, exercise);
    else next.delete(name);
    setChosen(next);
  }

  const save = useAction(async () => {
    const choices = [...chosen].map(([name, exercise]) => ({ name, contentId: exercise.id }));
    await request(importsApi.savePlan, { params: { id }, body: { plan, choices } });
    showToast({ text: t('plan.saved') });
    router.replace(`/coach/plans/${id}`);
  });

  const ignored = [
    ignoredColumns.length > 0 && t('plan.ignoredColumns', { names: ignoredColumns.join(', ') }),
    ignoredSheets.length > 0 && t('plan.ignoredSheets', { names: ignoredSheets.join(', ') }),
  ].filter(Boolean);
  const summary = (
    <>
      <Stack gap="none">
        <Text variant="heading">{plan.title}</Text>
        <Text variant="meta">
          {joinMeta(t('common:weeks', { count: plan.weeks }), t('common:days', { count: plan.days.length }))}
        </Text>
      </Stack>
      {problemCount > 0 && (
        <Banner
          tone="warning"
          text={t('plan.check')}
          action={{ label: t('plan.showProblems'), onPress: () => setPart('problems') }}
        />
      )}
      {ignored.length > 0 && <Banner text={ignored.join(' ')} />}
    </>
  );
  const footer = (
    <>
      <Text variant="meta" center>
        {newCount > 0 ? t('plan.newNames', { count: newCount }) : t('plan.allKnown')}
      </Text>
      <Button label={t('plan.save')} busy={save.busy} onPress={save.run} />
    </>
  );

  return (
    <PreviewScreen title={t('plan.title')} sheet={sheet} footer={footer}>
      <Segments
        label={t('sections')}
        value={part}
        onChange={setPart}
        options={[
          { value: 'days', label: t('plan.days') },
          { value: 'names', label: t('plan.names', { count: names.length }) },
          { value: 'problems', label: t('plan.problems', { count: problemCount }) },
        ]}
      />
      {part === 'days' && (
        <List data={plan.days} header={summary} renderItem={({ item }) => <ReadDayCard day={item} />} />
      )}
      {part === 'names' && <NameList names={names} chosen={chosen} onChoose={choose} />}
      {part === 'problems' && <ProblemList {...preview} whenNone={t('plan.noProblems')} />}
    </PreviewScreen>
  );
}
