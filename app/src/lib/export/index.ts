import { syncNow } from '../sync/scheduler';
import { writeArchive } from './archive';
import { removeZip, shareZip } from './share';

const NAME = 'endurance-quest-export.zip';

/** Offline, the export holds what this phone has. */
export async function exportAccount(accountId: string): Promise<void> {
  await syncNow();
  await shareZip(NAME, write => writeArchive(accountId, write));
}

export const removeExport = (): void => removeZip(NAME);
