import { changesSchema } from '@eqt/core/api/sync';
import { offsetBounded } from '~/store/connection';
import { deviceNow } from '../clock';
import { getSingle } from '../data/records';
import { storeRows } from '../data/storage';
import { acceptChanges } from './accept';
import type { SyncContext } from './context';
import { resendEverything } from './resend';

/** Pulls to the end. Says "restored" if the server went back to a backup, and the queue was filled to mend that. */
export async function pullChanges({
  accountId,
  database,
  send,
  store,
}: SyncContext): Promise<'done' | 'restored'> {
  for (;;) {
    const position = await database.read(sql =>
      getSingle(sql, accountId, 'position'),
    );
    const askedAt = deviceNow();
    const changes = await send(
      { method: 'GET', path: '/sync', query: { cursor: position?.cursor } },
      changesSchema,
    );
    // The account may have been deleted from this phone while the reply was on its way.
    if (store.getState().session.profile?.id !== accountId) return 'done';
    const answeredAt = Date.parse(changes.now);
    store.dispatch(
      offsetBounded({
        least: answeredAt - deviceNow(),
        most: answeredAt - askedAt,
      }),
    );

    if (position && position.epoch !== changes.epoch) {
      await database.transact(async sql => {
        await resendEverything(sql, accountId);
        await storeRows(sql, accountId, 'position', [
          { epoch: changes.epoch, more: true },
        ]);
      });
      return 'restored';
    }

    await database.transact(sql => acceptChanges(sql, accountId, changes));
    if (!changes.more) return 'done';
  }
}
