import { memo, useId, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import { FieldError } from '@/components/ui/field-error';
import { InputBox } from '@/components/ui/input-box';
import { Row, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { CalculatorForm } from '@/hooks/calculator/use-calculator-form';
import { AMOUNTS, type Amount } from '@/services/calculator/draft';

const WIDTHS: Record<Amount, number> = { age: 72, heightCm: 106, weightKg: 106 };

/** Age, height and weight in one row. Their errors run under the whole row, where they have room. */
export function AmountFields({ form: { typed, errors, change } }: { form: CalculatorForm }) {
  const errorId = useId();
  const [height, weight] = [useRef<TextInput>(null), useRef<TextInput>(null)];
  // "8" on the way to "80" is no mistake, so an error waits until the field is left.
  const [unfinished, setUnfinished] = useState<Amount>();
  const errorOf = (name: Amount) => (typed[name] && name !== unfinished ? errors[name] : undefined);
  const field = (name: Amount) => ({
    name,
    value: typed[name],
    error: errorOf(name),
    errorId: errorId + name,
    change,
    setUnfinished,
  });

  return (
    <Stack gap="xs">
      <Row wrap align="end">
        <AmountField {...field('age')} nextRef={height} />
        <AmountField {...field('heightCm')} ref={height} nextRef={weight} />
        <AmountField {...field('weightKg')} ref={weight} />
      </Row>
      {AMOUNTS.filter(errorOf).map((name) => (
        <View key={name} id={errorId + name}>
          <FieldError error={errorOf(name)} />
        </View>
      ))}
    </Stack>
  );
}

type FieldProps = {
  name: Amount;
  value: string;
  error?: string;
  errorId: string;
  change: CalculatorForm['change'];
  setUnfinished: (name?: Amount) => void;
  ref?: RefObject<TextInput | null>;
  nextRef?: RefObject<TextInput | null>;
};

const AmountField = memo(function AmountField({
  name,
  value,
  error,
  errorId,
  change,
  setUnfinished,
  ref,
  nextRef,
}: FieldProps) {
  const { t } = useTranslation('calculator');
  const { fontScale } = useWindowDimensions();
  const label = t(`fields.${name}`);
  return (
    <Stack gap="xs" style={{ flexGrow: 1, flexBasis: WIDTHS[name] * fontScale }}>
      <Text variant="label" tone="secondary" aria-hidden>
        {label}
      </Text>
      <InputBox
        ref={ref}
        aria-label={label}
        aria-describedby={error && errorId}
        accessibilityHint={error}
        inputMode={name === 'age' ? 'numeric' : 'decimal'}
        enterKeyHint={nextRef ? 'next' : 'done'}
        submitBehavior={nextRef ? 'submit' : 'blurAndSubmit'}
        autoComplete="off"
        maxLength={12}
        value={value}
        invalid={Boolean(error)}
        onChangeText={(text) => {
          setUnfinished(name);
          change(name, text);
        }}
        onBlur={() => setUnfinished(undefined)}
        onSubmitEditing={() => nextRef?.current?.focus()}
        trailing={
          <Text tone="muted" style={styles.unit}>
            {t(`units.${name}`)}
          </Text>
        }
        style={styles.input}
      />
    </Stack>
  );
});

const styles = StyleSheet.create({
  input: { paddingRight: 0, fontWeight: '600' },
  unit: { paddingRight: 12, flexShrink: 0 },
});
