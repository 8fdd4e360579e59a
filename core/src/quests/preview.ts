import type { Enrollment } from '../api/quests';
import type { Effort } from './contribution';
import { dailyRate, forecast, type Forecast } from './forecast';
import { closeEarlierTries, newEnrollment, type JoinRequest } from './join';
import { evaluateEnrollment } from './progress';
import { stepsToward } from './steps';

export type JoinPreview = {
  enrollment: Enrollment;
  activityCount: number;
  ratePerDay: number;
  forecast: Forecast;
  /** Joining would abandon an earlier try that ran out of time. */
  replacesEarlierTry: boolean;
};

/** What joining would give, by the rules that joining itself follows. It refuses nothing, since it runs while a screen is drawn. */
export function previewJoin(
  request: JoinRequest & { finishBy?: string | null },
  activities: readonly Effort[],
): JoinPreview {
  const joined = {
    ...newEnrollment(request),
    finishBy: request.finishBy ?? null,
  };
  const enrollment = evaluateEnrollment(joined, activities, request.now);
  const ratePerDay = dailyRate(joined, activities, request.now);
  return {
    enrollment,
    activityCount: stepsToward(joined, activities).length,
    ratePerDay,
    forecast: forecast(enrollment, ratePerDay, request.now),
    replacesEarlierTry:
      closeEarlierTries(
        joined,
        request.existing.filter(other => other.state !== 'abandoned'),
      ).length > 0,
  };
}
