import { on } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import { UploadRefused } from './problems';
import { readUpload } from './readUpload';
import type { ReaderMessage, ReaderTask } from './upload';

// The worker thread's entry. It sends one step for each message that it gets, so it never runs far ahead.
if (!parentPort) throw new Error('The file reader runs as a worker thread.');
const send = (message: ReaderMessage): void => parentPort?.postMessage(message);
const requests = on(parentPort, 'message');
const { upload, progress }: ReaderTask = workerData;

try {
  for await (const step of readUpload(upload, progress)) {
    await requests.next();
    send({ step });
  }
  send({ done: true });
} catch (error) {
  if (!(error instanceof UploadRefused)) throw error;
  send({ refused: error.message });
}
