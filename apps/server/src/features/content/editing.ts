import { contentInput, type ContentFields, type ContentInput } from '@coaching/core/content/item';
import { checked } from '@coaching/core/http/check';
import { fold } from '@coaching/core/text/fold';
import { sortKey } from '@coaching/core/text/sort-key';
import { randomUUID } from 'node:crypto';
import type { Deps } from '../../deps';
import type { Viewer } from '../account/sessions';
import { contentItems as items } from './tables';

const ROWS_PER_INSERT = 500;

function columnsOf(fields: ContentFields) {
  return { ...fields, foldedTitle: fold(fields.title), sortKey: sortKey(fields.title) };
}

/** Makes the items and gives their ids in order. One whose `id` is already stored stays as it is. */
export async function addContent(
  deps: Deps,
  _author: Viewer,
  inputs: (ContentInput & { id?: string })[],
): Promise<string[]> {
  const rows = inputs.map(({ id = randomUUID(), ...input }) => {
    const fields = checked(contentInput, input);
    return { ...columnsOf(fields), id, listedAt: deps.now(), everPublished: fields.status === 'published' };
  });
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    await deps.db
      .insert(items)
      .values(rows.slice(from, from + ROWS_PER_INSERT))
      .onConflictDoNothing();
  }
  return rows.map((row) => row.id);
}
