import type { Services } from '../../lib/services';

export async function registerChallengeJobs(
  _services: Services,
): Promise<void> {}
