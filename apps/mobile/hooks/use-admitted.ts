import { isAdmitted, type Audience } from '@coaching/core/http/audience';
import { useSelector } from '@legendapp/state/react';
import { accessTime } from '@/services/membership/access-watch';
import { signedInUser } from '@/services/session/session';

/** The server's own rule, so that the app shows what the server would allow. */
export function useAdmitted(audience: Audience): boolean {
  return useSelector(() => {
    const me = signedInUser.get();
    return me ? isAdmitted(me, audience, accessTime()) : audience === 'public';
  });
}
