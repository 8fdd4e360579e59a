import type { Changes } from '@eqt/core/api/sync';
import { and, between, eq, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { prepared } from '../db/prepared';
import { activities } from '../db/schema/activities';
import { attempts } from '../db/schema/attempts';
import { badges } from '../db/schema/badges';
import { enrollments } from '../db/schema/enrollments';
import { quests } from '../db/schema/quests';
import { together } from '../db/together';
import type { Db } from '../db/types';

const PAGE_ROWS = 500;
/** Of tracks and routes as stored. A page always takes its first row, however large. */
const PAGE_BYTES = 1_000_000;

const SYNCED = { activities, quests, enrollments, attempts, badges };
type List = keyof typeof SYNCED;
type Row<Name extends List> = (typeof SYNCED)[Name]['$inferSelect'];
const LISTS = Object.keys(SYNCED) as List[];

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
    .from(sql`(${sql.join(LISTS.map(changedIn), sql` union all `)}) as changes`)
    .orderBy(sql`revision`)
    .prepare('next_changes'),
);

const ROWS = new Map(
  LISTS.map(list => {
    const table = SYNCED[list];
    const [userId, first, last] = ['userId', 'first', 'last'].map(
      sql.placeholder,
    );
    const query = prepared(db =>
      db
        .select()
        .from(table)
        .where(
          and(
            eq(table.userId, userId!),
            between(table.revision, first!, last!),
          ),
        )
        .orderBy(table.revision)
        .prepare(`changed_${list}`),
    );
    return [list, query];
  }),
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

  const lists = new Set(taken.map(({ list }) => list));
  const read = async <Name extends List>(list: Name): Promise<Row<Name>[]> =>
    lists.has(list)
      ? ROWS.get(list)!(db).execute({ userId, first: after + 1, last })
      : [];
  const [activities, quests, enrollments, attempts, badges] = await together(
    () => read('activities'),
    () => read('quests'),
    () => read('enrollments'),
    () => read('attempts'),
    () => read('badges'),
  );
  return {
    activities,
    quests: quests.map(row => row.quest),
    enrollments,
    attempts,
    badges,
    last,
    more: taken.length < changes.length,
  };
}
