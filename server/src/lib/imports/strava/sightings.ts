import type { Span } from '@eqt/core/duplicates/spans';
import { seesPrivate } from '@eqt/core/strava/scope';
import { DAY_MS, toInstant } from '@eqt/core/time';
import { and, eq, gte, isNull, lt, min, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { prepared } from '../../db/prepared';
import { activities } from '../../db/schema/activities';
import { importedWalks as walks } from '../../db/schema/imports';
import { stravaSightings as sightings } from '../../db/schema/strava';
import type { Db } from '../../db/types';
import { walksAmong } from '../report/heldWalks';
import type { Task } from '../tasks/task';
import type { StoredLink } from './link';
import type { Listed } from './rows';

const CHECKED_AT_ONCE_MS = 365 * DAY_MS;
const SUSPECTS_AT_ONCE = 20;

export const HELD_FROM_API = sql`${walks.held} ->> 'origin' = 'api'`;

export const apiImportsOf = (userId: string): SQL =>
  and(
    eq(activities.userId, userId),
    eq(activities.origin, 'api'),
    isNull(activities.deletedAt),
  )!;

const sightingFor = (userId: string, externalId: string | PgColumn): SQL =>
  and(eq(sightings.userId, userId), eq(sightings.externalId, externalId))!;

/** This link would still be shown the activity, if Strava had it. */
const shownTo = (link: StoredLink): SQL =>
  and(
    eq(sightings.athleteId, link.athleteId),
    seesPrivate(link.scope) ? undefined : eq(sightings.seesPrivate, false),
  )!;

function isVisible(
  db: Db,
  link: StoredLink,
  externalId: PgColumn,
  condition?: SQL,
): SQL {
  // A subquery for each row is an index look-up, whatever the planner believes about the tables' sizes.
  const sighted = db
    .select({ holds: and(shownTo(link), condition)! })
    .from(sightings)
    .where(sightingFor(link.userId, externalId));
  return sql`${sighted}`;
}

/** The first part of `range`, short enough to check without holding up other athletes. */
export async function firstStretch(
  db: Db,
  userId: string,
  { from, to }: Span,
): Promise<Span> {
  const [next] = await db
    .select({ at: min(activities.startedAt) })
    .from(activities)
    .where(
      and(
        eq(activities.userId, userId),
        gte(activities.startedAt, toInstant(from)),
      ),
    );
  return {
    from,
    to: next?.at ? Math.min(to, Date.parse(next.at) + CHECKED_AT_ONCE_MS) : to,
  };
}

/** Strava's ids of the imports in `range` that the task's listing did not show. */
export async function unlisted(
  db: Db,
  link: StoredLink,
  taskId: number,
  range: Span,
): Promise<string[]> {
  const [from, to] = [toInstant(range.from), toInstant(range.to)];
  const isUnseen = (externalId: PgColumn): SQL =>
    isVisible(db, link, externalId, lt(sightings.taskId, taskId));
  const heldStart = sql`${walks.held} ->> 'startedAt'`;
  const rows = await db
    .select({ externalId: activities.externalId })
    .from(activities)
    .where(
      and(
        apiImportsOf(link.userId),
        gte(activities.startedAt, from),
        lt(activities.startedAt, to),
        isUnseen(activities.externalId),
      ),
    )
    .unionAll(
      db
        .select({ externalId: walks.externalId })
        .from(walks)
        .where(
          and(
            eq(walks.userId, link.userId),
            HELD_FROM_API,
            gte(heldStart, from),
            lt(heldStart, to),
            isUnseen(walks.externalId),
          ),
        ),
    )
    .limit(SUSPECTS_AT_ONCE);
  return rows.map(row => row.externalId!);
}

/**
 * Strava has told this link that these are gone, or no longer runs or rides. Forgets those among
 * the held walks, and gives our ids of the activities to remove.
 */
export async function withdrawn(
  tx: Db,
  link: StoredLink,
  externalIds: string[],
): Promise<string[]> {
  if (externalIds.length === 0) return [];
  await tx
    .delete(walks)
    .where(
      and(
        walksAmong(link.userId, externalIds),
        HELD_FROM_API,
        isVisible(tx, link, walks.externalId),
      ),
    );
  const rows = await tx
    .select({ id: activities.id })
    .from(activities)
    .where(
      and(
        apiImportsOf(link.userId),
        sql`${activities.externalId} = any(${sql.param(externalIds)}::text[])`,
        isVisible(tx, link, activities.externalId),
      ),
    );
  return rows.map(row => row.id);
}

const { placeholder } = sql;

const upsertSightings = prepared(db =>
  db
    .insert(sightings)
    .select(
      sql`
      select ${placeholder('userId')}::uuid, id, ${placeholder('athleteId')}::bigint,
        ${placeholder('seesPrivate')}::boolean, ${placeholder('taskId')}::bigint, manual
      from unnest(${placeholder('ids')}::text[], ${placeholder('manual')}::boolean[]) as listed(id, manual)`,
    )
    .onConflictDoUpdate({
      target: [sightings.userId, sightings.externalId],
      set: {
        seesPrivate: sql`${sightings.seesPrivate} or excluded.sees_private`,
        trackless: sql`${sightings.trackless} or excluded.trackless`,
        taskId: sql`greatest(${sightings.taskId}, excluded.task_id)`,
      },
    })
    .prepare('record_sightings'),
);

export async function recordSightings(
  tx: Db,
  { userId, athleteId, scope }: StoredLink,
  taskId: number,
  listed: Listed[],
): Promise<void> {
  const manualById = new Map(
    listed.flatMap(({ id, manual }) => (id ? [[id, manual]] : [])),
  );
  await upsertSightings(tx).execute({
    userId,
    athleteId,
    taskId,
    seesPrivate: seesPrivate(scope),
    ids: [...manualById.keys()],
    manual: [...manualById.values()],
  });
}

export const sightingOf = async (
  db: Db,
  userId: string,
  externalId: string,
): Promise<typeof sightings.$inferSelect | undefined> =>
  (await db.select().from(sightings).where(sightingFor(userId, externalId)))[0];

/** Keeps the task from asking about this activity again. */
export async function markChecked(
  db: Db,
  task: Task,
  externalId: string,
): Promise<void> {
  await db
    .update(sightings)
    .set({ taskId: sql`greatest(${sightings.taskId}, ${task.id})` })
    .where(sightingFor(task.userId, externalId));
}

/** Remembers that Strava gave no streams. False if it may only be hiding them from this link. */
export async function markTrackless(
  db: Db,
  link: StoredLink,
  externalId: string,
): Promise<boolean> {
  const marked = await db
    .update(sightings)
    .set({ trackless: true })
    .where(and(sightingFor(link.userId, externalId), shownTo(link)))
    .returning({ externalId: sightings.externalId });
  return marked.length > 0;
}
