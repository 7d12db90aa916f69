import { GuardedStack } from '@/components/session/guarded-stack';

export default function MemberLayout() {
  return <GuardedStack audience="signedIn" />;
}
