import { mkdir, readdir, rm, stat, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { Refusal } from '@eqt/core/refusal';
import { MINUTE_MS } from '@eqt/core/time';
import type { Settings } from '../../settings';

/** The embedded database shares the disk, and must never find it full. */
const KEEP_FREE_BYTES = 500e6;

/** Longer than a connection may stay silent, so the file is no longer being written. */
const ABANDONED_MS = 5 * MINUTE_MS;

const folderOf = (settings: Settings): string =>
  join(settings.DATA_DIR, 'uploads');

export const uploadPath = (settings: Settings, id: string): string =>
  join(folderOf(settings), id);

export async function openFolder(settings: Settings): Promise<void> {
  await mkdir(folderOf(settings), { recursive: true, mode: 0o700 });
}

export const deleteFile = (settings: Settings, id: string): Promise<void> =>
  rm(uploadPath(settings, id), { force: true });

export const noRoom = (): Refusal =>
  new Refusal(
    413,
    'no_room',
    'The server has no room for this file. Send the archive without its media folder, or try again later.',
  );

export async function checkRoom(
  settings: Settings,
  bytes: number,
): Promise<void> {
  const { bavail, bsize } = await statfs(folderOf(settings));
  if (bavail * bsize < bytes + KEEP_FREE_BYTES) throw noRoom();
}

export async function listFiles(
  settings: Settings,
): Promise<{ id: string; abandoned: boolean }[]> {
  const ids = await readdir(folderOf(settings)).catch(() => []);
  return Promise.all(
    ids.map(async id => {
      const file = await stat(uploadPath(settings, id)).catch(() => null);
      return {
        id,
        abandoned: !!file && Date.now() - file.mtimeMs > ABANDONED_MS,
      };
    }),
  );
}
