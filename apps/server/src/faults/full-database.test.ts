import { calculatorApi } from '@coaching/core/calculator/contract';
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { describeError } from '../log';
import { sharedServer } from '../testing/shared-server';

const server = await sharedServer({ env: { LOG_LEVEL: 'silent' } });

test('a database that is out of room refuses clearly, logs no health data, and takes the same write later', async () => {
  const { db, log } = server.deps;
  const logged = vi.spyOn(log, 'error');
  const user = await server.signUp();
  const body = { sex: 'female', age: 30, heightCm: 170, weightKg: 123.4, activity: 1.2, goal: 'keep' };
  await db.execute(
    sql`create function no_room() returns trigger language plpgsql as $$ begin raise disk_full; end $$`,
  );
  await db.execute(sql`create trigger no_room before insert on calc_results execute function no_room()`);
  expect(await user.attempt(calculatorApi.save, { body })).toMatchObject({
    status: 507,
    body: { message: expect.stringContaining('miesto') },
  });
  const line = JSON.stringify(describeError(logged.mock.calls[0][0].err));
  expect(line).toContain('53100');
  expect(line).not.toContain('123.4');

  await db.execute(sql`drop function no_room cascade`);
  await user.call(calculatorApi.save, { body });
  expect((await user.call(calculatorApi.results)).items).toHaveLength(1);
});
