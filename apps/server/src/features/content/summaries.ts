import type { ContentSummary } from '@coaching/core/content/item';
import { eq, sql } from 'drizzle-orm';
import { prepared, type Params } from '../../db/prepared';
import type { Deps } from '../../deps';
import type { Viewer } from '../account/sessions';
import { optionalFileUrl } from '../uploads/service';
import { uploads } from '../uploads/tables';
import { isLocked } from './access';
import { contentItems as items } from './tables';

export const ITS_VIDEO = eq(uploads.id, items.videoId);

/** Needs a left join of `uploads` on `ITS_VIDEO`. */
export const SUMMARY = {
  id: items.id,
  category: items.category,
  title: items.title,
  membersOnly: items.membersOnly,
  status: items.status,
  listedAt: items.listedAt,
  everPublished: items.everPublished,
  muscles: items.muscles,
  equipment: items.equipment,
  level: items.level,
  posterId: uploads.posterId,
  videoState: uploads.state,
  durationSeconds: uploads.durationSeconds,
};

export const selectSummaries = prepared((db, { ids }: Params<{ ids: string[] }>) =>
  db
    .select(SUMMARY)
    .from(items)
    .leftJoin(uploads, ITS_VIDEO)
    .where(sql`${items.id} = any(${ids}::uuid[])`),
);

type CommonSummary = Omit<ContentSummary, 'locked'>;
type SummaryRow = Awaited<ReturnType<typeof selectSummaries>>[number];

/** The part that is the same for every viewer. */
export function commonSummaryOf(deps: Deps, row: SummaryRow): CommonSummary {
  return {
    id: row.id,
    category: row.category,
    title: row.title,
    membersOnly: row.membersOnly,
    status: row.status,
    publishedAt: row.everPublished ? row.listedAt.toISOString() : null,
    posterUrl: optionalFileUrl(deps, row.posterId),
    videoState: row.videoState,
    durationSeconds: row.durationSeconds,
    muscles: row.muscles,
    equipment: row.equipment,
    level: row.level,
  };
}

export function summaryFor(deps: Deps, viewer: Viewer, common: CommonSummary): ContentSummary {
  return { locked: isLocked(deps, viewer, common), ...common };
}
