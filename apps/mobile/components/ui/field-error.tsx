import { Text } from './text';

export function FieldError({ error }: { error?: string }) {
  if (!error) return null;
  return (
    <Text role="alert" accessibilityLiveRegion="polite" variant="meta" tone="error">
      {error}
    </Text>
  );
}
