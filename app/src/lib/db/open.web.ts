import { openDatabaseAsync } from 'expo-sqlite';
import { t } from 'i18next';
import type { Sql } from './database';

/** Long enough for a tab that is reloading to let go. */
const HANDOVER_MS = 3000;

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

export async function openConnection(name: string): Promise<Sql> {
  if (!isSecureContext)
    throw new Error(
      t('In a browser, the app needs an https address or localhost.'),
    );
  await (held ??= takeLock(name));
  return openDatabaseAsync(name);
}
