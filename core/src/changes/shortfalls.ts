import type { Enrollment } from '../api/quests';
import { evaluateEnrollment, relevantSpan } from '../quests/progress';
import { unfinished } from '../quests/reopen';
import type { Store } from './store';

export interface Shortfall {
  finished: Enrollment;
  /** What reopening would make of it. */
  reopened: Enrollment;
}

export const finishedWith =
  (activityIds: string[]) =>
  ({ finish }: Enrollment): boolean =>
    !!finish?.steps.some(step => activityIds.includes(step.activityId));

/** Of the finished quests that are `asked` about, those that the activities no longer reach. */
export async function findShortfalls(
  store: Store,
  asked: (finished: Enrollment) => boolean,
  now: number,
): Promise<Shortfall[]> {
  const all = await store.enrollments('all');
  const shortfalls: Shortfall[] = [];
  for (const finished of all.filter(row => row.completedAt && asked(row))) {
    const open = unfinished(finished, all);
    const span = relevantSpan(open);
    // Most finishes hold by their own activities, which spares reading all that came after.
    const { completedAt, finish } = finished;
    const ownEnd = Date.parse(finish?.lastStartedAt ?? completedAt!);
    let reopened = open;
    for (const to of [Math.min(ownEnd, span.to), span.to]) {
      if (reopened.completedAt) break;
      const efforts = await store.outlines({ ...span, to });
      reopened = evaluateEnrollment(open, efforts, now);
    }
    if (!reopened.completedAt) shortfalls.push({ finished, reopened });
  }
  return shortfalls;
}
