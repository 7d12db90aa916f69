import { importsApi } from '@coaching/core/imports/contract';
import { MEMBER_SHEET_LIMITS, PLAN_SHEET_LIMITS } from '@coaching/core/imports/limits';
import { HOUR } from '@coaching/core/time/calendar';
import type { Deps } from '../../deps';
import type { Api } from '../../http/api';
import {
  clearOldImports,
  confirmedLists,
  confirmMembers,
  describeImport,
  previewMembers,
  runImport,
} from './members';
import { exportPlan, importPlan, planTemplate, previewPlan } from './plans';
import { receiveSheet } from './receive-sheet';

export function importRoutes(api: Api, deps: Deps): void {
  api.on(importsApi.previewPlan, async ({ request, query }) => {
    const { name, bytes } = await receiveSheet(deps, request, PLAN_SHEET_LIMITS);
    return previewPlan(deps, { name: query.name ?? name, bytes });
  });
  api.on(importsApi.savePlan, ({ viewer, params, body }) => importPlan(deps, viewer, params.id, body));
  api.on(importsApi.planTemplate, planTemplate);
  api.on(importsApi.exportPlan, ({ viewer, params }) => exportPlan(deps, viewer, params.id));
  api.on(importsApi.previewMembers, async ({ request, query }) =>
    previewMembers(deps, await receiveSheet(deps, request, MEMBER_SHEET_LIMITS), query),
  );
  api.on(importsApi.confirmMembers, ({ params }) => confirmMembers(deps, params.id));
  api.on(importsApi.memberImport, ({ params }) => describeImport(deps, params.id));

  deps.jobs.work(confirmedLists, ({ id }) => runImport(deps, id));
  deps.jobs.repeat(HOUR, () => clearOldImports(deps));
}
