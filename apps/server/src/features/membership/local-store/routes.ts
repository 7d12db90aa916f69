import { checked } from '@coaching/core/http/check';
import {
  LOCAL_STORE_PATH,
  localStoreApi,
  PURCHASE_OUTCOMES,
} from '@coaching/core/membership/local-store-contract';
import { MINUTE } from '@coaching/core/time/calendar';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { Deps } from '../../../deps';
import type { Api } from '../../../http/api';
import { sendPage } from '../../../http/page';
import { ACTIONS, type ActionName } from './actions';
import { act, purchase, renewDueOrders, restore, setNextOutcome } from './orders';
import { storePage } from './page';
import { accountOfTicket, issueTicket } from './tickets';

const pageQuery = v.object({ ticket: v.string() });

const pressed = v.object({
  action: v.optional(v.picklist(Object.keys(ACTIONS) as ActionName[])),
  outcome: v.optional(v.picklist(PURCHASE_OUTCOMES)),
});

export function localStoreRoutes(api: Api, deps: Deps): void {
  api.on(localStoreApi.purchase, ({ viewer, body: { customerId, planId } }) =>
    purchase(deps, { accountId: viewer.id, customerId }, planId),
  );
  api.on(localStoreApi.restore, async ({ viewer, body }) => ({
    receipts: await restore(deps, { accountId: viewer.id, ...body }),
  }));
  api.on(localStoreApi.management, ({ viewer }) => ({
    path: `${LOCAL_STORE_PATH}?ticket=${issueTicket(deps, viewer.id)}`,
  }));

  const accountOf = ({ query }: FastifyRequest): string =>
    accountOfTicket(deps, checked(pageQuery, query).ticket);
  const hidden = { schema: { hide: true } };
  api.app.register(async (scope) => {
    scope.addContentTypeParser<string>(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, text, done) => done(null, Object.fromEntries(new URLSearchParams(text))),
    );
    scope.get(LOCAL_STORE_PATH, hidden, async (request, reply) =>
      sendPage(reply, 'Ukážkový obchod', await storePage(deps, accountOf(request))),
    );
    scope.post(LOCAL_STORE_PATH, hidden, async (request, reply) => {
      const accountId = accountOf(request);
      const { action, outcome } = checked(pressed, request.body);
      if (action) await act(deps, accountId, action);
      if (outcome) await setNextOutcome(deps, accountId, outcome);
      return reply.redirect(request.url, 303);
    });
  });

  deps.jobs.repeat(MINUTE, () => renewDueOrders(deps));
}
