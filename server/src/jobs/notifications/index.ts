import { HOUR_MS } from '@eqt/core/time';
import { pruneOutbox } from '../../lib/notifications/outbox';
import type { Services } from '../../lib/services';

export async function registerNotificationJobs({
  jobs,
  db,
  clock,
}: Services): Promise<void> {
  jobs.sweep('prune-outbox', HOUR_MS, () => pruneOutbox(db, clock.now()));
}
