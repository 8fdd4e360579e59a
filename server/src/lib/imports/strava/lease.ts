import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

// A lease stands in for a lock that would have to be held across a call to Strava. It runs on the
// database's clock, which all processes share, and lapses by itself when its holder dies.

export const leaseFor = (ms: number): SQL =>
  sql`now() + make_interval(secs => ${ms / 1000})`;

export const isFree = (heldUntil: PgColumn): SQL =>
  sql`(${heldUntil} is null or ${heldUntil} < now())`;
