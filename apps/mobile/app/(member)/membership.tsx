import { membershipApi } from '@coaching/core/membership/contract';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/data/paged-list';
import { ManageHelp } from '@/components/membership/manage-help';
import { MembershipFace } from '@/components/membership/membership-face';
import { PaymentRow } from '@/components/membership/payment-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useResource } from '@/hooks/use-resource';

export default function MembershipRoute() {
  const { t } = useTranslation('membership');
  const payments = useResource(membershipApi.payments);
  const paysInStore = payments.data?.items.some(({ source }) => source === 'appstore') ?? false;
  return (
    <Screen back scroll={false} title={t('title')}>
      <PagedList
        list={payments}
        row={(payment) => <PaymentRow payment={payment} />}
        header={
          <>
            <MembershipFace />
            <ManageHelp paysInStore={paysInStore} />
            <Section title={t('payments.title')} />
          </>
        }
        empty={
          <Notice icon="receipt-outline" title={t('payments.emptyTitle')} text={t('payments.emptyText')} />
        }
      />
    </Screen>
  );
}
