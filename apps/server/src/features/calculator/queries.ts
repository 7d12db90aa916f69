import { and, desc, eq } from 'drizzle-orm';
import { paged } from '../../db/paged';
import { prepared, type Params } from '../../db/prepared';
import { calcResults, type ResultRow } from './tables';

const { userId, id, day, createdAt, weightKg, tdee, targetKcal } = calcResults;
const IN_TIME = [day, createdAt, id];

/** Gives the stored row, which for a repeated id is the first one, unchanged. */
export const insertResult = prepared((db, row: Params<ResultRow>) =>
  db
    .insert(calcResults)
    .values(row)
    .onConflictDoUpdate({ target: [userId, id], set: { id } })
    .returning(),
);

export const deleteResult = prepared((db, given: Params<{ userId: string; id: string }>) =>
  db.delete(calcResults).where(and(eq(userId, given.userId), eq(id, given.id))),
);

export const pageOfResults = paged({
  order: 'desc',
  by: IN_TIME,
  select: (db, given: Params<{ userId: string }>, after) =>
    db
      .select()
      .from(calcResults)
      .where(and(eq(userId, given.userId), after))
      .$dynamic(),
  key: (row) => [row.day, row.createdAt, row.id],
});

export const selectWeighIns = prepared((db, given: Params<{ userId: string; days: number }>) =>
  db
    .selectDistinctOn([day], { id, createdAt, weightKg, tdee, targetKcal })
    .from(calcResults)
    .where(eq(userId, given.userId))
    .orderBy(...IN_TIME.map(desc))
    .limit(given.days),
);
