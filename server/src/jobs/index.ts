import type { Services } from '../lib/services';
import { registerAccountJobs } from './accounts';
import { registerImportJobs } from '../lib/imports/jobs';
import { registerNotificationJobs } from './notifications';
import { registerUpkeepJobs } from './upkeep';

export async function registerJobs(services: Services): Promise<void> {
  await registerAccountJobs(services);
  registerUpkeepJobs(services);
  await registerImportJobs(services);
  await registerNotificationJobs(services);
}
