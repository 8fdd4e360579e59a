import type { Activity } from '../api/activities';
import type { Enrollment, Terms } from '../api/quests';
import { exerciseId } from '../strength/exercises';
import { totalReps, totalVolumeKg } from '../strength/totals';
import { DAY_MS, SECOND_MS } from '../time';

/** The fields of an activity that quests read. */
export type Effort = Pick<
  Activity,
  | 'id'
  | 'sport'
  | 'startedAt'
  | 'endedAt'
  | 'distanceM'
  | 'movingSec'
  | 'elevGainM'
  | 'sets'
  | 'hiddenStart'
  | 'duplicateOf'
  | 'deletedAt'
>;

export type Measure = Pick<Terms, 'kind' | 'sport' | 'exercise'>;

export type Scope = Measure &
  Pick<Enrollment, 'startedAt' | 'deadline' | 'abandonedAt' | 'previousEndAt'>;

export type Exclusion =
  | 'deleted'
  | 'otherSport'
  | 'duplicate'
  | 'beforeStart'
  | 'afterDeadline'
  | 'afterAbandoning'
  | 'otherExercise'
  | 'nothingToAdd';

type Work = Pick<Effort, 'sport' | 'distanceM' | 'sets'>;

const matchingSets = (measure: Measure, effort: Work): Effort['sets'] => {
  if (measure.exercise === null) return effort.sets;
  const wanted = exerciseId(measure.exercise);
  return effort.sets.filter(set => exerciseId(set.exercise) === wanted);
};

/** The activity's whole worth in the quest's unit, whenever it took place. */
export function fullAmount(measure: Measure, effort: Work): number {
  if (effort.sport !== measure.sport) return 0;
  if (measure.kind === 'distance') return effort.distanceM;
  const total = measure.kind === 'volume' ? totalVolumeKg : totalReps;
  return total(matchingSets(measure, effort));
}

/** The deadline, or the moment of giving up if that came first. */
export const closesAt = ({
  deadline,
  abandonedAt,
}: Pick<Scope, 'deadline' | 'abandonedAt'>): number =>
  Math.min(
    deadline ? Date.parse(deadline) : Infinity,
    abandonedAt ? Date.parse(abandonedAt) : Infinity,
  );

function beganInTime(scope: Scope, effort: Effort): boolean {
  const start = Date.parse(effort.startedAt);
  if (scope.previousEndAt && start < Date.parse(scope.previousEndAt))
    return false;
  // A hidden start could be any time that day.
  const latest = effort.hiddenStart ? start - SECOND_MS + DAY_MS - 1 : start;
  return latest >= Date.parse(scope.startedAt);
}

/** Why an activity adds nothing to a quest, or null when it counts. */
export function exclusion(scope: Scope, effort: Effort): Exclusion | null {
  if (effort.deletedAt) return 'deleted';
  if (effort.sport !== scope.sport) return 'otherSport';
  if (effort.duplicateOf) return 'duplicate';
  if (!beganInTime(scope, effort)) return 'beforeStart';
  const close = closesAt(scope);
  if (Date.parse(effort.startedAt) >= close)
    return scope.deadline && close === Date.parse(scope.deadline)
      ? 'afterDeadline'
      : 'afterAbandoning';
  if (fullAmount(scope, effort) > 0) return null;
  return scope.kind !== 'distance' && matchingSets(scope, effort).length === 0
    ? 'otherExercise'
    : 'nothingToAdd';
}

/** When an activity's share is credited: its end, kept within the quest's own time. */
export function creditedAt(scope: Scope, effort: Effort): number {
  return Math.min(
    Math.max(Date.parse(effort.endedAt), Date.parse(scope.startedAt)),
    closesAt(scope),
  );
}

/** What the activity adds. One that runs past the quest's close counts for the share of its time before it. */
export function contribution(scope: Scope, effort: Effort): number {
  if (exclusion(scope, effort)) return 0;
  const amount = fullAmount(scope, effort);
  const end = Date.parse(effort.endedAt);
  const cutOff = creditedAt(scope, effort);
  if (cutOff >= end) return amount;
  const start = Date.parse(effort.startedAt);
  const share = (amount * (cutOff - start)) / (end - start);
  return scope.kind === 'reps' ? Math.floor(share) : share;
}
