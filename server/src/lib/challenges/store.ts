import { isDeepStrictEqual } from 'node:util';
import type { Attempt } from '@eqt/core/api/challenges';
import {
  challengeBadge,
  judgeAttempt,
  nextVerdictAt,
} from '@eqt/core/challenges/judge';
import { toInstant } from '@eqt/core/time';
import { eq, getTableColumns } from 'drizzle-orm';
import { attempts } from '../db/schema/attempts';
import type { Db } from '../db/types';
import { rowWriter } from '../db/upsert';
import type { Turn } from '../db/withAthlete';
import { notify } from '../notifications/notify';
import { awardBadges } from '../quests/badges';

const {
  revision: _revision,
  dueAt: _dueAt,
  ...whole
} = getTableColumns(attempts);
const writeAttempts = rowWriter(attempts);

export const findAttempt = async (
  db: Db,
  id: string,
): Promise<Attempt | undefined> =>
  (await db.select(whole).from(attempts).where(eq(attempts.id, id)))[0];

/** Stores the attempt if it has changed, with its badge if it has finished. */
export async function storeAttempt(
  tx: Db,
  { userId, now }: Turn,
  after: Attempt,
  before?: Attempt,
): Promise<Attempt> {
  if (isDeepStrictEqual(after, before)) return after;
  const due = nextVerdictAt(after);
  await writeAttempts(tx, [
    { ...after, dueAt: due === null ? null : toInstant(due) },
  ]);
  const badge = challengeBadge(after);
  if (badge) {
    await notify(tx, {
      athleteId: userId,
      now,
      badges: await awardBadges(tx, [badge]),
    });
  }
  return after;
}

/** All of the athlete's attempts, brought up to the server's clock. */
export async function judgeAttempts(tx: Db, turn: Turn): Promise<Attempt[]> {
  const stored = await tx
    .select(whole)
    .from(attempts)
    .where(eq(attempts.userId, turn.userId));
  const judged: Attempt[] = [];
  for (const before of stored) {
    judged.push(
      await storeAttempt(tx, turn, judgeAttempt(before, turn.now), before),
    );
  }
  return judged;
}
