import { membershipApi } from '@coaching/core/membership/contract';
import type { Deps } from '../../deps';
import type { Api } from '../../http/api';
import { accountClosing, addressProved } from '../account/topics';
import { joinSubscriptions, releaseSubscriptions } from './holders';
import { findMembership } from './merged';
import { pagePayments } from './payments';
import { acceptReceipt, acceptStoreEvent } from './receipts';
import { receiveWebEvent } from './web-events';

export function membershipRoutes(api: Api, deps: Deps): void {
  api.on(membershipApi.sendReceipt, async ({ viewer, body }) => {
    await acceptReceipt(deps, viewer.id, body.receipt);
    return { membership: await findMembership(deps, viewer.id) };
  });
  api.on(membershipApi.storeEvent, ({ body }) => acceptStoreEvent(deps, body.receipt));
  api.on(membershipApi.webEvent, ({ request }) =>
    receiveWebEvent(deps, String(request.body ?? ''), request.headers),
  );
  api.on(membershipApi.payments, ({ viewer, query }) => pagePayments(deps, viewer.id, query));

  deps.hooks.on(addressProved, joinSubscriptions);
  deps.hooks.on(accountClosing, releaseSubscriptions);
}
