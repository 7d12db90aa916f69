import type { ContentItem } from '@coaching/core/content/item';
import { assertAdmitted } from '@coaching/core/http/audience';
import { found } from '@coaching/core/http/refusal';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { prepared, type Params } from '../../db/prepared';
import type { Deps } from '../../deps';
import type { Sendable } from '../../http/api';
import type { Viewer } from '../account/sessions';
import { isEditor } from './access';
import { SUMMARY, summaryOf } from './summaries';
import { contentItems as items, favourites } from './tables';

export const NOT_FOUND = 'Tento obsah už nie je dostupný.';

const selectItem = prepared((db, { id, userId }: Params<{ id: string; userId: string }>) =>
  db
    .select({ ...getTableColumns(items), favouredBy: favourites.userId })
    .from(items)
    .leftJoin(favourites, and(eq(favourites.contentId, items.id), eq(favourites.userId, userId)))
    .where(eq(items.id, id)),
);

const selectSummaries = prepared((db, { ids }: Params<{ ids: string[] }>) =>
  db
    .select(SUMMARY)
    .from(items)
    .where(sql`${items.id} = any(${ids}::uuid[])`),
);

export async function describeContent(
  deps: Deps,
  viewer: Viewer,
  id: string,
): Promise<Sendable<ContentItem>> {
  const editor = isEditor(deps, viewer);
  const [stored] = await selectItem(deps.db, { id, userId: viewer.id });
  const row = found(stored?.status === 'draft' && !editor ? undefined : stored, NOT_FOUND);
  if (row.membersOnly) assertAdmitted(viewer, 'member', deps.now());

  const ids = [...row.easierIds, ...row.harderIds];
  const related = ids.length > 0 ? await selectSummaries(deps.db, { ids }) : [];
  const shown = related.filter((other) => editor || other.status === 'published');
  const alternatives = (wanted: string[]) =>
    wanted
      .flatMap((one) => shown.filter((other) => other.id === one))
      .map((other) => summaryOf(deps, viewer, other));

  return {
    ...row,
    ...summaryOf(deps, viewer, row),
    videoUrl: null,
    files: [],
    fileUrls: [],
    easier: alternatives(row.easierIds),
    harder: alternatives(row.harderIds),
    favourite: row.favouredBy !== null,
  };
}
