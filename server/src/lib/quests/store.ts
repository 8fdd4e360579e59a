import type { Enrollment, Quest } from '@eqt/core/api/quests';
import { findCatalogueQuest } from '@eqt/core/catalogue/quests';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { prepared } from '../db/prepared';
import { enrollments, type Tally } from '../db/schema/enrollments';
import { quests } from '../db/schema/quests';
import type { Db } from '../db/types';
import { rowWriter } from '../db/upsert';

export type StoredEnrollment = Enrollment & { tally: Tally };

const { revision: _, ...whole } = getTableColumns(enrollments);

const open = prepared(db =>
  db
    .select(whole)
    .from(enrollments)
    .where(
      and(
        eq(enrollments.userId, sql.placeholder('userId')),
        sql`${enrollments.state} in ('active', 'failed')`,
      ),
    )
    .prepare('open_enrollments'),
);

/** Those that activities can still change. */
export const openEnrollments = (
  db: Db,
  userId: string,
): Promise<StoredEnrollment[]> => open(db).execute({ userId });

export const allEnrollments = (
  db: Db,
  userId: string,
): Promise<StoredEnrollment[]> =>
  db.select(whole).from(enrollments).where(eq(enrollments.userId, userId));

export const findEnrollment = async (
  db: Db,
  id: string,
): Promise<StoredEnrollment | undefined> =>
  (await db.select(whole).from(enrollments).where(eq(enrollments.id, id)))[0];

export const writeEnrollments = rowWriter(enrollments);

export async function ownQuests(db: Db, userId: string): Promise<Quest[]> {
  const rows = await db
    .select()
    .from(quests)
    .where(eq(quests.userId, userId))
    .orderBy(quests.revision);
  return rows.map(row => row.quest);
}

/** A catalogue quest, or one of this athlete's own. */
export async function findQuest(
  db: Db,
  userId: string,
  id: string,
): Promise<Quest | undefined> {
  const bundled = findCatalogueQuest(id);
  if (bundled) return bundled;
  const [row] = await db
    .select()
    .from(quests)
    .where(and(eq(quests.id, id), eq(quests.userId, userId)));
  return row?.quest;
}
