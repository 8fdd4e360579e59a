import type { Sql } from '../db/database';
import type { LocationAccess } from '../location/access';
import { startTally, type Tally } from './log';
import { startTimeline, type Timeline } from './timeline';

/** What has been announced, so that nothing is twice. */
export interface Cued {
  /** By enrolment, the amount of the furthest stop. */
  stops: Record<string, number>;
  /** The distance and time at the last spoken interval. */
  interval: { metres: number; ms: number };
  weakSignalAt: number | null;
  cutOffAt: number | null;
}

/**
 * What the task remembers from one delivery to the next. Android may boot a new runtime for each,
 * so it is stored with every one. Times are the recording's own.
 */
export interface Memory {
  timeline: Timeline;
  /** The last delivery, or Start or Resume if that is later. */
  deliveredAt: number;
  /** Set while the task runs on after its process ended, until the athlete opens the app. */
  revival: { since: number; lastFixAt: number } | null;
  /** Since when fixes have arrived with no usable one among them. */
  unusableSince: number | null;
  cued: Cued;
  tally: Tally;
  /** As last logged. */
  access: LocationAccess | null;
}

export const startMemory = (
  startedAt: number,
  lastFixAt: number | null = null,
): Memory => ({
  timeline: startTimeline(startedAt, lastFixAt),
  deliveredAt: lastFixAt ?? startedAt,
  revival: null,
  unusableSince: null,
  cued: {
    stops: {},
    interval: { metres: 0, ms: 0 },
    weakSignalAt: null,
    cutOffAt: null,
  },
  tally: startTally(startedAt),
  access: null,
});

/** An earlier version of the app may have stored only a part, or nothing. */
export async function loadMemory(
  sql: Sql,
  key: number,
): Promise<Partial<Memory>> {
  const row = await sql.getFirstAsync<{ memory: string | null }>(
    'SELECT memory FROM recordings WHERE key = ?',
    key,
  );
  return JSON.parse(row?.memory ?? '{}');
}

export async function storeMemory(
  sql: Sql,
  key: number,
  memory: Memory,
): Promise<void> {
  await sql.runAsync(
    'UPDATE recordings SET memory = ? WHERE key = ?',
    JSON.stringify(memory),
    key,
  );
}
