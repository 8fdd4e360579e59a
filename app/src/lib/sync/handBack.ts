import { emptySchema } from '@eqt/core/api/common';
import { toCall } from '../api/typed';
import { knownIds, serversWord } from '../data/originals';
import type { SyncContext } from './context';
import { KIND_OF_LIST, type List } from './page';

const BATCH_ROWS = 200;
/** Well within the size of a request. */
const BATCH_CHARS = 600_000;

async function handBackList(
  { accountId, database, send }: SyncContext,
  list: Exclude<List, 'badges'>,
): Promise<void> {
  const kind = KIND_OF_LIST[list];
  const ids = await database.read(sql => knownIds(sql, accountId, kind));
  while (ids.length) {
    const rows: object[] = [];
    await database.read(async sql => {
      let chars = 0;
      while (ids.length && rows.length < BATCH_ROWS && chars < BATCH_CHARS) {
        const row = await serversWord(sql, accountId, kind, ids.pop()!);
        if (!row) continue;
        const size = JSON.stringify(row).length;
        chars += size;
        // Splits that no request could carry must not cost the kilometres.
        rows.push(size > 2 * BATCH_CHARS ? { ...row, detail: null } : row);
      }
    });
    await send(toCall('handBack', { [list]: rows, more: true }), emptySchema);
  }
}

/** Each as an edit of its own time, which a later one on the server outlasts. */
async function handBackSettings({
  accountId,
  database,
  send,
}: SyncContext): Promise<void> {
  const word = <K extends 'profile' | 'notificationPrefs'>(kind: K) =>
    database.read(sql => serversWord(sql, accountId, kind, kind));
  const profile = await word('profile');
  const prefs = await word('notificationPrefs');
  for (const [name, at] of Object.entries(profile?.editedAt ?? {})) {
    const isToggle = !!prefs && name in prefs;
    const value = Reflect.get(isToggle ? prefs : profile!, name);
    const call = isToggle ? 'editNotificationPrefs' : 'editProfile';
    await send(toCall(call, { [name]: value, at }), emptySchema);
  }
}

/** The server went back to a backup: it gets every row as it last gave it, and merges them with its own. */
export async function handBack(context: SyncContext): Promise<void> {
  await handBackSettings(context);
  for (const list of [
    'activities',
    'quests',
    'enrollments',
    'attempts',
  ] as const)
    await handBackList(context, list);
  await context.send(toCall('handBack', { more: false }), emptySchema);
}
