import { REPORT_REASONS, REPORT_STATUSES, TARGET_TYPES } from '@coaching/core/moderation/contract';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../../db/columns';
import { ownedByUser } from '../account/tables';
import { uploads } from '../uploads/tables';

export const reports = pgTable(
  'reports',
  {
    id: randomId(),
    reporterId: ownedByUser(),
    targetType: text({ enum: TARGET_TYPES }).notNull(),
    targetId: uuid().notNull(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    note: text(),
    status: text({ enum: REPORT_STATUSES }).notNull(),
    createdAt: instant().notNull(),
    /** The copy below outlasts the message, but not its author's account. */
    reportedId: ownedByUser(),
    text: text().notNull(),
    imageId: uuid().references(() => uploads.id),
    roomName: text(),
  },
  (table) => [
    uniqueIndex().on(table.reporterId, table.targetType, table.targetId),
    index().on(table.status, table.createdAt, table.id),
    index().on(table.targetId),
    index().on(table.reportedId),
    index().on(table.imageId),
  ],
);
