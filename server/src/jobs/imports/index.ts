import type { Services } from '../../lib/services';

export async function registerImportJobs(_services: Services): Promise<void> {}
