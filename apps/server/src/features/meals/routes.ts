import { mealsApi } from '@coaching/core/meals/contract';
import type { Deps } from '../../deps';
import type { Api } from '../../http/api';
import { describeMealPlan, listMealPlans, removeMealPlan, saveMealPlan } from './service';

export function mealsRoutes(api: Api, deps: Deps): void {
  api.on(mealsApi.list, ({ query }) => listMealPlans(deps, query));
  api.on(mealsApi.detail, ({ params }) => describeMealPlan(deps, params.id));
  api.on(mealsApi.save, ({ params, body }) => saveMealPlan(deps, params.id, body));
  api.on(mealsApi.remove, ({ params }) => removeMealPlan(deps, params.id));
}
