import { idSchema, instantSchema } from '@eqt/core/api/common';
import type { Feed, FeedEntry } from '@eqt/core/api/friends';
import { timeOfEntry } from '@eqt/core/friends/feed';
import { totalReps, totalVolumeKg } from '@eqt/core/strength/totals';
import { Refusal } from '@eqt/core/refusal';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { activities } from '../db/schema/activities';
import { athletes } from '../db/schema/athletes';
import { badges } from '../db/schema/badges';
import { friendships, involves, otherThan } from '../db/schema/friendships';
import type { Db } from '../db/types';
import { athleteColumns } from './list';

export const FEED_PAGE = 30;

/**
 * Word for word the condition of the index `activities_feed`. Strava's terms keep API imports from
 * friends, and an archive doesn't say which activities were private.
 */
const SHOWN_TO_FRIENDS = sql`deleted_at is null and duplicate_of is null and source <> 'strava'`;

const positionSchema = z.tuple([instantSchema, idSchema]);
type Position = z.infer<typeof positionSchema>;

const cursorOf = (entry: FeedEntry): string =>
  `${timeOfEntry(entry)}_${entry.id}`;

function positionOf(cursor: string): Position {
  const { data } = positionSchema.safeParse(cursor.split('_'));
  if (data) return data;
  throw new Refusal(
    400,
    'invalid_cursor',
    'The cursor must come from an earlier page of the feed.',
  );
}

/** Reads at most a page of each friend's index, so the length of their histories plays no part. */
function isOnPage(
  table: typeof activities | typeof badges,
  time: PgColumn,
  shown: SQL,
  athleteId: string,
  before: Position | undefined,
): SQL {
  const older = before
    ? sql`(${time}, ${table.id}) < (${before[0]}::timestamptz, ${before[1]}::uuid)`
    : sql`true`;
  return sql`${table.id} = any(array(
    select newest.id from ${friendships} cross join lateral (
      select ${table.id}, ${time} as at from ${table}
      where ${table.userId} = ${otherThan(athleteId)} and ${shown} and ${older}
      order by ${time} desc, ${table.id} desc limit ${FEED_PAGE + 1}
    ) newest
    where ${involves(athleteId)} and ${friendships.state} = 'accepted'
    order by newest.at desc, newest.id desc limit ${FEED_PAGE + 1}))`;
}

async function activityEntries(
  db: Db,
  athleteId: string,
  before?: Position,
): Promise<FeedEntry[]> {
  const { id, title, sport, startedAt, movingSec, distanceM, elevGainM, sets } =
    activities;
  const rows = await db
    .select({
      id,
      title,
      sport,
      startedAt,
      movingSec,
      distanceM,
      elevGainM,
      sets,
      athlete: athleteColumns,
    })
    .from(activities)
    .innerJoin(athletes, eq(athletes.id, activities.userId))
    .where(
      isOnPage(activities, startedAt, SHOWN_TO_FRIENDS, athleteId, before),
    );
  return rows.map(({ sets, ...row }) => ({
    type: 'activity',
    ...row,
    reps: totalReps(sets),
    volumeKg: totalVolumeKg(sets),
  }));
}

async function badgeEntries(
  db: Db,
  athleteId: string,
  before?: Position,
): Promise<FeedEntry[]> {
  const { id, title, sourceType, designId, earnedAt } = badges;
  const rows = await db
    .select({
      id,
      title,
      sourceType,
      designId,
      earnedAt,
      athlete: athleteColumns,
    })
    .from(badges)
    .innerJoin(athletes, eq(athletes.id, badges.userId))
    .where(
      isOnPage(badges, earnedAt, sql`deleted_at is null`, athleteId, before),
    );
  return rows.map(row => ({ type: 'badge', ...row }));
}

export async function readFeed(
  db: Db,
  athleteId: string,
  cursor?: string,
): Promise<Feed> {
  const before = cursor ? positionOf(cursor) : undefined;
  const found = [
    ...(await activityEntries(db, athleteId, before)),
    ...(await badgeEntries(db, athleteId, before)),
  ].sort((a, b) => (cursorOf(a) < cursorOf(b) ? 1 : -1));
  return {
    entries: found.slice(0, FEED_PAGE),
    cursor: found.length > FEED_PAGE ? cursorOf(found[FEED_PAGE - 1]!) : null,
  };
}
