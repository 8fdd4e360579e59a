import { HOUR_MS, SECOND_MS } from '@eqt/core/time';
import { passOnNews } from '../../lib/notifications/audience';
import { pruneOutbox } from '../../lib/notifications/outbox';
import type { Services } from '../../lib/services';

export async function registerNotificationJobs({
  jobs,
  db,
  clock,
  transaction,
}: Services): Promise<void> {
  jobs.sweep('prune-outbox', HOUR_MS, () => pruneOutbox(db, clock.now()));
  jobs.sweep('friend-news', 2 * SECOND_MS, async () => {
    while (await transaction(passOnNews));
  });
}
