import { Refusal } from '@coaching/core/http/refusal';
import { rootCause } from '../log';

export function describeFailure(error: unknown): string {
  const { message, code } = rootCause(error);
  return error instanceof Refusal ? message : `Príkaz zlyhal: ${message || code}`;
}
