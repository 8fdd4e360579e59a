import { store } from '~/store';
import { deviceNow } from '../clock';
import { commit } from '../data/commit';
import { syncNow } from '../sync/scheduler';
import { reportRecorded } from './attemptWrites';

const EVERY_MS = 10_000;

let lastAt = 0;

/** For the location task: a phone may stay locked for longer than the server waits for a window's result. */
export async function reportWindows(): Promise<void> {
  if (
    Math.abs(deviceNow() - lastAt) < EVERY_MS ||
    !store.getState().session.profile
  )
    return;
  lastAt = deviceNow();
  // The recording keeps the proof, so a report that fails is made again at the next fixes.
  const report = await commit(reportRecorded).catch(() => null);
  if (report?.queued) void syncNow();
}
