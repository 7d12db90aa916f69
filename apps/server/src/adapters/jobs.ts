import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { rowsOf, type Database, type Db } from '../db/database';
import { publish, topic, type Events, type Topic } from './events';

export interface Queue<Payload> extends Topic<Payload> {
  batchSize: number;
  /** A job whose process died is taken again after this long. */
  expireInSeconds: number;
  retryLimit: number;
}

export interface Jobs {
  /** Stored with the transaction that it is given. */
  enqueue<Payload extends object>(db: Db, queue: Queue<Payload>, payload: Payload): Promise<void>;
  /** A handler that throws is tried again, each time after a longer wait. */
  work<Payload extends object>(queue: Queue<Payload>, handler: (payload: Payload) => Promise<void>): void;
  /** Runs in every process, at start and then at each interval, so the task must be safe to run twice at once. */
  repeat(milliseconds: number, task: () => Promise<unknown>): void;
  /** A one-off command passes `false`: it can enqueue, and leaves the work to a server. */
  start(working: boolean): Promise<void>;
  stop(): Promise<void>;
}

const jobAdded = topic<string>('job-added');

/** Jobs that have not been done yet, in the form that `enqueue` takes, for a backup. */
export function waitingJobs(
  db: Db,
): Promise<(Omit<Queue<never>, 'batchSize'> & { data: Record<string, unknown> })[]> {
  return rowsOf(
    db,
    sql`select name, data, retry_limit as "retryLimit", extract(epoch from expire_in)::int as "expireInSeconds"
        from pgboss.job where state < 'completed' order by created_on`,
  );
}

function within(db: Db): PgBoss.Db {
  return {
    executeSql: (text, params) =>
      db._.session.prepareQuery({ sql: text, params }, undefined, undefined, false).execute() as Promise<{
        rows: [];
      }>,
  };
}

export function createJobs(database: Database, events: Events, log: Logger): Jobs {
  const boss = new PgBoss({ db: database, schedule: false, maintenanceIntervalSeconds: 30 });
  const report = (err: unknown): void => log.error({ err }, 'background work failed');
  boss.on('error', report);

  const queues: { queue: Queue<never>; handler: (payload: never) => Promise<void> }[] = [];
  const tasks: { milliseconds: number; task: () => Promise<unknown> }[] = [];
  const timers: NodeJS.Timeout[] = [];
  const running = new Set<Promise<unknown>>();

  async function startWorker({ queue, handler }: (typeof queues)[number]): Promise<void> {
    const { name, batchSize } = queue;
    const worker: string = await boss.work<never>(name, { batchSize }, async (batch) => {
      // A finished job is deleted rather than archived, since its payload may name a person.
      const attempts = batch.map(({ id, data }) =>
        handler(data).then(
          () => boss.deleteJob(name, id),
          (error: unknown) => (report(error), boss.fail(name, id)),
        ),
      );
      await Promise.all(attempts);
      boss.notifyWorker(worker);
    });
    events.subscribe(jobAdded, (added) => added === name && boss.notifyWorker(worker));
  }

  function run(task: () => Promise<unknown>): void {
    const attempt = task()
      .catch(report)
      .finally(() => running.delete(attempt));
    running.add(attempt);
  }

  return {
    async enqueue(db, { name, expireInSeconds, retryLimit }, payload) {
      const retries = { retryLimit, retryDelay: 1, retryBackoff: true };
      await boss.send(name, payload, { db: within(db), expireInSeconds, ...retries });
      await publish(db, jobAdded, name);
    },
    work: (queue, handler) => void queues.push({ queue: queue as Queue<never>, handler }),
    repeat: (milliseconds, task) => void tasks.push({ milliseconds, task }),
    async start(working) {
      await boss.start();
      for (const { queue } of queues) await boss.createQueue(queue.name);
      if (!working) return;
      await Promise.all(queues.map(startWorker));
      for (const { milliseconds, task } of tasks) {
        run(task);
        timers.push(setInterval(run, milliseconds, task));
      }
    },
    async stop() {
      timers.forEach(clearInterval);
      await Promise.all([...running, boss.stop({ timeout: 5000 })]);
    },
  };
}
