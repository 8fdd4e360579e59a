import type { Activity } from '@eqt/core/api/activities';
import type { Outline } from '@eqt/core/changes/store';
import type { Span } from '@eqt/core/duplicates/spans';
import { DAY_MS, toInstant } from '@eqt/core/time';
import {
  and,
  between,
  eq,
  getTableColumns,
  isNotNull,
  isNull,
  sql,
} from 'drizzle-orm';
import { prepared } from '../db/prepared';
import { activities, LASTS_OVER_A_DAY } from '../db/schema/activities';
import type { Db } from '../db/types';
import { rowWriter } from '../db/upsert';

const { placeholder } = sql;
const { revision: _a, bytes: _b, ...whole } = getTableColumns(activities);

const outline = {
  id: activities.id,
  sport: activities.sport,
  source: activities.source,
  title: activities.title,
  startedAt: activities.startedAt,
  endedAt: activities.endedAt,
  hiddenStart: activities.hiddenStart,
  movingSec: activities.movingSec,
  distanceM: activities.distanceM,
  elevGainM: activities.elevGainM,
  pauses: activities.pauses,
  sets: activities.sets,
  duplicateOf: activities.duplicateOf,
  twins: activities.twins,
  choice: activities.choice,
  sameAs: activities.sameAs,
  deletedAt: activities.deletedAt,
};

const ofAthlete = eq(activities.userId, placeholder('userId'));

const byIds = prepared(db =>
  db
    .select(whole)
    .from(activities)
    .where(sql`${activities.id} = any(${placeholder('ids')}::uuid[])`)
    .prepare('activities_by_id'),
);

// One look-up for each id. Given the list as a whole, a planner with no statistics reads all of the athlete's rows.
const byExternalIds = prepared(db =>
  db
    .select(whole)
    .from(activities)
    .where(
      sql`${activities.id} = any(array(
        select (select id from activities where user_id = ${placeholder('userId')} and external_id = wanted)
        from unnest(${placeholder('externalIds')}::text[]) as wanted))`,
    )
    .prepare('activities_by_external_id'),
);

const meeting = prepared(db => {
  const where = (condition: ReturnType<typeof sql>) =>
    db
      .select(outline)
      .from(activities)
      .where(and(ofAthlete, isNull(activities.deletedAt), condition));
  const [from, dayBefore, to] = ['from', 'dayBefore', 'to'].map(placeholder);
  return where(sql`started_at between ${dayBefore} and ${to}`)
    .unionAll(
      where(
        // The unindexed form of the last test keeps the planner on the index of long activities.
        sql`${LASTS_OVER_A_DAY} and ended_at >= ${from} and (started_at < ${dayBefore}) is true`,
      ),
    )
    .prepare('activities_meeting');
});

/** Whoever they belong to. */
export const findActivities = async (
  db: Db,
  ids: string[],
): Promise<Activity[]> => (ids.length ? byIds(db).execute({ ids }) : []);

export const findImported = async (
  db: Db,
  userId: string,
  externalIds: string[],
): Promise<Activity[]> =>
  externalIds.length ? byExternalIds(db).execute({ userId, externalIds }) : [];

export const findDuplicatesOf = (db: Db, id: string): Promise<Activity[]> =>
  db.select(whole).from(activities).where(eq(activities.duplicateOf, id));

export const findDeletedImports = (
  db: Db,
  userId: string,
  { from, to }: Span,
): Promise<Activity[]> =>
  db
    .select(whole)
    .from(activities)
    .where(
      and(
        eq(activities.userId, userId),
        between(activities.startedAt, toInstant(from), toInstant(to)),
        isNotNull(activities.deletedAt),
        isNotNull(activities.origin),
      ),
    );

/** The undeleted activities that meet the span, and a few that end just before it. */
export const loadOutlines = (
  db: Db,
  userId: string,
  { from, to }: Span,
): Promise<Outline[]> =>
  meeting(db).execute({
    userId,
    from: toInstant(from),
    dayBefore: toInstant(from - DAY_MS),
    to: toInstant(Math.min(to, Date.UTC(9999, 11))),
  });

export const writeActivities = rowWriter(activities);
