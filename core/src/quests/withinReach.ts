import type { Enrollment, Quest } from '../api/quests';
import { toInstant } from '../time';
import type { Effort } from './contribution';
import { earliestStart, newEnrollment } from './join';
import { evaluateEnrollment } from './progress';

const SHOWN = { covered: 3, inAll: 5 };

export interface Reach {
  quest: Quest;
  /** What joining at its `startedAt` would give. */
  enrollment: Enrollment;
}

const shareOf = ({ enrollment }: Reach): number =>
  enrollment.progress / enrollment.target;

/** The longest races that the training since `from` has covered, then those that it has got furthest along. */
export function racesWithinReach(
  quests: readonly Quest[],
  enrollments: readonly Enrollment[],
  activities: readonly Effort[],
  { from, now }: { from: number; now: number },
): Reach[] {
  const reaches = quests.flatMap((quest): Reach[] => {
    const existing = enrollments.filter(({ questId }) => questId === quest.id);
    const isTaken = existing.some(({ state }) => state === 'active');
    if (!quest.inspiredBy || quest.kind !== 'distance' || isTaken) return [];
    if ((earliestStart(quest.id, existing) ?? 0) > from) return [];
    const joined = newEnrollment({
      id: 'preview',
      userId: '',
      quest,
      startedAt: toInstant(from),
      existing,
      now,
    });
    return [{ quest, enrollment: evaluateEnrollment(joined, activities, now) }];
  });
  const covered = reaches
    .filter(({ enrollment }) => enrollment.state === 'completed')
    .sort((a, b) => b.quest.target - a.quest.target);
  const underWay = reaches
    .filter(
      ({ enrollment }) =>
        enrollment.state === 'active' && enrollment.progress > 0,
    )
    .sort((a, b) => shareOf(b) - shareOf(a));
  const room = Math.max(SHOWN.covered, SHOWN.inAll - underWay.length);
  return [...covered.slice(0, room), ...underWay].slice(0, SHOWN.inAll);
}
