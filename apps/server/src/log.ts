import { DrizzleQueryError } from 'drizzle-orm';
import { pino, destination, type Logger } from 'pino';
import type { Settings } from './settings';

/** A failed query's own message holds its values, so only the database's reason is kept. */
export function rootCause(error: unknown): Error & { code?: string } {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error ? cause : new Error((cause as Error | undefined)?.message ?? String(cause));
}

export function describeError(error: unknown): object {
  const { name, message, code, stack } = rootCause(error);
  return { name, message, code, stack };
}

export function createLog(settings: Settings): Logger {
  return pino({ level: settings.LOG_LEVEL, serializers: { err: describeError } }, destination(2));
}
