import { applyChange } from '@eqt/core/changes/apply';
import type { Change } from '@eqt/core/changes/change';
import type { Effects } from '@eqt/core/changes/context';
import { stampAfter, type Stamps } from '@eqt/core/edits';
import { Refusal } from '@eqt/core/refusal';
import { RULES_VERSION } from '@eqt/core/rulesVersion';
import { serverNow } from '../clock';
import type { Sql } from '../db/database';
import { applyAccountChange } from './accountChanges';
import { writeQueued } from './events';
import type { SyncedKind } from '../db/kinds';
import { getNote, setNote } from './notes';
import { restoreOriginals } from './originals';
import { subjectOf, type Queued } from './queued';
import { noteRecount } from './recount';
import { sqliteStore } from './sqliteStore';
import { loadRow } from './storage';
import { dropParked, listUnconfirmed, queueChange } from './writes';

/** The row whose earlier edits a change must follow. */
const EDITED_KIND: Partial<Record<Queued['type'], SyncedKind>> = {
  saveActivity: 'activity',
  editActivity: 'activity',
  deleteActivity: 'activity',
  reopenQuest: 'enrollment',
  editEnrollment: 'enrollment',
  editQuest: 'quest',
  editProfile: 'profile',
  editNotificationPrefs: 'profile',
};

function applyHere(
  sql: Sql,
  accountId: string,
  change: Change,
  now: number,
): Promise<Effects> {
  const store = sqliteStore(sql, accountId);
  const setting = { store, userId: accountId, now, checksDates: false };
  return applyChange(setting, change);
}

function applyQueued(
  sql: Sql,
  accountId: string,
  change: Queued & { at: string },
): Promise<unknown> {
  switch (change.type) {
    case 'editProfile':
    case 'editNotificationPrefs':
    case 'saveFriendship':
    case 'endFriendship':
      return applyAccountChange(sql, accountId, change);
    default: {
      const now = Math.min(serverNow(), Date.parse(change.at));
      return applyHere(sql, accountId, change, now);
    }
  }
}

async function stampsBefore(
  sql: Sql,
  accountId: string,
  change: Queued,
): Promise<Stamps> {
  const kind = EDITED_KIND[change.type];
  const id = kind === 'profile' ? kind : subjectOf(change);
  const row = kind && (await loadRow(sql, accountId, kind, id));
  return (row && 'editedAt' in row && row.editedAt) || {};
}

/** Inside a transaction: applies what the athlete did, and queues it. `label` names it if the server refuses it. */
export async function perform(
  sql: Sql,
  accountId: string,
  change: Queued,
  label: string,
): Promise<void> {
  const stamps = await stampsBefore(sql, accountId, change);
  const made = { ...change, at: stampAfter(stamps, serverNow()) };
  await applyQueued(sql, accountId, made);
  await queueChange(sql, accountId, made, label);
  writeQueued.emit();
}

/** Puts the unconfirmed changes on top of the server's latest word. */
export async function reapplyQueue(sql: Sql, accountId: string): Promise<void> {
  await restoreOriginals(sql, accountId);
  for (const change of await listUnconfirmed(sql, accountId)) {
    await applyQueued(sql, accountId, change).catch((error: unknown) => {
      // The server will refuse it too, and say why.
      if (!(error instanceof Refusal)) throw error;
    });
  }
}

/** Undoes what the server refused about one row. */
export async function discardParked(
  sql: Sql,
  accountId: string,
  subject: string,
): Promise<void> {
  if (await dropParked(sql, accountId, subject))
    await reapplyQueue(sql, accountId);
}

/** After an update of the app, its rules apply to the stored history without waiting for the server. */
export async function catchUpWithRules(
  sql: Sql,
  accountId: string,
): Promise<void> {
  if ((await getNote(sql, accountId, 'rulesVersion')) === RULES_VERSION) return;
  const { resettled } = await applyHere(
    sql,
    accountId,
    { type: 'recount' },
    serverNow(),
  );
  await noteRecount(sql, accountId, resettled);
  await setNote(sql, accountId, 'rulesVersion', RULES_VERSION);
}
