import type { Refusal } from '@coaching/core/http/refusal';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { useOnline } from '@/hooks/use-online';

/** Why there is nothing to show, and what to do about it. */
export function RefusalNotice({ refusal, onRetry }: { refusal: Refusal; onRetry?: () => void }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  if (refusal.code === 'locked') {
    const action = { label: t('unlock'), onPress: () => router.push('/paywall') };
    return <Notice icon="lock-closed" title={t('locked')} text={refusal.message} action={action} />;
  }
  if (!refusal.isTemporary)
    return <Notice icon="alert-circle-outline" title={t('unavailable')} text={refusal.message} />;
  return (
    <Notice
      icon="cloud-offline-outline"
      title={t('tryLater')}
      text={t(isOnline ? 'unreachable' : 'notStored')}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
