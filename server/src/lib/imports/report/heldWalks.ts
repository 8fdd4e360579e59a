import { reviseByImport } from '@eqt/core/activities/revise';
import type { Activity } from '@eqt/core/api/activities';
import type { Effects } from '@eqt/core/changes/context';
import { Refusal } from '@eqt/core/refusal';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { removeActivities } from '../../changes/imports';
import { findImported } from '../../changes/activityRows';
import { importedWalks as walks } from '../../db/schema/imports';
import type { Db } from '../../db/types';
import type { Turn } from '../../turns';
import type { Admitted } from './admit';
import { readImportSettings } from './settings';

// Walks are read whatever the athlete's switch says. While it is off they are held apart, so that
// turning it on needs no second import, and turning it off loses nothing.

type Progress = Effects['progress'];

export const walksAmong = (userId: string, externalIds: string[]): SQL =>
  and(
    eq(walks.userId, userId),
    sql`${walks.externalId} = any(${sql.param(externalIds)}::text[])`,
  )!;

export async function markWalks(
  tx: Db,
  { userId }: Turn,
  rows: Activity[],
  { held }: { held: boolean },
): Promise<void> {
  const byId = new Map(rows.map(row => [row.externalId!, held ? row : null]));
  if (byId.size === 0) return;
  await tx
    .insert(walks)
    .values(
      [...byId].map(([externalId, held]) => ({ userId, externalId, held })),
    )
    .onConflictDoUpdate({
      target: [walks.userId, walks.externalId],
      set: { held: sql`excluded.held` },
    });
}

/** Held walks are no activities, so the storage limit doesn't see them. They get as much room again. */
async function checkRoom(tx: Db, { userId, storageMb }: Turn): Promise<void> {
  const [held] = await tx
    .select({ bytes: sql`sum(pg_column_size(${walks.held}))`.mapWith(Number) })
    .from(walks)
    .where(eq(walks.userId, userId));
  if (held!.bytes <= storageMb * 1e6) return;
  throw new Refusal(
    413,
    'storage_full',
    `This account has reached its ${storageMb} MB of walks that are not counted. Ask whoever runs the server for more.`,
  );
}

/** Moves walks that count now out from among the activities, edits and all. */
export async function holdApart(
  tx: Db,
  turn: Turn,
  rows: Activity[],
): Promise<Progress> {
  await markWalks(tx, turn, rows, { held: true });
  const ids = rows.map(({ id }) => id);
  return (await removeActivities(tx, turn, ids)).progress;
}

/** Gives the entries as they are to be stored and reported, and the quests that lost a walk. */
export async function sortOutWalks(
  tx: Db,
  turn: Turn,
  entries: Admitted[],
): Promise<{ entries: Admitted[]; progress: Progress }> {
  const { userId } = turn;
  const idsOf = (walk: boolean): string[] =>
    entries.flatMap(entry =>
      'activity' in entry && Boolean(entry.walk) === walk
        ? entry.activity.externalId!
        : [],
    );
  // Its source may have made a run of what was a walk.
  await tx.delete(walks).where(walksAmong(userId, idsOf(false)));
  const ids = idsOf(true);
  if (ids.length === 0) return { entries, progress: [] };

  const { includeWalks } = await readImportSettings(tx, userId);
  const stored = includeWalks ? [] : await findImported(tx, userId, ids);
  const counting = stored.filter(row => !row.deletedAt);
  const progress = await holdApart(tx, turn, counting);
  const marks = await tx.select().from(walks).where(walksAmong(userId, ids));
  const heldById = new Map(marks.map(row => [row.externalId, row.held]));

  const latest: Activity[] = [];
  const sorted = entries.map((entry): Admitted => {
    if (!('activity' in entry) || !entry.walk) return entry;
    const { key, file, activity: fresh } = entry;
    const held = heldById.get(fresh.externalId!);
    const activity = held
      ? { ...reviseByImport(held, fresh, turn.now), id: fresh.id }
      : fresh;
    latest.push(activity);
    if (includeWalks) return { ...entry, activity };
    const { title, startedAt } = activity;
    const reason = 'A walk or hike.';
    return {
      key,
      file,
      outcome: 'unsupported',
      title,
      startedAt,
      reason,
      walk: true,
    };
  });
  await markWalks(tx, turn, latest, { held: !includeWalks });
  if (!includeWalks) await checkRoom(tx, turn);
  return { entries: sorted, progress };
}
