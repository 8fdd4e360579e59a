import type { Changes } from '@eqt/core/api/sync';
import { type SQL, sql } from 'drizzle-orm';
import { prepared } from '../db/prepared';
import { activities } from '../db/schema/activities';
import { attempts } from '../db/schema/attempts';
import { badges } from '../db/schema/badges';
import { enrollments } from '../db/schema/enrollments';
import { quests } from '../db/schema/quests';
import type { Db } from '../db/types';
import type { Backlog, Place } from './cursor';

const PAGE_ROWS = 500;
/** As sent. A page always takes its first row, however large. */
const PAGE_BYTES = 1_000_000;
/** Small, so that a new phone shows its Home at once. */
const FIRST_PAGE_BYTES = 250_000;

const SYNCED = { activities, quests, enrollments, attempts, badges };
type List = keyof typeof SYNCED;
const LISTS = Object.keys(SYNCED) as List[];

const BYTES: Record<List, SQL> = {
  activities: sql`bytes`,
  quests: sql`octet_length(quest::text)`,
  enrollments: sql`700 + coalesce(octet_length(finish::text), 0)`,
  attempts: sql`300 + octet_length(results::text)`,
  badges: sql`300`,
};

const BEYOND_ALL: Backlog['before'] = {
  startedAt: '9999-01-01T00:00:00.000Z',
  id: '00000000-0000-0000-0000-000000000000',
};

type Entry = { list: List; id: string; revision: number; bytes: number };

const value = sql.placeholder;

const entriesOf = (list: List, rest: SQL): SQL => sql`(
  select ${sql.raw(`'${list}'`)} as list, id, revision, ${BYTES[list]} as bytes from ${SYNCED[list]}
  where user_id = ${value('userId')} and ${rest} limit ${sql.raw(String(PAGE_ROWS + 1))})`;

const byRevision = (lists: List[]): SQL =>
  sql`${sql.join(
    lists.map(list =>
      entriesOf(
        list,
        sql`revision > ${value('after')} and revision <= ${value('upTo')} order by revision`,
      ),
    ),
    sql` union all `,
  )} order by revision`;

const listing = (name: string, entries: SQL) =>
  prepared(db =>
    db
      .select({
        list: sql<List>`list`,
        id: sql<string>`id`,
        revision: sql`revision`.mapWith(Number),
        bytes: sql<number>`bytes`,
      })
      .from(sql`(${entries}) as entries`)
      .prepare(name),
  );

const changed = listing('changed_rows', byRevision(LISTS));
const allButActivities = listing(
  'backlog_rows',
  byRevision(LISTS.filter(list => list !== 'activities')),
);
const newestActivities = listing(
  'backlog_activities',
  entriesOf(
    'activities',
    sql`(started_at, id) < (${value('startedAt')}::timestamptz, ${value('id')}::uuid)
      and revision + 0 <= ${value('upTo')} order by started_at desc, id desc`,
  ),
);

async function beginning(db: Db, userId: string): Promise<Place> {
  const latest = LISTS.map(
    list =>
      sql`(select max(revision) from ${SYNCED[list]} where user_id = ${userId})`,
  );
  const { rows } = await db.execute<{ revision: string }>(
    sql`select greatest(0, ${sql.join(latest, sql`, `)}) as revision`,
  );
  return {
    revision: Number(rows[0]!.revision),
    backlog: { after: 0, before: BEYOND_ALL },
  };
}

async function entriesAt(
  db: Db,
  userId: string,
  { revision, backlog }: Place,
): Promise<Entry[]> {
  if (!backlog) {
    const upTo = Number.MAX_SAFE_INTEGER;
    return changed(db).execute({ userId, after: revision, upTo });
  }
  const values = { userId, upTo: revision, ...backlog, ...backlog.before };
  return [
    ...(await allButActivities(db).execute(values)),
    ...(await newestActivities(db).execute(values)),
  ];
}

async function rowsOf<Name extends List>(
  db: Db,
  list: Name,
  entries: Entry[],
): Promise<(typeof SYNCED)[Name]['$inferSelect'][]> {
  const ids = entries.flatMap(entry => (entry.list === list ? entry.id : []));
  if (!ids.length) return [];
  const table: (typeof SYNCED)[List] = SYNCED[list];
  const rows = await db
    .select()
    .from(table)
    .where(sql`id = any(${sql.param(ids)}::uuid[])`);
  const byId = new Map(rows.map(row => [row.id, row]));
  return ids.map(id => byId.get(id)!);
}

export type Page = Pick<Changes, List | 'more'> & { next: Place };

/** The athlete's rows from a place on, or from the beginning. `db` must be one snapshot. */
export async function readPage(
  db: Db,
  userId: string,
  from: Place | null,
): Promise<Page> {
  const place = from ?? (await beginning(db, userId));
  const entries = await entriesAt(db, userId, place);
  let room = from ? PAGE_BYTES : FIRST_PAGE_BYTES;
  const taken = entries
    .slice(0, PAGE_ROWS)
    .filter((entry, index) => (room -= entry.bytes) >= 0 || !index);
  const cut = taken.length < entries.length;
  const lists = {
    activities: await rowsOf(db, 'activities', taken),
    quests: (await rowsOf(db, 'quests', taken)).map(row => row.quest),
    enrollments: await rowsOf(db, 'enrollments', taken),
    attempts: await rowsOf(db, 'attempts', taken),
    badges: await rowsOf(db, 'badges', taken),
  };

  const { revision, backlog } = place;
  if (!backlog) {
    const next = { revision: taken.at(-1)?.revision ?? revision };
    return { ...lists, next, more: cut };
  }
  // What changed while the backlog took several pages is still to come.
  if (!cut) return { ...lists, next: { revision }, more: from !== null };
  const { startedAt, id } = lists.activities.at(-1) ?? backlog.before;
  const after =
    taken.findLast(entry => entry.list !== 'activities')?.revision ??
    backlog.after;
  const next = { revision, backlog: { after, before: { startedAt, id } } };
  return { ...lists, next, more: true };
}
