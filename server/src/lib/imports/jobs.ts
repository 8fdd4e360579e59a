import { HOUR_MS, SECOND_MS } from '@eqt/core/time';
import type { Services } from '../services';
import { forgetOldReports } from './report/lifecycle';
import { REVOKE_QUEUE, revokeLater, type RevokeJob } from './strava/revoke';
import { stravaSource } from './strava/steps';
import { checkTokensOpen } from './strava/tokens';
import { runTasks } from './tasks/runner';
import type { Source } from './tasks/source';
import { deleteUnwantedFiles, uploadSource } from './uploads/source';
import { walksSource } from './walks/switch';

export async function registerImportJobs(services: Services): Promise<void> {
  const { jobs, settings } = services;
  const sources: Source[] = [uploadSource, walksSource];
  if (settings.STRAVA_CLIENT_ID) {
    sources.push(stravaSource(services));
    await checkTokensOpen(services);
    await jobs.work<RevokeJob>(
      REVOKE_QUEUE,
      job => revokeLater(services, job),
      {
        retryLimit: 15,
      },
    );
  }
  runTasks(services, sources);
  jobs.sweep('unwanted-files', 5 * SECOND_MS, () =>
    deleteUnwantedFiles(services),
  );
  jobs.sweep('old-reports', HOUR_MS, () => forgetOldReports(services));
}
