import { PartnerDashboard } from '@/components/referrals/partner-dashboard';
import { PartnerGate } from '@/components/referrals/partner-gate';

export default function PartnerRoute() {
  return <PartnerGate>{(partner) => <PartnerDashboard partner={partner} />}</PartnerGate>;
}
