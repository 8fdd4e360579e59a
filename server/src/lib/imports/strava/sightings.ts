import { toInstant } from '@eqt/core/time';
import { and, eq, gte, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { activities } from '../../db/schema/activities';
import { stravaSightings as sightings } from '../../db/schema/strava';
import type { Db } from '../../db/types';
import { seesPrivate, type StoredLink } from './link';
import type { Listed } from './rows';
import type { Task } from './tasks';

const SUSPECTS_AT_ONCE = 20;

export const apiImportsOf = (userId: string): SQL =>
  and(
    eq(activities.userId, userId),
    eq(activities.origin, 'api'),
    isNull(activities.deletedAt),
  )!;

/** Imports that this link would still be shown, if Strava had them, and that meet `condition`. */
function visibleImports(
  db: Db,
  link: StoredLink,
  which: SQL | undefined,
  condition: SQL = sql`true`,
) {
  // A subquery for each row is an index look-up, whatever the planner believes about the tables' sizes.
  const sighted = db
    .select({
      holds: and(
        eq(sightings.athleteId, link.athleteId),
        seesPrivate(link.scope) ? undefined : eq(sightings.seesPrivate, false),
        condition,
      )!,
    })
    .from(sightings)
    .where(
      and(
        eq(sightings.userId, link.userId),
        eq(sightings.externalId, activities.externalId),
      ),
    );
  return db
    .select({ id: activities.id, externalId: activities.externalId })
    .from(activities)
    .where(and(apiImportsOf(link.userId), which, sql`${sighted}`));
}

const among = (externalIds: string[]): SQL =>
  sql`${activities.externalId} = any(${sql.param(externalIds)}::text[])`;

/** Strava's ids of the imports in the task's range that its listing did not show. */
export async function unlisted(
  db: Db,
  link: StoredLink,
  { id, range }: Task,
): Promise<string[]> {
  const rows = await visibleImports(
    db,
    link,
    and(
      gte(activities.startedAt, toInstant(range!.from)),
      lt(activities.startedAt, toInstant(range!.to)),
    ),
    lt(sightings.taskId, id),
  ).limit(SUSPECTS_AT_ONCE);
  return rows.map(row => row.externalId!);
}

/** Our ids of the imports that a 404 for `externalId` proves to be gone. */
export async function provenGone(
  db: Db,
  link: StoredLink,
  externalId: string,
): Promise<string[]> {
  return (await visibleImports(db, link, among([externalId]))).map(
    row => row.id,
  );
}

/** Our ids of the imports that Strava now gives as another sport. A walk that was let in stays. */
export async function nowOtherSports(
  db: Db,
  link: StoredLink,
  listed: Listed[],
): Promise<string[]> {
  const others = listed.filter(
    ({ id, entry }) =>
      id && 'outcome' in entry && entry.outcome === 'unsupported',
  );
  if (others.length === 0) return [];
  const walks = others.flatMap(({ id, walk }) => (walk ? id! : []));
  const rows = await visibleImports(
    db,
    link,
    among(others.map(({ id }) => id!)),
    sql`not (${sightings.walk} and ${among(walks)})`,
  );
  return rows.map(row => row.id);
}

export async function recordSightings(
  tx: Db,
  link: StoredLink,
  task: Task,
  listed: Listed[],
): Promise<void> {
  const walkById = new Map(
    listed.flatMap(({ id, walk }) => (id ? [[id, walk]] : [])),
  );
  await tx
    .insert(sightings)
    .select(
      sql`
      select ${link.userId}::uuid, key, ${link.athleteId}::bigint, ${seesPrivate(link.scope)}::boolean,
        value::boolean, ${task.id}::bigint
      from json_each_text(${JSON.stringify(Object.fromEntries(walkById))}::text::json)`,
    )
    .onConflictDoUpdate({
      target: [sightings.userId, sightings.externalId],
      set: {
        seesPrivate: sql`${sightings.seesPrivate} or excluded.sees_private`,
        walk: sql`excluded.walk`,
        taskId: sql`greatest(${sightings.taskId}, excluded.task_id)`,
      },
    });
}

/** Keeps the task from asking about this activity again. */
export async function markChecked(
  db: Db,
  task: Task,
  externalId: string,
): Promise<void> {
  await db
    .update(sightings)
    .set({ taskId: sql`greatest(${sightings.taskId}, ${task.id})` })
    .where(
      and(
        eq(sightings.userId, task.userId),
        eq(sightings.externalId, externalId),
      ),
    );
}
