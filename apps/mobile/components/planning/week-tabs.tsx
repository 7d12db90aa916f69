import type { WeekKey } from '@coaching/core/plans/edit-days';
import { weekNumbers } from '@coaching/core/plans/outline';
import type { PlanContent } from '@coaching/core/plans/plan-input';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { usePlanWords } from '@/hooks/planning/use-plan-words';

type Props = { plan: PlanContent; week: WeekKey; onChange: (week: WeekKey) => void; wrap: boolean };

/** A pencil marks a week that differs from the repeating days. */
export function WeekTabs({ plan, week, onChange, wrap }: Props) {
  const { t } = useTranslation('planning');
  const words = usePlanWords();
  const filled = new Set(plan.days.map((day) => day.week));
  const tabs = (
    <Row role="radiogroup" aria-label={t('week.tabs')} wrap={wrap}>
      {[null, ...weekNumbers(plan.weeks)].map((each) => (
        <Chip
          key={each}
          role="radio"
          aria-label={words.week(each)}
          label={each === null ? words.week(each) : String(each)}
          icon={each === null ? 'repeat' : filled.has(null) && filled.has(each) ? 'pencil' : undefined}
          selected={each === week}
          onPress={() => onChange(each)}
        />
      ))}
    </Row>
  );
  if (wrap) return tabs;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.tabs}
    >
      {tabs}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.md },
  tabs: { paddingHorizontal: spacing.md },
});
