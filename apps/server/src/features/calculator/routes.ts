import { calculatorApi } from '@coaching/core/calculator/contract';
import type { Deps } from '../../deps';
import type { Api } from '../../http/api';
import { listResults, listWeighIns, removeResult, saveResult } from './service';

export function calculatorRoutes(api: Api, deps: Deps): void {
  api.on(calculatorApi.save, ({ viewer, body }) => saveResult(deps, viewer.id, body));
  api.on(calculatorApi.results, ({ viewer, query }) => listResults(deps, viewer.id, query));
  api.on(calculatorApi.remove, ({ viewer, params }) => removeResult(deps, viewer.id, params.id));
  api.on(calculatorApi.weighIns, async ({ viewer, query }) => ({
    items: await listWeighIns(deps, viewer.id, query.days),
  }));
}
