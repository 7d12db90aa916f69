import { router } from 'expo-router';
import { useEffect } from 'react';
import { justSignedIn } from '@/services/session/session';
import { useAdmitted } from './use-admitted';

/** Someone who has nothing to open lands on the Paywall, with Home behind it. */
export function usePaywallAfterSignIn(): void {
  const isMember = useAdmitted('member');
  const isLawyer = useAdmitted('lawyer');
  useEffect(() => {
    if (!justSignedIn.peek()) return;
    justSignedIn.set(false);
    if (!isMember && !isLawyer) router.push('/paywall');
  }, [isMember, isLawyer]);
}
