import type { Services } from '../lib/services';
import { registerAccountJobs } from './accounts';
import { registerChallengeJobs } from './challenges';
import { registerFileJobs } from '../lib/imports/uploads/tend';
import { registerImportJobs } from '../lib/imports/jobs';
import { registerNotificationJobs } from './notifications';
import { registerQuestJobs } from './quests';

export async function registerJobs(services: Services): Promise<void> {
  await registerAccountJobs(services);
  await registerQuestJobs(services);
  await registerImportJobs(services);
  await registerFileJobs(services);
  await registerChallengeJobs(services);
  await registerNotificationJobs(services);
}
