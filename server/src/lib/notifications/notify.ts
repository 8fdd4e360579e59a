import type { ActivitySummary } from '@eqt/core/api/activities';
import type { Badge } from '@eqt/core/api/quests';
import { HOUR_MS } from '@eqt/core/time';
import type { Db } from '../db/types';
import { tellAthlete, tellFriends, type Telling } from './audience';
import { type Move, reachMilestone } from './milestones';
import { retract } from './outbox';

const FRESH_MS = 48 * HOUR_MS;

const badgeKey = (id: string): string => `badge:${id}`;

/** What one write changed for one athlete. */
export type Happenings = {
  athleteId: string;
  now: number;
  /** Stored for the first time, with their duplicates settled. */
  activities?: ActivitySummary[];
  progress?: Move[];
  /** Newly awarded. */
  badges?: Badge[];
  /** A batch of an import, which sends one summary at its end instead. */
  bulk?: boolean;
};

async function notifyFriends(
  tx: Db,
  { athleteId, now, activities = [], badges = [] }: Happenings,
): Promise<void> {
  const isFresh = (instant: string): boolean =>
    now - Date.parse(instant) <= FRESH_MS;
  const earned = badges.filter(badge => isFresh(badge.earnedAt));
  const done = activities.filter(
    ({ source, duplicateOf, endedAt }) =>
      (source === 'gps' || source === 'manual') &&
      !duplicateOf &&
      isFresh(endedAt),
  );
  if (!earned.length && !done.length) return;

  // The run that finishes a quest is one piece of news, and the badge is its headline.
  const tellingsBy = (name: string): Telling[] =>
    earned.length
      ? earned.map(({ id, title }) => ({
          key: badgeKey(id),
          news: { type: 'friendBadge', name, title },
        }))
      : done.map(({ id, title, sport, distanceM }) => ({
          key: `activity:${id}`,
          activityId: id,
          news: { type: 'friendActivity', name, title, sport, distanceM },
        }));
  await tellFriends(tx, athleteId, tellingsBy, now);
}

/** Call it inside the write's transaction, so that the news commits with it or not at all. */
export async function notify(tx: Db, happenings: Happenings): Promise<void> {
  const { athleteId, now, progress = [], badges = [], bulk } = happenings;
  const reopened = progress.filter(
    ({ before, after }) => before.completedAt && !after.completedAt,
  );
  await retract(
    tx,
    athleteId,
    reopened.map(({ after }) => badgeKey(after.id)),
  );
  const own: Telling[] = badges.map(({ id, title }) => ({
    key: badgeKey(id),
    news: { type: 'badge', badgeId: id, title },
  }));
  for (const move of progress) {
    const milestone = await reachMilestone(tx, move);
    if (milestone) own.push(milestone);
  }
  if (!bulk) await tellAthlete(tx, athleteId, own, now);
  await notifyFriends(tx, happenings);
}

export async function notifyImportEnded(
  tx: Db,
  athleteId: string,
  { id, imported, stopped }: { id: string; imported: number; stopped: boolean },
  now: number,
): Promise<void> {
  const entry = stopped
    ? {
        key: `import:${id}:${now}`,
        news: { type: 'importStopped' as const, imported },
      }
    : {
        key: `import:${id}`,
        news: { type: 'importFinished' as const, imported },
      };
  if (stopped || imported) await tellAthlete(tx, athleteId, [entry], now);
}
