import { createHash } from 'node:crypto';
import type { Profile } from '@eqt/core/api/accounts';
import type { Changes } from '@eqt/core/api/sync';
import { toInstant } from '@eqt/core/time';
import { bringUpToDate } from '../changes/upkeep';
import { listFriendships } from '../friends/list';
import { readStravaLink } from '../imports/strava/link';
import { readEpoch } from '../installation';
import { readPrefs } from '../notifications/prefs';
import type { Services } from '../services';
import { fromCursor, toCursor } from './cursor';
import { readPage } from './page';

const digestOf = (rows: object[]): string =>
  createHash('sha256')
    .update(
      rows
        .map(row => JSON.stringify(row))
        .sort()
        .join(),
    )
    .digest('base64url');

export async function pullChanges(
  services: Services,
  profile: Profile,
  asked: { cursor?: string; friendsDigest?: string },
): Promise<Changes> {
  const { id } = profile;
  await bringUpToDate(services, id);
  return services.transaction(
    async db => {
      const epoch = await readEpoch(db);
      const place = fromCursor(epoch, asked.cursor);
      const { next, ...page } = await readPage(db, id, place);
      const friendships = await listFriendships(db, id);
      const friendsDigest = digestOf(friendships);
      return {
        ...page,
        profile,
        notificationPrefs: await readPrefs(db, id),
        stravaLink: await readStravaLink(db, id),
        ...(friendsDigest !== asked.friendsDigest && { friendships }),
        friendsDigest,
        epoch,
        cursor: toCursor(epoch, next),
        now: toInstant(services.clock.now()),
      };
    },
    { snapshot: true },
  );
}
