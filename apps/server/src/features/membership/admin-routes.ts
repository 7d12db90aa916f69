import { memberAdminApi } from '@coaching/core/membership/admin-contract';
import type { Deps } from '../../deps';
import type { Api } from '../../http/api';
import { endSubscription, grantDays } from './grants';
import { findAccounts, openMemberFile, pageTimeline } from './member-files';
import { changeRole } from './roles';

export function memberAdminRoutes(api: Api, deps: Deps): void {
  api.on(memberAdminApi.find, ({ query }) => findAccounts(deps, query));
  api.on(memberAdminApi.file, ({ query }) => openMemberFile(deps, query.email));
  api.on(memberAdminApi.timeline, ({ query }) => pageTimeline(deps, query));
  api.on(memberAdminApi.grant, ({ viewer, params, body }) =>
    grantDays(deps, viewer.id, { ...params, ...body }),
  );
  api.on(memberAdminApi.end, ({ viewer, params, body }) =>
    endSubscription(deps, viewer.id, params.id, body.reason),
  );
  api.on(memberAdminApi.setRole, ({ params, body }) => changeRole(deps, params.id, params.role, body.held));
}
