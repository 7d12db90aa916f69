import { trainingApi } from '@coaching/core/training/contract';
import type { Deps } from '../../deps';
import type { Api } from '../../http/api';
import { listChanges, listFinished, listRuns, saveLog, saveRun } from './service';

export function trainingRoutes(api: Api, deps: Deps): void {
  api.on(trainingApi.saveLog, ({ viewer, params, body }) => saveLog(deps, viewer.id, params.id, body));
  api.on(trainingApi.logs, ({ viewer, query }) => listFinished(deps, viewer.id, query));
  api.on(trainingApi.changes, ({ viewer, query }) => listChanges(deps, viewer.id, query));
  api.on(trainingApi.saveRun, ({ viewer, params, body }) =>
    saveRun(deps, viewer.id, { ...body, planId: params.id }),
  );
  api.on(trainingApi.runs, ({ viewer, query }) => listRuns(deps, viewer.id, query));
}
