import type { Quest } from '@eqt/core/api/quests';
import { nextVerdictAt } from '@eqt/core/challenges/judge';
import type { Store } from '@eqt/core/changes/store';
import { toInstant } from '@eqt/core/time';
import { and, eq, getTableColumns, ne, sql } from 'drizzle-orm';
import { notYours } from '../db/ownership';
import { prepared } from '../db/prepared';
import { attempts } from '../db/schema/attempts';
import { badges } from '../db/schema/badges';
import { enrollments } from '../db/schema/enrollments';
import { quests } from '../db/schema/quests';
import type { Db } from '../db/types';
import { rowWriter } from '../db/upsert';
import {
  findActivities,
  findDeletedImports,
  findDuplicatesOf,
  findImported,
  loadOutlines,
  writeActivities,
} from './activityRows';

const { revision: _a, ...enrollment } = getTableColumns(enrollments);
const { revision: _b, dueAt: _c, ...attempt } = getTableColumns(attempts);

const unfinished = prepared(db =>
  db
    .select(enrollment)
    .from(enrollments)
    .where(
      and(
        eq(enrollments.userId, sql.placeholder('userId')),
        ne(enrollments.state, 'completed'),
      ),
    )
    .prepare('unfinished_enrollments'),
);

const attemptsOf = prepared(db =>
  db
    .select(attempt)
    .from(attempts)
    .where(eq(attempts.userId, sql.placeholder('userId')))
    .prepare('attempts_of_athlete'),
);

const writeQuests = rowWriter(quests);
const writeEnrollments = rowWriter(enrollments);
const writeAttempts = rowWriter(attempts);
const writeBadges = rowWriter(badges);

export async function ownQuests(db: Db, userId: string): Promise<Quest[]> {
  const rows = await db
    .select()
    .from(quests)
    .where(eq(quests.userId, userId))
    .orderBy(quests.revision);
  return rows.map(row => row.quest);
}

/** An athlete's rows in PostgreSQL. `tx` must hold their lock. */
export const postgresStore = (tx: Db, userId: string): Store => ({
  async activities(ids) {
    const rows = await findActivities(tx, ids);
    if (rows.some(row => row.userId !== userId)) throw notYours();
    return rows;
  },
  imported: externalIds => findImported(tx, userId, externalIds),
  duplicatesOf: id => findDuplicatesOf(tx, id),
  outlines: span => loadOutlines(tx, userId, span),
  deletedImports: span => findDeletedImports(tx, userId, span),
  async quest(id) {
    const [row] = await tx
      .select()
      .from(quests)
      .where(and(eq(quests.id, id), eq(quests.userId, userId)));
    return row?.quest ?? null;
  },
  enrollments: which =>
    which === 'unfinished'
      ? unfinished(tx).execute({ userId })
      : tx
          .select(enrollment)
          .from(enrollments)
          .where(eq(enrollments.userId, userId)),
  attempts: () => attemptsOf(tx).execute({ userId }),

  putActivities: rows => writeActivities(tx, rows),
  putQuests: rows =>
    writeQuests(
      tx,
      rows.map(quest => ({ id: quest.id, userId, quest })),
    ),
  putEnrollments: rows => writeEnrollments(tx, rows),
  putAttempts: rows =>
    writeAttempts(
      tx,
      rows.map(row => {
        const due = nextVerdictAt(row);
        return { ...row, dueAt: due === null ? null : toInstant(due) };
      }),
    ),
  putBadges: rows => writeBadges(tx, rows),
});
