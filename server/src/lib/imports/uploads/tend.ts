import { SECOND_MS } from '@eqt/core/time';
import { uploads } from '../../db/schema/uploads';
import type { Services } from '../../services';
import { deleteFile, listFiles } from './folder';
import { claimIfLapsed, unheldFor } from './hold';
import { endUpload, INTERRUPTED, startUpload } from './work';

const MAX_ATTEMPTS = 3;

/** How long the process that has a file may take to come back. */
const RESTART_SEC = 120;

/** Resumes what a stopped process left on this disk, and deletes the files that no import needs. */
async function tendFiles(services: Services): Promise<void> {
  const { db, settings } = services;
  const files = await listFiles(settings);
  if (files.length === 0) return;
  const rows = await db.select({ id: uploads.id }).from(uploads);
  const wanted = new Set(rows.map(({ id }) => id));
  for (const { id, abandoned } of files) {
    if (!wanted.has(id)) {
      if (abandoned) await deleteFile(settings, id);
      continue;
    }
    const upload = await claimIfLapsed(db, id);
    if (!upload) continue;
    if (upload.attempts <= MAX_ATTEMPTS) startUpload(services, upload);
    else await endUpload(services, upload, INTERRUPTED);
  }
}

export async function registerFileJobs(services: Services): Promise<void> {
  services.jobs.sweep('uploads', 5 * SECOND_MS, async () => {
    await tendFiles(services);
    for (const lost of await unheldFor(services.db, RESTART_SEC))
      await endUpload(services, lost, INTERRUPTED);
  });
}
