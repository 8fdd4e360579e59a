import type { SyncContext } from './context';
import { pullChanges } from './pull';
import { pushWrites } from './push';

/** Sends the queue, then takes the server's word. It throws if anything is left to try again. */
export async function syncRound(context: SyncContext): Promise<void> {
  const passedOver = await pushWrites(context);
  if ((await pullChanges(context)) === 'restored') return syncRound(context);
  if (passedOver) throw passedOver;
}
