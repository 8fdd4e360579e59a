import { syncNow } from '../sync/scheduler';
import { writeArchive } from './archive';
import { shareFile } from './share';

/** Offline, the export holds what this phone has. */
export async function exportAccount(accountId: string): Promise<void> {
  await syncNow();
  await shareFile('endurance-quest-export', 'zip', write =>
    writeArchive(accountId, write),
  );
}
