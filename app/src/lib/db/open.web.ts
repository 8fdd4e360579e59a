import { openDatabaseAsync } from 'expo-sqlite';
import { t } from 'i18next';
import type { Sql } from './database';

/** Long enough for a tab that is reloading to let go. */
const HANDOVER_MS = 3000;

const RELOADS_KEY = 'databaseReloads';
const MAX_RELOADS = 3;
const RELOAD_MS = 1000;

let held: Promise<void> | undefined;

/** The browser's SQLite can be open in one tab only, so a tab holds this lock for as long as it lives. */
const takeLock = (name: string): Promise<void> =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request(
        name,
        { signal: AbortSignal.timeout(HANDOVER_MS) },
        () => new Promise(() => resolve()),
      )
      .catch(() => {
        held = undefined;
        reject(
          new Error(
            t(
              'The app is open in another tab. Close that one, then try again.',
            ),
          ),
        );
      });
  });

/** The last page's worker can hold the files for a moment, and expo-sqlite can't try twice in one page. */
async function reloadOrThrow(error: unknown): Promise<never> {
  const reloads = Number(sessionStorage.getItem(RELOADS_KEY));
  sessionStorage.setItem(
    RELOADS_KEY,
    String(reloads < MAX_RELOADS ? reloads + 1 : 0),
  );
  if (reloads >= MAX_RELOADS) throw error;
  return new Promise(() => setTimeout(() => location.reload(), RELOAD_MS));
}

export async function openConnection(name: string): Promise<Sql> {
  if (!isSecureContext)
    throw new Error(
      t('In a browser, the app needs an https address or localhost.'),
    );
  await (held ??= takeLock(name));
  const connection = await openDatabaseAsync(name).catch(reloadOrThrow);
  sessionStorage.removeItem(RELOADS_KEY);
  return connection;
}
