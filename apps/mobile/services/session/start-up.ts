import { watchPurchases } from '../billing/purchases';
import { followCommunity } from '../community/live';
import { keepResultCopies } from '../calculator/results';
import { onWake } from '../connection';
import { watchAccess } from '../membership/access-watch';
import { outbox } from '../offline/outbox';
import { refreshShown } from '../offline/shown';
import { announceNotifications } from '../push/announce';
import { stayConnected } from '../realtime/stay-connected';
import { refreshMe } from './session';

function keepInStep(): () => void {
  void refreshMe();
  void outbox.flush();
  return onWake(() => void Promise.all([refreshMe(), outbox.flush(), refreshShown()]));
}

/** What runs while someone is signed in. Each may give the way to stop it. The outbox's first flush comes last. */
const SERVICES: (() => (() => void) | void)[] = [
  watchAccess,
  watchPurchases,
  followCommunity,
  keepResultCopies,
  announceNotifications,
  stayConnected,
  keepInStep,
];

export function startServices(): () => void {
  const stops = SERVICES.map((start) => start());
  return () => stops.forEach((stop) => stop?.());
}
