import type { Activity } from '../api/activities';
import type { Badge, Enrollment } from '../api/quests';
import { stampAfter, type Stamps } from '../edits';
import { Refusal } from '../refusal';
import type { Store } from './store';

/** Whose rows change, and when. */
export interface Setting {
  store: Store;
  userId: string;
  now: number;
  /** A server refuses what lies in the future. A phone stores it, since its own clock may be the fault. */
  checksDates: boolean;
}

/** What a change brought about, for notifications and reports. */
export interface Effects {
  /** Activities stored for the first time. */
  added: Activity[];
  /** Activities that became duplicates, or ceased to be. */
  resettled: Activity[];
  progress: { before: Enrollment; after: Enrollment }[];
  /** Newly awarded. */
  badges: Badge[];
}

export type Context = Setting & {
  effects: Effects;
  /** When the change was made, which for a phone that was offline is before `now`. */
  madeAt: number;
};

/** A change that doesn't say when it was made follows every edit of its row. */
export const timeOf = (
  { now }: Context,
  { at }: { at?: string },
  row?: { editedAt: Stamps },
): string => at ?? stampAfter(row?.editedAt ?? {}, now);

export function found<Row>(row: Row | null | undefined, noun: string): Row {
  if (!row) throw new Refusal(404, 'not_found', `There is no such ${noun}.`);
  return row;
}

export const idTaken = (noun: string): Refusal =>
  new Refusal(409, 'id_taken', `That id belongs to another ${noun}.`);
