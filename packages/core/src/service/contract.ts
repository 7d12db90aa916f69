import * as v from 'valibot';
import { endpoint } from '../http/endpoint';

export const serviceApi = {
  health: endpoint({
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 when the server and its database are ready',
    audience: 'public',
    output: v.object({ ready: v.boolean() }),
  }),
  info: endpoint({
    method: 'GET',
    path: '/info',
    summary: 'The operator’s links',
    audience: 'public',
    output: v.object({
      termsUrl: v.nullable(v.string()),
      messengerUrl: v.nullable(v.string()),
      demo: v.boolean(),
    }),
  }),
};
