import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import type { ShownResult } from '@/hooks/calculator/use-unsent-results';
import { WeighInButton } from './weigh-in-button';

export const HistoryShortcuts = memo(function HistoryShortcuts({ latest }: { latest: ShownResult }) {
  const { t } = useTranslation('calculator');
  const look = { size: 'sm', variant: 'ghost', style: styles.shortcut } as const;
  return (
    <Row wrap>
      <WeighInButton latest={latest} {...look} />
      <Button
        icon="analytics"
        label={t('history.title')}
        onPress={() => router.push('/calculator/history')}
        {...look}
      />
    </Row>
  );
});

const styles = StyleSheet.create({ shortcut: { flexGrow: 1 } });
