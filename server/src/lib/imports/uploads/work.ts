import { setTimeout as sleep } from 'node:timers/promises';
import type { Import } from '@eqt/core/api/imports';
import { SECOND_MS } from '@eqt/core/time';
import { eq } from 'drizzle-orm';
import { type UploadRow, uploads } from '../../db/schema/uploads';
import { UploadRefused } from '../files/problems';
import { finishImport, isUnfinished } from '../report/lifecycle';
import type { Services } from '../../services';
import { deleteFile } from './folder';
import { releaseHold, renewHold } from './hold';
import { importUpload } from './read';

export const INTERRUPTED = {
  code: 'upload_interrupted',
  message:
    'The server could not finish reading this file. Send it again: nothing will count twice.',
};

/** The file goes first, so that an import that has ended has left nothing behind. */
export async function endUpload(
  services: Services,
  { id, importId }: UploadRow,
  error?: Import['error'],
): Promise<void> {
  await deleteFile(services.settings, id);
  await finishImport(services, importId, error);
  await services.db.delete(uploads).where(eq(uploads.id, id));
}

/** Tells other processes that the upload is in hand. Returns once it is cancelled or its account is gone. */
async function holdWhileWanted(
  services: Services,
  { id, importId }: UploadRow,
  signal: AbortSignal,
): Promise<void> {
  while (await isUnfinished(services, importId)) {
    await renewHold(services.db, id);
    await sleep(SECOND_MS, undefined, { signal });
  }
}

async function work(
  services: Services,
  upload: UploadRow,
  stopping: AbortSignal,
): Promise<void> {
  const over = new AbortController();
  const signal = AbortSignal.any([stopping, over.signal]);
  const tasks = [
    importUpload(services, upload, signal),
    holdWhileWanted(services, upload, signal),
  ];
  const failure = await Promise.race(tasks).then(
    () => null,
    (error: unknown) => error,
  );
  over.abort();
  await Promise.allSettled(tasks);

  if (!failure) return endUpload(services, upload);
  if (failure instanceof UploadRefused) {
    const { message } = failure;
    return endUpload(services, upload, { code: 'unreadable_upload', message });
  }
  if (stopping.aborted) return releaseHold(services.db, upload.id);
  await endUpload(services, upload, INTERRUPTED);
  throw failure;
}

/** Only this process has the file, so the work doesn't go through the shared queue. */
export const startUpload = (services: Services, upload: UploadRow): void =>
  services.jobs.run('read-upload', stopping =>
    work(services, upload, stopping),
  );
