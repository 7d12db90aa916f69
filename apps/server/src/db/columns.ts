import { timestamp, uuid } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a time survives the trip through JavaScript and a cursor. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const randomId = () => uuid().primaryKey().defaultRandom();
