import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NewPasswordForm } from '@/components/account/new-password-form';
import { Loaded } from '@/components/data/loaded';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useMailedLink } from '@/hooks/account/use-mailed-link';

export default function NewPasswordRoute() {
  const { t } = useTranslation('account');
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const link = useMailedLink(token);
  const askAgain = { label: t('newPassword.askAgain'), onPress: () => router.replace('/reset') };
  return (
    <Screen back title={t('newPassword.title')}>
      {link.error?.code === 'invalid' ? (
        <Notice
          icon="link-outline"
          title={t('newPassword.deadTitle')}
          text={link.error.message}
          action={askAgain}
        />
      ) : (
        <Loaded resource={link}>{(owner) => <NewPasswordForm token={token} {...owner} />}</Loaded>
      )}
    </Screen>
  );
}
