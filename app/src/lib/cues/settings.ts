import { getNote, setNote } from '../data/notes';
import type { Sql } from '../db/database';

const NOTE = 'cueSettings';

/** A distance is in the athlete's own unit, and a time in minutes. */
export interface Interval {
  of: 'distance' | 'time';
  amount: number;
}

/** They stay on this phone, since they suit its speaker and its earphones. */
export interface CueSettings {
  /** A buzz and a notification at each checkpoint and finish line. */
  alerts: boolean;
  speech: boolean;
  /** How often progress is spoken. */
  every: Interval | null;
}

const DEFAULTS: CueSettings = { alerts: true, speech: false, every: null };

export const getCueSettings = async (
  sql: Sql,
  accountId: string,
): Promise<CueSettings> => ({
  ...DEFAULTS,
  ...(await getNote<CueSettings>(sql, accountId, NOTE)),
});

export const changeCueSettings = async (
  sql: Sql,
  accountId: string,
  change: Partial<CueSettings>,
): Promise<void> =>
  setNote(sql, accountId, NOTE, {
    ...(await getCueSettings(sql, accountId)),
    ...change,
  });
