import type { Stamps } from '@eqt/core/edits';
import { sql } from 'drizzle-orm';
import { bigint, customType, json } from 'drizzle-orm/pg-core';

/** A `timestamptz` that reads and writes as the API's ISO text. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: text => new Date(text).toISOString(),
});

export const NEXT_REVISION = sql`nextval('revisions')`;

/** Spread into each synced table. It renews itself on every write, which must be under `withAthlete`. */
export const revised = {
  revision: bigint({ mode: 'number' })
    .notNull()
    .default(NEXT_REVISION)
    .$onUpdate(() => NEXT_REVISION),
};

/** Spread into each table whose fields the athlete edits one by one. */
export const edited = {
  editedAt: json().$type<Stamps>().notNull().default({}),
};
