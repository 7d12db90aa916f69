import { formatDay } from '@coaching/core/time/format';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { useKept } from '@/hooks/use-kept';
import { useMembership } from '@/hooks/membership/use-membership';
import { kept } from '@/services/offline/kept';

const lastRead = kept('reminder-read', '');

/** Each reminder shows until it is opened, and then not again. A failed payment shows for as long as it lasts. */
export function ExpiryBanner() {
  const { t } = useTranslation('membership');
  const { membership, state, reminder } = useMembership();
  const name = `${membership?.expiresAt}/${reminder}`;
  const isRead = useKept(lastRead) === name;
  if (state.kind !== 'grace' && (state.kind !== 'ends' || !reminder || isRead)) return null;

  const day = formatDay(state.lastDay);
  const words =
    state.kind === 'grace'
      ? { title: t('reminder.graceTitle'), text: t('reminder.graceText', { day }) }
      : {
          title: t(reminder === 1 ? 'reminder.lastTitle' : 'reminder.title'),
          text: t('reminder.text', { day }),
        };

  function open() {
    router.push('/membership');
    // With no room on the device, the reminder merely shows again.
    lastRead.set(name).catch(() => undefined);
  }

  return <Banner tone="warning" {...words} action={{ label: t('reminder.action'), onPress: open }} />;
}
