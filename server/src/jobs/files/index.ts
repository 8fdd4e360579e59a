import type { Services } from '../../lib/services';

export async function registerFileJobs(_services: Services): Promise<void> {}
