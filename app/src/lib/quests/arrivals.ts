import type { Enrollment } from '@eqt/core/api/quests';
import { milestonesPassed } from '@eqt/core/quests/milestones';
import { courseFor } from '~/util/questWords';
import { getNote, setNote } from '../data/notes';
import { selectRecords } from '../data/records';
import type { Sql } from '../db/database';

/** A quest's move past one milestone or more. */
export interface Arrival {
  enrollment: Enrollment;
  before: number;
  after: number;
}

/**
 * The note of how far along a try the athlete has looked. A trigger in tables.ts begins it where this
 * phone first finds the try, so a new phone replays nothing, and a new start date begins afresh.
 */
const noteOf = ({ id, startedAt }: Enrollment): string =>
  `seen ${id} ${startedAt}`;

export async function markSeen(
  sql: Sql,
  accountId: string,
  arrivals: Arrival[],
): Promise<void> {
  for (const { enrollment, after } of arrivals) {
    const seen = await getNote<number>(sql, accountId, noteOf(enrollment));
    await setNote(
      sql,
      accountId,
      noteOf(enrollment),
      Math.max(seen ?? 0, after),
    );
  }
}

export async function unseenArrivals(
  sql: Sql,
  accountId: string,
  active: Enrollment[],
): Promise<Arrival[]> {
  const notes = await selectRecords(
    sql,
    accountId,
    'note',
    `AND id GLOB 'seen *'`,
  );
  const seen = new Map(notes.map(({ id, value }) => [id, Number(value)]));
  return active.flatMap(enrollment => {
    const after = enrollment.progress;
    const before = seen.get(noteOf(enrollment)) ?? after;
    return after > before &&
      milestonesPassed(courseFor(enrollment), before, after).length
      ? { enrollment, before, after }
      : [];
  });
}
