import { MINUTE_MS, SECOND_MS } from '@eqt/core/time';
import { passDeadlines, recountSome } from '../../lib/changes/upkeep';
import type { Services } from '../../lib/services';

export function registerUpkeepJobs(services: Services): void {
  const { jobs } = services;
  jobs.sweep('deadlines', 5 * SECOND_MS, () => passDeadlines(services));
  jobs.sweep('newer-rules', MINUTE_MS, () => recountSome(services));
}
