import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@eqt/core/time';
import { eq } from 'drizzle-orm';
import { importTasks } from '../../db/schema/imports';
import type { Services } from '../../services';
import { letOthersIn } from '../../pacing';
import { UploadRefused } from '../files/problems';
import { readInWorker } from '../files/readInWorker';
import { takeIn } from '../report/batch';
import type { UploadEntry } from '../report/entry';
import { stop } from '../tasks/setback';
import type { Source } from '../tasks/source';
import { advance, complete, type Task } from '../tasks/task';
import { deleteFile, listFiles, uploadPath } from './folder';

const READERS = 2;
const BATCH_ENTRIES = 50;
const BATCH_MS = SECOND_MS;

/** How long the process that has a file may take to come back. */
const RESTART_MS = 2 * MINUTE_MS;

const INTERRUPTED = {
  code: 'upload_interrupted',
  message:
    'The server could not finish reading this file. Send it again: nothing will count twice.',
};

export interface UploadPlace {
  name: string;
  /** How many of the reader's steps are stored. */
  from: number;
  /** When a process without the file first found that nobody was reading it. */
  unreadSince?: number;
}

type UploadTask = Task<UploadPlace>;

/** The athletes whose uploads this process is reading. One each, so that nobody holds up the rest. */
const reading = new Set<string>();

async function storeEntries(
  services: Services,
  task: UploadTask,
  signal: AbortSignal,
): Promise<void> {
  const path = uploadPath(services.settings, task.subject);
  const { name } = task.place;
  let { from } = task.place;
  const batch: UploadEntry[] = [];
  const storeBatch = (): Promise<UploadTask | undefined> =>
    advance(services, task, { place: { name, from } }, (tx, turn) =>
      takeIn(tx, turn, task.importId, batch.splice(0)),
    );

  let storedAt = performance.now();
  const upload = { path, name };
  for await (const step of readInWorker(upload, { from, signal })) {
    batch.push(...step);
    from++;
    if (batch.length < BATCH_ENTRIES && performance.now() - storedAt < BATCH_MS)
      continue;
    signal.throwIfAborted();
    if (!(await storeBatch())) return;
    await letOthersIn();
    storedAt = performance.now();
  }
  await storeBatch();
}

export const uploadSource: Source<UploadPlace> = {
  kinds: ['upload'],
  // An upload holds its lock while it waits for a reader, which tells other processes that it is in hand.
  slots: Infinity,
  lockOf: ({ id }) => `task ${id}`,
  ownFault: INTERRUPTED,

  async canStart(services, task) {
    const { settings, clock } = services;
    const { unreadSince, ...place } = task.place;
    const moveTo = (place: UploadPlace): Promise<unknown> =>
      services.db
        .update(importTasks)
        .set({ place })
        .where(eq(importTasks.id, task.id));
    const isHere = existsSync(uploadPath(settings, task.subject));
    if (isHere) await moveTo(place);
    else if (!unreadSince) await moveTo({ ...place, unreadSince: clock.now() });
    else if (clock.now() > unreadSince + RESTART_MS)
      await stop(services, uploadSource, task, { error: INTERRUPTED });
    return isHere;
  },

  async step(services, task, signal) {
    while (reading.size >= READERS || reading.has(task.userId))
      await sleep(50, undefined, { signal });
    reading.add(task.userId);
    await storeEntries(services, task, signal).finally(() =>
      reading.delete(task.userId),
    );
    await advance(services, task, {}, (tx, turn) => complete(tx, turn, task));
    await deleteFile(services.settings, task.subject);
    return undefined;
  },

  setbackOf: error =>
    error instanceof UploadRefused
      ? { error: { code: 'unreadable_upload', message: error.message } }
      : undefined,

  cleanUp: ({ settings }, { subject }) => deleteFile(settings, subject),
};

/** Deletes the files that no import needs: half an upload, or one that was cancelled while it waited. */
export async function deleteUnwantedFiles({
  db,
  settings,
}: Services): Promise<void> {
  const quiet = (await listFiles(settings)).filter(file => file.abandoned);
  if (quiet.length === 0) return;
  const tasks = await db
    .select({ subject: importTasks.subject })
    .from(importTasks)
    .where(eq(importTasks.kind, 'upload'));
  const wanted = new Set(tasks.map(({ subject }) => subject));
  for (const { id } of quiet) {
    if (!wanted.has(id)) await deleteFile(settings, id);
  }
}
