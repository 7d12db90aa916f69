import { contentApi } from '@coaching/core/content/contract';
import { found } from '@coaching/core/http/refusal';
import type { Deps } from '../../deps';
import type { Api } from '../../http/api';
import { describeContent } from './detail';
import { addContent } from './editing';
import { listContent } from './lists';

export function contentRoutes(api: Api, deps: Deps): void {
  api.on(contentApi.list, ({ viewer, query }) =>
    listContent(deps, viewer, { ...query, status: 'published' }),
  );
  api.on(contentApi.detail, ({ viewer, params }) => describeContent(deps, viewer, params.id));
  api.on(contentApi.managed, ({ viewer, query }) => listContent(deps, viewer, query));
  api.on(contentApi.create, async ({ viewer, body }) => {
    const [id] = await addContent(deps, viewer, [body]);
    return describeContent(deps, viewer, found(id));
  });
}
