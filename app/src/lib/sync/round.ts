import { catchUpWithRules } from '../data/perform';
import type { SyncContext } from './context';
import { pullPage } from './pull';
import { pushWrites, waitingWrites } from './push';

/** Sends the queue, then takes the server's word. It throws if anything is left to try again. */
export async function syncRound(context: SyncContext): Promise<void> {
  const { accountId, database } = context;
  await database.transact(sql => catchUpWithRules(sql, accountId));
  // A restored server must get its rows back before it judges anything new by them.
  if ((await waitingWrites(context)).length) await pullPage(context);

  const passedOver = await pushWrites(context);
  let pulled = await pullPage(context);
  while (pulled === 'more') pulled = await pullPage(context);
  if (pulled === 'restored') return syncRound(context);
  if (passedOver) throw passedOver;
}
