import type { ImportRequest } from '@eqt/core/api/imports';
import { DAY_MS, MINUTE_MS, toInstant } from '@eqt/core/time';
import { inArray } from 'drizzle-orm';
import { importTasks } from '../../db/schema/imports';
import type { Db } from '../../db/types';
import { takeTurn, type Turn } from '../../turns';
import type { Services } from '../../services';
import { beginImport } from '../report/lifecycle';
import { readImportSettings, saveImportSettings } from '../report/settings';
import {
  addTask,
  dropTasks,
  STOPPED,
  wakeTasks,
  type Task,
} from '../tasks/task';
import { setWalksSwitch } from '../walks/switch';
import { requireStravaKeys } from './client';
import { findLink, workingLink } from './link';
import { firstPageOf } from './paging';

export const STRAVA_KINDS: Task['kind'][] = [
  'import',
  'lookBack',
  'catchUp',
  'activity',
  'access',
];

const LOOK_BACK_MS = 14 * DAY_MS;
const BETWEEN_LOOKS_MS = MINUTE_MS;

export async function startImport(
  services: Services,
  userId: string,
  { from, to, includeWalks }: ImportRequest,
): Promise<string> {
  requireStravaKeys(services.settings);
  const id = await takeTurn(services, userId, async (tx, turn) => {
    await workingLink(tx, userId);
    // The athlete has seen that it stopped, and has chosen this one.
    await dropTasks(tx, turn, STOPPED);
    const importId = await beginImport(tx, turn, { kind: 'strava' });
    const place = firstPageOf({
      from: Date.parse(from),
      to: Math.min(Date.parse(to), turn.now + 2 * DAY_MS),
    });
    await addTask(tx, turn, {
      kind: 'import',
      subject: importId,
      importId,
      place,
    });
    await saveImportSettings(tx, userId, { lastImportAt: toInstant(turn.now) });
    await setWalksSwitch(tx, turn, includeWalks);
    return importId;
  });
  wakeTasks(services);
  return id;
}

/**
 * Lists what started since 14 days before the last look, so that neither a late upload nor a long
 * absence loses anything. A `lookBack` keeps its distance from the last; a `catchUp` follows a new connection.
 */
export async function addLook(
  db: Db,
  turn: Pick<Turn, 'userId' | 'now'>,
  kind: 'lookBack' | 'catchUp',
): Promise<void> {
  const { userId, now } = turn;
  const { lastImportAt, lookedAt } = await readImportSettings(db, userId);
  if (!lastImportAt) return;
  const since = Math.min(now, Date.parse(lookedAt ?? lastImportAt));
  const notBefore =
    kind === 'lookBack' && lookedAt ? since + BETWEEN_LOOKS_MS : now;
  await addTask(db, turn, {
    kind,
    place: firstPageOf({ from: since - LOOK_BACK_MS, to: now + DAY_MS }),
    dueAt: toInstant(Math.max(now, notBefore)),
  });
}

export async function startLookBack(
  services: Services,
  userId: string,
): Promise<void> {
  const { db, clock } = services;
  const link = await findLink(db, userId);
  if (!link || link.reconnect) return;
  await addLook(db, { userId, now: clock.now() }, 'lookBack');
  wakeTasks(services);
}

/** For when the link that they began under is gone. */
export const dropStravaTasks = (tx: Db, turn: Turn): Promise<void> =>
  dropTasks(tx, turn, inArray(importTasks.kind, STRAVA_KINDS));
