import { useSelector } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';
import { openConfirmation$ } from '@/services/confirm';
import { Button } from './button';
import { Sheet } from './sheet';
import { Stack } from './stack';
import { Text } from './text';

export function ConfirmHost() {
  const { t } = useTranslation();
  const confirmation = useSelector(() => openConfirmation$.get());
  if (!confirmation) return null;
  const { title, text, confirmLabel, cancelLabel = t('cancel'), danger, answer } = confirmation;
  return (
    <Sheet open title={title} onClose={() => answer(false)}>
      {text ? <Text tone="secondary">{text}</Text> : null}
      <Stack gap="sm">
        <Button label={confirmLabel} variant={danger ? 'danger' : 'primary'} onPress={() => answer(true)} />
        <Button label={cancelLabel} variant="ghost" onPress={() => answer(false)} />
      </Stack>
    </Sheet>
  );
}
