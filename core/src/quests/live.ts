import type { Enrollment } from '../api/quests';
import { toInstant } from '../time';
import { contribution, exclusion, type Effort } from './contribution';
import { isOverdue } from './progress';
import { tidyTotal } from './steps';

export type LiveEffort = Pick<Effort, 'sport' | 'distanceM'> & {
  startedAt: number;
};

/** The quests that a recording is moving or has completed, with the progress that finishing now would give. */
export function withRecording(
  enrollments: readonly Enrollment[],
  live: LiveEffort,
  now: number,
): Enrollment[] {
  const effort: Effort = {
    ...live,
    id: '',
    movingSec: 0,
    elevGainM: 0,
    startedAt: toInstant(live.startedAt),
    endedAt: toInstant(Math.max(now, live.startedAt)),
    sets: [],
    hiddenStart: false,
    duplicateOf: null,
    deletedAt: null,
  };
  return enrollments
    .filter(
      enrollment =>
        (exclusion(enrollment, effort) ?? 'nothingToAdd') === 'nothingToAdd',
    )
    .map(enrollment => ({
      ...enrollment,
      progress: tidyTotal(
        enrollment.progress + contribution(enrollment, effort),
      ),
    }))
    .filter(
      enrollment =>
        !isOverdue(enrollment, now) || enrollment.progress >= enrollment.target,
    );
}
