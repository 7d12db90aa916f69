import { accountApi } from '@coaching/core/account/contract';
import type { MemberFile } from '@coaching/core/membership/admin-contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { request } from '@/services/api/client';
import { showToast } from '@/services/toast';
import { AccountRow } from './account-row';
import { GrantForm } from './grant-form';
import { RoleSwitches } from './role-switches';
import { SourceCard } from './source-card';

export function MemberSummary({
  email,
  file: { account, subscriptions },
}: {
  email: string;
  file: MemberFile;
}) {
  const { t } = useTranslation('membership');
  const [isGranting, setGranting] = useState(false);
  const close = () => setGranting(false);
  const mailLink = useAction(async () => {
    await request(accountApi.requestLink, { body: { email } });
    showToast({ text: t('admin.linkSent') });
  });
  return (
    <>
      {account ? <AccountRow account={account} /> : <Text variant="cardTitle">{email}</Text>}
      {!account?.addressProved && (
        <Banner
          tone="warning"
          title={t(account ? 'admin.unproved' : 'admin.noAccount')}
          text={t(account ? 'admin.unprovedText' : 'admin.noAccountText')}
          action={{ label: t('admin.sendLink'), onPress: mailLink.run }}
        />
      )}
      <Section title={t('admin.sourcesTitle')}>
        {subscriptions.length === 0 && <Text tone="muted">{t('admin.noSources')}</Text>}
        {subscriptions.map((subscription) => (
          <SourceCard key={subscription.id} subscription={subscription} />
        ))}
        <Button icon="gift-outline" label={t('admin.grant')} onPress={() => setGranting(true)} />
      </Section>
      {account && (
        <Section title={t('admin.rolesTitle')}>
          <RoleSwitches account={account} />
        </Section>
      )}
      <Section title={t('admin.timeline')} />
      <Sheet open={isGranting} onClose={close} title={t('admin.grant')}>
        <GrantForm email={email} accountId={account?.id} onDone={close} />
      </Sheet>
    </>
  );
}
