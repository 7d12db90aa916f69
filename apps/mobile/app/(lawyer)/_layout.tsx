import { GuardedStack } from '@/components/session/guarded-stack';

export default function LawyerLayout() {
  return <GuardedStack audience="lawyer" />;
}
