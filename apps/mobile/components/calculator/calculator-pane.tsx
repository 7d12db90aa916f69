import { useDeferredValue, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radius, spacing } from '@/constants/theme';
import { useCalculatorForm } from '@/hooks/calculator/use-calculator-form';
import { useSavedResults } from '@/hooks/calculator/use-saved-results';
import { useMealPlans } from '@/hooks/use-meal-plans';
import { useScroller } from '@/hooks/use-scroller';
import { AmountFields } from './amount-fields';
import { Cautions } from './cautions';
import { ActivityChoice, SexChoice } from './choices';
import { GoalChoice } from './goal-choice';
import { LastWeight } from './last-weight';
import { LiveResult } from './live-result';
import { ResultDetails } from './result-details';
import { SaveButton } from './save-button';

/** The result stays pinned above the form, so that it is in sight with the keyboard open. */
export function CalculatorPane() {
  const { t } = useTranslation();
  const latest = useSavedResults().results[0];
  const mealPlans = useMealPlans().data?.items;
  const form = useCalculatorForm(latest);
  const { typed, inputs, change } = form;
  // What lies below the form follows a moment later, so that a keystroke never waits for it.
  const settled = useDeferredValue(inputs);
  const shown = inputs && settled;
  const scrollRef = useRef<ScrollView>(null);
  const { contentRef, handlers } = useScroller(scrollRef);

  return (
    <Stack grow gap="none">
      <LiveResult form={form} />
      <ScrollView
        ref={scrollRef}
        {...handlers}
        scrollEventThrottle={100}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        showsVerticalScrollIndicator={false}
        style={styles.underResult}
      >
        <Stack ref={contentRef} collapsable={false} style={styles.content}>
          {latest && <LastWeight latest={latest} />}
          <SexChoice value={typed.sex} change={change} />
          <AmountFields form={form} />
          <ActivityChoice value={typed.activity} change={change} />
          <GoalChoice value={typed.goal} inputs={shown} change={change} />
          {shown && (
            <>
              <Cautions inputs={shown} />
              <SaveButton inputs={inputs} latest={latest} />
              <ResultDetails inputs={shown} mealPlans={mealPlans} />
            </>
          )}
          <Text variant="meta">{t('disclaimer')}</Text>
        </Stack>
      </ScrollView>
    </Stack>
  );
}

const styles = StyleSheet.create({
  underResult: { marginTop: -radius.card },
  content: { paddingTop: radius.card + spacing.md, paddingBottom: spacing.lg },
});
