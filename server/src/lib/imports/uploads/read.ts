import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@eqt/core/time';
import type { UploadRow } from '../../db/schema/uploads';
import { readInWorker } from '../files/readInWorker';
import { takeInBatch } from '../report/batch';
import type { ImportEntry } from '../report/entry';
import type { Services } from '../../services';
import { uploadPath } from './folder';

const READERS = 2;
const BATCH_ENTRIES = 50;
const BATCH_MS = SECOND_MS;

/** The athletes whose uploads this process is reading. One each, so that nobody holds up the rest. */
const reading = new Set<string>();

async function storeEntries(
  services: Services,
  { id, importId, name, includeWalks }: UploadRow,
  signal: AbortSignal,
): Promise<void> {
  const path = uploadPath(services.settings, id);
  const batch: ImportEntry[] = [];
  let storedAt = performance.now();
  for await (const step of readInWorker(
    { path, name, includeWalks },
    { signal },
  )) {
    batch.push(...step);
    if (batch.length < BATCH_ENTRIES && performance.now() - storedAt < BATCH_MS)
      continue;
    signal.throwIfAborted();
    if (!(await takeInBatch(services, importId, batch.splice(0)))) return;
    // The embedded database never yields by itself, and requests must get their turn.
    await sleep(0);
    storedAt = performance.now();
  }
  await takeInBatch(services, importId, batch);
}

/** Waits for a free reader, then stores the upload's activities in batches. It may safely start over. */
export async function importUpload(
  services: Services,
  upload: UploadRow,
  signal: AbortSignal,
): Promise<void> {
  while (reading.size >= READERS || reading.has(upload.userId))
    await sleep(50, undefined, { signal });
  reading.add(upload.userId);
  try {
    await storeEntries(services, upload, signal);
  } finally {
    reading.delete(upload.userId);
  }
}
