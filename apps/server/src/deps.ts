import type { Logger } from 'pino';
import type { Events } from './adapters/events';
import type { Hooks } from './adapters/hooks';
import type { Jobs } from './adapters/jobs';
import type { Mailer } from './adapters/mail';
import type { Db } from './db/database';
import type { Settings } from './settings';

/** Everything that a service takes from outside. */
export interface Deps {
  db: Db;
  settings: Settings;
  demo: boolean;
  log: Logger;
  events: Events;
  hooks: Hooks;
  jobs: Jobs;
  sendMail: Mailer;
  now(): Date;
  /** The address that people open, with no closing slash. */
  publicUrl(): string;
  /** A keyed hash by the installation's secret; each purpose has a key of its own. */
  sign(purpose: string, text: string): string;
}

/** Hands `work` dependencies whose database is the transaction. Using the outer ones inside hangs the embedded database. */
export function inTransaction<Result>(deps: Deps, work: (tx: Deps) => Promise<Result>): Promise<Result> {
  return deps.db.transaction((db) => work({ ...deps, db }));
}
