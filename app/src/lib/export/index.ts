import { selectActivities } from '../data/activities';
import { read } from '../db';
import { syncNow } from '../sync/scheduler';
import { writeArchive } from './archive';
import { readGap } from './gap';
import { shareFile } from './share';

interface Options {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (done: number) => void;
  /** Asked when this phone may lack something of the account's. */
  acceptGap: (missing: string, activities: number) => Promise<boolean>;
}

/** Syncs, and offers what this phone then has in the share sheet. Cancelling is no error. */
export async function exportAccount(
  accountId: string,
  { signal, onProgress, acceptGap }: Options,
): Promise<void> {
  await Promise.race([
    syncNow(),
    new Promise(resolve => signal.addEventListener('abort', resolve)),
  ]);
  if (signal.aborted) return;
  const missing = await readGap(accountId);
  const activities = await read(sql =>
    selectActivities(sql, accountId, 'ORDER BY started_at'),
  );
  if (missing && !(await acceptGap(missing, activities.length))) return;

  const cancelled = new Error('Cancelled');
  await shareFile('endurance-quest-export', 'zip', write =>
    writeArchive({ accountId, activities, missing }, write, done => {
      if (signal.aborted) throw cancelled;
      onProgress(done);
    }),
  ).catch((error: unknown) => {
    if (error !== cancelled) throw error;
  });
}
