import { courseOf, weighDays } from '@coaching/core/calculator/course';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/data/paged-list';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useSavedResults } from '@/hooks/calculator/use-saved-results';
import type { ShownResult } from '@/hooks/calculator/use-unsent-results';
import { CourseCard } from './course-card';
import { ResultsExport } from './results-export';
import { ProgressChart } from './progress-chart';
import { ResultRow } from './result-row';
import { ResultSheet } from './result-sheet';
import { WeighInButton } from './weigh-in-button';

const openCalculator = () => router.dismissTo('/fitness?section=calculator');

export function ResultHistory() {
  const { t } = useTranslation('calculator');
  const { list, results, weighIns } = useSavedResults();
  const days = useMemo(() => weighDays(weighIns), [weighIns]);
  const course = useMemo(() => courseOf(days), [days]);
  const [opened, setOpened] = useState<ShownResult>();
  const latest = results[0];
  // The title answers the tap at once, and the charts and the list follow.
  const isDrawn = useDeferredValue(true, false);

  return (
    <Screen
      back
      scroll={false}
      title={t('history.title')}
      action={latest && <ResultsExport page={list.data} />}
      footer={latest && <WeighInButton latest={latest} />}
    >
      {isDrawn && (
        <PagedList<ShownResult>
          list={list}
          items={results}
          row={(result) => <ResultRow result={result} onPress={() => setOpened(result)} />}
          header={
            latest && (
              <>
                <ProgressChart recent={days} course={course} />
                <CourseCard course={course} days={days} />
                <Text variant="heading">{t('history.list')}</Text>
              </>
            )
          }
          empty={
            <Notice
              icon="analytics"
              title={t('history.emptyTitle')}
              text={t('history.emptyText')}
              action={{ label: t('history.open'), onPress: openCalculator }}
            />
          }
        />
      )}
      {opened && (
        <ResultSheet result={opened} onClose={() => setOpened(undefined)} onReused={openCalculator} />
      )}
    </Screen>
  );
}
