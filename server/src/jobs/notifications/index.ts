import type { Services } from '../../lib/services';

export async function registerNotificationJobs(
  _services: Services,
): Promise<void> {}
