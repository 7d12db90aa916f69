import { and, eq, sql } from 'drizzle-orm';
import type { Deps } from '../../deps';
import type { Viewer } from '../account/sessions';
import { contentItems as items, favourites } from './tables';

/** An item that is gone meanwhile is passed over, since the call may have waited on a phone with no signal. */
export async function setFavourite(
  { db }: Deps,
  viewer: Viewer,
  contentId: string,
  favourite: boolean,
): Promise<void> {
  if (!favourite) {
    await db
      .delete(favourites)
      .where(and(eq(favourites.userId, viewer.id), eq(favourites.contentId, contentId)));
    return;
  }
  const pair = db
    .select({ userId: sql`${viewer.id}::uuid`.as('user_id'), contentId: items.id })
    .from(items)
    .where(eq(items.id, contentId))
    .for('key share');
  await db.insert(favourites).select(pair).onConflictDoNothing();
}
