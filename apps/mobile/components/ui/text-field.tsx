import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldError } from './field-error';
import { IconButton } from './icon-button';
import { InputBox, type InputProps } from './input-box';
import { Row, Stack } from './stack';
import { Text } from './text';

export type TextFieldProps = InputProps & {
  label: string;
  error?: string;
  hint?: string;
  suffix?: string;
  secure?: boolean;
  /** Shows a counter. Longer text is kept, so that nothing pasted is lost; the form refuses it. */
  limit?: number;
};

export function TextField({ label, error, hint, suffix, secure, limit, style, ...rest }: TextFieldProps) {
  const { t } = useTranslation();
  const noteId = useId();
  const [revealed, setRevealed] = useState(false);
  const length = rest.value?.length ?? 0;
  const note = error || hint;

  const eye = (
    <IconButton
      icon={revealed ? 'eye-off-outline' : 'eye-outline'}
      label={t(revealed ? 'hidePassword' : 'showPassword')}
      tone="muted"
      onPress={() => setRevealed(!revealed)}
    />
  );
  const unit = suffix ? (
    <Text tone="muted" style={styles.suffix}>
      {suffix}
    </Text>
  ) : null;

  return (
    <Stack gap="xs">
      <Text variant="label" tone="secondary" aria-hidden style={styles.label}>
        {label}
      </Text>
      <InputBox
        aria-label={label}
        aria-describedby={note ? noteId : undefined}
        accessibilityHint={note}
        {...(secure && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false })}
        {...rest}
        invalid={Boolean(error)}
        trailing={secure ? eye : unit}
        style={[rest.multiline && styles.multiline, style]}
      />
      {note || limit ? (
        <Row align="start">
          <Stack grow id={noteId}>
            {error ? <FieldError error={error} /> : <Text variant="meta">{hint}</Text>}
          </Stack>
          {limit ? (
            <Text variant="meta" tone={length > limit ? 'error' : 'muted'}>
              {t('counter', { length, limit })}
            </Text>
          ) : null}
        </Row>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: 2 },
  suffix: { paddingRight: 12, flexShrink: 0 },
  multiline: { minHeight: 128, maxHeight: 240, textAlignVertical: 'top' },
});
