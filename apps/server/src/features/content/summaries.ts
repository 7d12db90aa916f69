import type { ContentSummary } from '@coaching/core/content/item';
import type { Deps } from '../../deps';
import type { Sendable } from '../../http/api';
import type { Viewer } from '../account/sessions';
import { isLocked } from './access';
import { contentItems, type ContentRow } from './tables';

const { id, category, title, membersOnly, status, listedAt, everPublished, muscles, equipment, level } =
  contentItems;

export const SUMMARY = {
  id,
  category,
  title,
  membersOnly,
  status,
  listedAt,
  everPublished,
  muscles,
  equipment,
  level,
};

export function summaryOf(
  deps: Deps,
  viewer: Viewer,
  row: Pick<ContentRow, keyof typeof SUMMARY>,
): Sendable<ContentSummary> {
  return {
    ...row,
    locked: isLocked(deps, viewer, row),
    publishedAt: row.everPublished ? row.listedAt : null,
    posterUrl: null,
  };
}
