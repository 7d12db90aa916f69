import { useId, useRef, useState } from 'react';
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
  const { t } = useTranslation('calculator');
  const { fontScale } = useWindowDimensions();
  const errorId = useId();
  const boxes = useRef<(TextInput | null)[]>([]);
  // "8" on the way to "80" is no mistake, so an error waits until the field is left.
  const [unfinished, setUnfinished] = useState<Amount>();
  const errorOf = (name: Amount) => (typed[name] && name !== unfinished ? errors[name] : undefined);

  return (
    <Stack gap="xs">
      <Row wrap align="end">
        {AMOUNTS.map((name, index) => (
          <Stack key={name} gap="xs" style={{ flexGrow: 1, flexBasis: WIDTHS[name] * fontScale }}>
            <Text variant="label" tone="secondary" aria-hidden>
              {t(`fields.${name}`)}
            </Text>
            <InputBox
              ref={(box) => void (boxes.current[index] = box)}
              aria-label={t(`fields.${name}`)}
              aria-describedby={errorOf(name) && errorId + name}
              accessibilityHint={errorOf(name)}
              inputMode={name === 'age' ? 'numeric' : 'decimal'}
              enterKeyHint={name === 'weightKg' ? 'done' : 'next'}
              autoComplete="off"
              maxLength={12}
              value={typed[name]}
              invalid={Boolean(errorOf(name))}
              onChangeText={(text) => {
                setUnfinished(name);
                change(name, text);
              }}
              onBlur={() => setUnfinished(undefined)}
              onSubmitEditing={() => boxes.current[index + 1]?.focus()}
              trailing={
                <Text tone="muted" style={styles.unit}>
                  {t(`units.${name}`)}
                </Text>
              }
              style={styles.input}
            />
          </Stack>
        ))}
      </Row>
      {AMOUNTS.filter(errorOf).map((name) => (
        <View key={name} id={errorId + name}>
          <FieldError error={errorOf(name)} />
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: { paddingRight: 0, fontWeight: '600' },
  unit: { paddingRight: 12, flexShrink: 0 },
});
