import { notificationsApi } from '@coaching/core/notifications/contract';
import type { Deps } from '../../deps';
import type { Api } from '../../http/api';
import { listWaiting, markShown } from './service';

export function notificationRoutes(api: Api, deps: Deps): void {
  api.on(notificationsApi.waiting, ({ viewer, query }) => listWaiting(deps, viewer.id, query));
  api.on(notificationsApi.markShown, ({ viewer, params }) => markShown(deps, viewer.id, params.id));
}
