import type { Me } from '@coaching/core/account/contract';
import { found } from '@coaching/core/http/refusal';
import { asOf } from '@coaching/core/membership/access';
import { eq } from 'drizzle-orm';
import { prepared, type Params } from '../../db/prepared';
import type { Deps } from '../../deps';
import type { Sendable } from '../../http/api';
import { memberships } from '../membership/tables';
import { keepSessionAlive, type Viewer } from './sessions';
import { users } from './tables';

const selectProfile = prepared((db, { id }: Params<{ id: string }>) =>
  db.select().from(users).leftJoin(memberships, eq(memberships.userId, users.id)).where(eq(users.id, id)),
);

export async function describeViewer(deps: Deps, viewer: Viewer): Promise<Sendable<Me>> {
  await keepSessionAlive(deps, viewer);
  const row = found((await selectProfile(deps.db, { id: viewer.id }))[0]);
  return {
    ...row.users,
    avatarUrl: null,
    membership: asOf(row.memberships, deps.now()),
    serverTime: deps.now(),
  };
}
