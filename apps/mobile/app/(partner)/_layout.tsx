import { GuardedStack } from '@/components/session/guarded-stack';

export default function PartnerLayout() {
  return <GuardedStack audience="signedIn" />;
}
