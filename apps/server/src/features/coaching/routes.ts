import { coachingApi } from '@coaching/core/coaching/contract';
import type { Deps } from '../../deps';
import type { Api } from '../../http/api';
import { askCoach, listOpenQuestions, listQuestions, settleQuestion } from './service';

export function coachingRoutes(api: Api, deps: Deps): void {
  api.on(coachingApi.feed, ({ query }) => listQuestions(deps, query));
  api.on(coachingApi.mine, ({ viewer, query }) => listQuestions(deps, query, viewer.id));
  api.on(coachingApi.queue, ({ query }) => listOpenQuestions(deps, query));
  api.on(coachingApi.ask, ({ viewer, body }) => askCoach(deps, viewer.id, body));
  api.on(coachingApi.answer, ({ params, body }) => settleQuestion(deps, params.id, 'answered', body.answer));
  api.on(coachingApi.reject, ({ params, body }) => settleQuestion(deps, params.id, 'rejected', body.answer));
}
