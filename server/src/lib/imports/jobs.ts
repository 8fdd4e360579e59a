import { HOUR_MS, SECOND_MS } from '@eqt/core/time';
import { forgetOldReports } from './report/lifecycle';
import type { Services } from '../services';
import { REVOKE_QUEUE, revokeLater, type RevokeJob } from './strava/revoke';
import { TASK_QUEUE } from './strava/tasks';
import { runTask, wakeReadyTasks } from './strava/run';

export async function registerImportJobs(services: Services): Promise<void> {
  const { jobs, settings } = services;
  jobs.sweep('old-reports', HOUR_MS, () => forgetOldReports(services));
  if (!settings.STRAVA_CLIENT_ID) return;

  // A task keeps its own back-off, on the clock that Strava's limits are judged by.
  await jobs.work<{ id: number }>(
    TASK_QUEUE,
    ({ id }, stopping) => runTask(services, id, stopping),
    { policy: 'short', retryLimit: 0, workers: 4 },
  );
  await jobs.work<RevokeJob>(REVOKE_QUEUE, job => revokeLater(services, job), {
    retryLimit: 15,
  });
  jobs.sweep('strava-tasks', SECOND_MS, () => wakeReadyTasks(services));
}
