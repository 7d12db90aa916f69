import { EventEmitter } from 'node:events';
import { sql, type SQL } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Database, Db } from '../db/database';

const CHANNEL = 'coaching';

/** News for every server process. A payload is JSON under 8,000 bytes, so send ids. */
export interface Topic<Payload> {
  name: string;
  /** Never set: it only carries the type. */
  payload?: Payload;
}

export function topic<Payload>(name: string): Topic<Payload> {
  return { name };
}

/** This process was cut off from the database, and may have missed events. */
export const eventsMissed = topic<void>('events-missed');

export interface Events {
  subscribe<Payload>(to: Topic<Payload>, handler: (payload: Payload) => unknown): void;
}

/** Publishes from within another statement, once for each row that selects it. */
export function publication<Payload>(to: Topic<Payload>, payload: Payload): SQL {
  return sql`pg_notify(${CHANNEL}, ${JSON.stringify([to.name, payload])})`;
}

/** Inside a transaction, the event goes out only if and when that commits. */
export async function publish<Payload>(db: Db, to: Topic<Payload>, payload: Payload): Promise<void> {
  await db.execute(sql`select ${publication(to, payload)}`);
}

/** Many events in one query. */
export async function publishEach<Payload>(db: Db, to: Topic<Payload>, payloads: Payload[]): Promise<void> {
  const messages = JSON.stringify(payloads.map((payload) => JSON.stringify([to.name, payload])));
  await db.execute(
    sql`select pg_notify(${CHANNEL}, value) from json_array_elements_text(${messages}::text::json)`,
  );
}

export async function openEvents(database: Database, log: Logger): Promise<Events> {
  const emitter = new EventEmitter();
  await database.listen(CHANNEL, {
    onMessage: (message) => emitter.emit(...(JSON.parse(message) as [string, unknown])),
    onGap: () => emitter.emit(eventsMissed.name),
  });
  return {
    subscribe(to, handler) {
      emitter.on(to.name, (payload) => {
        Promise.resolve(payload)
          .then(handler)
          .catch((err: unknown) => log.error({ err, topic: to.name }, 'event handler failed'));
      });
    },
  };
}
