import type { Profile } from '@eqt/core/api/accounts';
import type { Changes } from '@eqt/core/api/sync';
import { Refusal } from '@eqt/core/refusal';
import { toInstant } from '@eqt/core/time';
import { judgeOverdue } from '../challenges/overdue';
import { together } from '../db/together';
import { listFriendships } from '../friends/list';
import { readEpoch } from '../installation';
import { readPrefs } from '../notifications/prefs';
import { failOverdueQuests } from '../quests/deadlines';
import type { Services } from '../services';
import { readStravaLink } from '../imports/strava/link';
import { readPage } from './page';

/** A cursor is `epoch.revision`. One from another epoch starts again from the beginning. */
function revisionIn(cursor: string | undefined, epoch: string): number {
  if (!cursor) return 0;
  const [, itsEpoch, revision] = /^([\w-]+)\.(\d{1,15})$/.exec(cursor) ?? [];
  if (!revision) {
    throw new Refusal(
      400,
      'invalid_input',
      'cursor: must come from an earlier reply',
    );
  }
  return itsEpoch === epoch ? Number(revision) : 0;
}

export async function pullChanges(
  services: Services,
  profile: Profile,
  cursor?: string,
): Promise<Changes> {
  const { id } = profile;
  await failOverdueQuests(services, id);
  await judgeOverdue(services, id);
  return services.transaction(
    async db => {
      const [epoch, notificationPrefs, stravaLink, friendships] =
        await together(
          () => readEpoch(db),
          () => readPrefs(db, id),
          () => readStravaLink(db, id),
          () => listFriendships(db, id),
        );
      const { last, ...page } = await readPage(
        db,
        id,
        revisionIn(cursor, epoch),
      );
      return {
        ...page,
        profile,
        notificationPrefs,
        stravaLink,
        friendships,
        epoch,
        cursor: `${epoch}.${last}`,
        now: toInstant(services.clock.now()),
      };
    },
    { snapshot: true },
  );
}
