import { IMPORT_STATES, type MemberImport } from '@coaching/core/imports/contract';
import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../../db/columns';
import type { MemberRow } from '../membership/imported';

/** A member list between its preview and the end of its import, where any process can find it. */
export const memberImports = pgTable('member_imports', {
  id: randomId(),
  state: text({ enum: IMPORT_STATES }).notNull(),
  /** Emptied once imported, since these are people's addresses. */
  members: jsonb().$type<MemberRow[]>().notNull(),
  total: integer().notNull(),
  done: integer().notNull().default(0),
  counts: jsonb().$type<MemberImport['counts']>(),
  touchedAt: instant().notNull(),
});
