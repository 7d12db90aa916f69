import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FITNESS_PANES } from '@/components/training/fitness-panes';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';

export default function FitnessRoute() {
  const { t } = useTranslation(['training', 'common']);
  const params = useLocalSearchParams<{ section?: string }>();
  const pane = FITNESS_PANES.find(({ section }) => section === params.section) ?? FITNESS_PANES[0];
  return (
    <Screen
      title={t('common:tabs.fitness')}
      scroll={pane.scroll}
      action={
        <Button
          size="sm"
          variant="ghost"
          icon="stats-chart"
          label={t('history.title')}
          onPress={() => router.push(pane.history ?? '/history')}
        />
      }
    >
      <Segments
        label={t('sections.label')}
        options={FITNESS_PANES.map(({ section }) => ({ value: section, label: t(`sections.${section}`) }))}
        value={pane.section}
        onChange={(section) => router.setParams({ section })}
      />
      {pane.content}
    </Screen>
  );
}
