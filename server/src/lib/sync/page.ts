import type { Changes } from '@eqt/core/api/sync';
import { and, between, eq, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { prepared } from '../db/prepared';
import { activities } from '../db/schema/activities';
import { attempts } from '../db/schema/attempts';
import { badges } from '../db/schema/badges';
import { enrollments } from '../db/schema/enrollments';
import { quests } from '../db/schema/quests';
import type { Db } from '../db/types';

const PAGE_ROWS = 500;
/** Of tracks and routes as stored. A page always takes its first row, however large. */
const PAGE_BYTES = 1_000_000;

const SYNCED = { activities, quests, enrollments, attempts, badges };
type List = keyof typeof SYNCED;

const BULKY: Partial<Record<List, PgColumn[]>> = {
  activities: [activities.polyline, activities.detail],
  quests: [quests.quest],
};

export type Page = Pick<Changes, List | 'more'> & { last: number };

function changedIn(list: List): SQL {
  const table = SYNCED[list];
  const sizes = (BULKY[list] ?? []).map(
    column => sql` + coalesce(pg_column_size(${column}), 0)`,
  );
  return sql`(
    select ${sql.raw(`'${list}'`)} as list, revision, 0${sql.join(sizes)} as bytes from ${table}
    where user_id = ${sql.placeholder('userId')} and revision > ${sql.placeholder('after')}
    order by revision limit ${sql.raw(String(PAGE_ROWS + 1))})`;
}

const nextChanges = prepared(db =>
  db
    .select({
      list: sql<List>`list`,
      revision: sql`revision`.mapWith(Number),
      bytes: sql<number>`bytes`,
    })
    .from(
      sql`(${sql.join((Object.keys(SYNCED) as List[]).map(changedIn), sql` union all `)}) as changes`,
    )
    .orderBy(sql`revision`)
    .prepare('next_changes'),
);

/** The athlete's rows with a revision past `after`, oldest change first. `db` must be one snapshot. */
export async function readPage(
  db: Db,
  userId: string,
  after: number,
): Promise<Page> {
  const changes = await nextChanges(db).execute({ userId, after });
  let bytes = 0;
  const taken = changes
    .slice(0, PAGE_ROWS)
    .filter((change, index) => (bytes += change.bytes) <= PAGE_BYTES || !index);
  const last = taken.at(-1)?.revision ?? after;

  async function read<Name extends List>(
    list: Name,
  ): Promise<(typeof SYNCED)[Name]['$inferSelect'][]> {
    if (!taken.some(change => change.list === list)) return [];
    const table: (typeof SYNCED)[List] = SYNCED[list];
    return db
      .select()
      .from(table)
      .where(
        and(eq(table.userId, userId), between(table.revision, after + 1, last)),
      )
      .orderBy(table.revision);
  }

  return {
    activities: await read('activities'),
    quests: (await read('quests')).map(row => row.quest),
    enrollments: await read('enrollments'),
    attempts: await read('attempts'),
    badges: await read('badges'),
    last,
    more: taken.length < changes.length,
  };
}
