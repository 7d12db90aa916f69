import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/menu-row';
import { useAction } from '@/hooks/use-action';
import { confirm } from '@/services/confirm';
import { outbox } from '@/services/offline/outbox';
import { signOut } from '@/services/session/session';

export function SignOutRow() {
  const { t } = useTranslation('profile');
  const { run } = useAction(async () => {
    const losesWork = outbox.entries().some((entry) => !entry.outlivesSignOut);
    const warning = {
      title: t('unsent.title'),
      text: t('unsent.text'),
      confirmLabel: t('signOut'),
      danger: true,
    };
    if (!losesWork || (await confirm(warning))) await signOut();
  });
  return <MenuRow icon="log-out-outline" label={t('signOut')} onPress={() => void run()} />;
}
