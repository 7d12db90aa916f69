import { MEGABYTE, type SheetLimits } from '@coaching/core/imports/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { Row, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { SheetPreview } from '@/hooks/imports/use-sheet-preview';

type Props = {
  title: string;
  pitch: string;
  points: string[];
  limits: SheetLimits;
  sheet: SheetPreview<unknown>;
  /** A second button. */
  children?: ReactNode;
};

/** An import until its file has been read: what it takes, and why the last file was refused. */
export function SheetStart({ title, pitch, points, limits, sheet: { reading, pick }, children }: Props) {
  const { t } = useTranslation('imports');
  const footer = (
    <>
      <Button
        icon="document-outline"
        label={t(reading?.busy ? 'reading' : 'pick')}
        busy={reading?.busy}
        onPress={pick}
      />
      {children}
    </>
  );
  return (
    <Screen back title={title} footer={footer}>
      {reading?.error ? <Banner tone="error" title={t('unread')} text={reading.error} /> : null}
      <Card gap="md">
        <Text variant="heading">{pitch}</Text>
        {[...points, t('nothingSaved')].map((point) => (
          <Row key={point} align="start">
            <Icon name="checkmark-circle" size={22} tone="primary" />
            <Stack grow>
              <Text tone="secondary">{point}</Text>
            </Stack>
          </Row>
        ))}
      </Card>
      <Text variant="meta" center>
        {t('limits', { size: limits.bytes / MEGABYTE, rows: limits.rows })}
      </Text>
    </Screen>
  );
}
