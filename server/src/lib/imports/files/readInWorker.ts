import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import { bundled } from '../../paths';
import { FILE_LIMITS } from './limits';
import { UploadRefused } from './problems';
import type { ReaderMessage, ReaderTask, Step, Upload } from './upload';

/** Lets the reader go on while a batch is being stored. */
const STEPS_AHEAD = 100;
const MAX_OVERSIZED = 10;

async function* stepsFromWorker(
  task: ReaderTask,
  heapMb: number,
  signal?: AbortSignal,
): AsyncGenerator<Step> {
  const worker = new Worker(await bundled('worker'), {
    workerData: task,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: heapMb },
  });
  try {
    for (let sent = 0; sent < STEPS_AHEAD; sent++) worker.postMessage(null);
    for await (const [data] of on(worker, 'message', { signal })) {
      const message: ReaderMessage = data;
      if ('done' in message) return;
      if ('refused' in message) throw new UploadRefused(message.refused);
      yield message.step;
      worker.postMessage(null);
    }
  } finally {
    // It may run out of memory just as it is stopped, and an unheard error would end the server.
    await worker.on('error', () => {}).terminate();
  }
}

const ranOutOfMemory = (error: unknown): boolean =>
  error instanceof Error &&
  'code' in error &&
  error.code === 'ERR_WORKER_OUT_OF_MEMORY';

/** `readUpload` off the main thread, with a capped heap. A track that fills it is reported, and the rest is read. */
export async function* readInWorker(
  upload: Upload,
  {
    heapMb = FILE_LIMITS.heapMb,
    from = 0,
    signal,
  }: { heapMb?: number; from?: number; signal?: AbortSignal } = {},
): AsyncGenerator<Step> {
  const task: ReaderTask = { upload, progress: { from, oversized: null } };
  const { progress } = task;
  for (let attempt = 0; attempt <= MAX_OVERSIZED; attempt++) {
    try {
      for await (const step of stepsFromWorker(task, heapMb, signal)) {
        progress.from++;
        yield step;
      }
      return;
    } catch (error) {
      if (!ranOutOfMemory(error)) throw error;
      if (progress.oversized === progress.from) break;
      progress.oversized = progress.from;
    }
  }
  throw new UploadRefused(
    `This upload needs more than ${heapMb} MB of memory to read.`,
  );
}
