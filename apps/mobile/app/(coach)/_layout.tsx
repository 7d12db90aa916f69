import { GuardedStack } from '@/components/session/guarded-stack';

export default function CoachLayout() {
  return <GuardedStack audience="coach" />;
}
