import { offsetBounded } from '~/store/connection';
import { version as APP_VERSION } from '../../../package.json';
import { toCall } from '../api/typed';
import { deviceNow } from '../clock';
import { getSingle } from '../data/records';
import { storeRows } from '../data/storage';
import { sendAllAgain } from '../data/writes';
import { acceptPage } from './accept';
import type { SyncContext } from './context';
import { handBack } from './handBack';
import { LISTS, pageSchema } from './page';

/** Takes one page of the server's changes. Says "restored" if it had gone back to a backup, and was handed back what it lost. */
export async function pullPage(
  context: SyncContext,
): Promise<'done' | 'more' | 'restored'> {
  const { accountId, database, send, store } = context;
  const stored = await database.read(sql =>
    getSingle(sql, accountId, 'position'),
  );
  // What an earlier version of the app had to skip, this one may be able to read.
  const position =
    (stored?.skippedBy ?? APP_VERSION) === APP_VERSION ? stored : null;
  const askedAt = deviceNow();
  const page = await send(
    toCall('getChanges', {
      cursor: position?.cursor,
      friendsDigest: position?.friendsDigest,
    }),
    pageSchema,
  );
  // The account may have been deleted from this phone while the reply was on its way.
  if (store.getState().session.profile?.id !== accountId) return 'done';
  const answeredAt = Date.parse(page.now);
  store.dispatch(
    offsetBounded({
      least: answeredAt - deviceNow(),
      most: answeredAt - askedAt,
    }),
  );

  const { cursor, epoch, more, friendsDigest } = page;
  if (stored && stored.epoch !== epoch) {
    await handBack(context);
    await database.transact(async sql => {
      await sendAllAgain(sql, accountId);
      await storeRows(sql, accountId, 'position', [{ epoch, more: true }]);
    });
    return 'restored';
  }

  const skippedBy = LISTS.some(list => page[list].unreadableIds.length)
    ? APP_VERSION
    : position?.skippedBy;
  await database.transact(async sql => {
    await acceptPage(sql, accountId, page);
    await storeRows(sql, accountId, 'position', [
      { cursor, epoch, more, friendsDigest, skippedBy },
    ]);
  });
  return more ? 'more' : 'done';
}
