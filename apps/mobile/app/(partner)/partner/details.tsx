import { PartnerForm } from '@/components/referrals/partner-form';
import { PartnerGate } from '@/components/referrals/partner-gate';
import { goBack } from '@/components/ui/screen-header';

export default function PartnerDetailsRoute() {
  return <PartnerGate>{(partner) => <PartnerForm partner={partner} onSaved={goBack} />}</PartnerGate>;
}
