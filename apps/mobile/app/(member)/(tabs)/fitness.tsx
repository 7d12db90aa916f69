import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FITNESS_PANES } from '@/components/training/fitness-panes';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { useSection } from '@/hooks/use-section';

export default function FitnessRoute() {
  const { t } = useTranslation(['training', 'common']);
  const [chosen, choose] = useSection(FITNESS_PANES.map(({ section }) => section));
  const pane = FITNESS_PANES.find(({ section }) => section === chosen) ?? FITNESS_PANES[0];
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
        onChange={choose}
      />
      {pane.content}
    </Screen>
  );
}
