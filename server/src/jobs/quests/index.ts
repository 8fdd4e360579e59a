import { SECOND_MS } from '@eqt/core/time';
import { failAllOverdueQuests } from '../../lib/quests/deadlines';
import type { Services } from '../../lib/services';

export async function registerQuestJobs(services: Services): Promise<void> {
  services.jobs.sweep('quest-deadlines', 5 * SECOND_MS, () =>
    failAllOverdueQuests(services),
  );
}
