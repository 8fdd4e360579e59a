import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import type { Enrollment } from '../api/quests';
import { DAY_MS } from '../time';

const DAYS_AHEAD = 7;
const EARLY_EVENING = { hours: 18, minutes: 0, seconds: 0, milliseconds: 0 };

export type Reminder = Pick<Enrollment, 'title' | 'kind'> & {
  type: 'reminder';
  at: number;
  enrollmentId: string;
  remaining: number;
  daysLeft: number;
};

/** How far short of an even pace the quest is at `time`, as a share of its target. Its first day is free. */
function shortfall(enrollment: Enrollment, time: number): number {
  if (enrollment.state !== 'active' || !enrollment.deadline) return 0;
  const start = Date.parse(enrollment.startedAt);
  const allowed = Date.parse(enrollment.deadline) - start;
  const used = time - start;
  if (used < Math.min(DAY_MS, allowed / 2) || used >= allowed) return 0;
  return used / allowed - enrollment.progress / enrollment.target;
}

function reminderAt(
  enrollments: readonly Enrollment[],
  at: number,
): Reminder[] {
  const [worst] = enrollments
    .filter(enrollment => shortfall(enrollment, at) > 0)
    .sort((a, b) => shortfall(b, at) - shortfall(a, at));
  if (!worst?.deadline) return [];
  return [
    {
      type: 'reminder',
      at,
      enrollmentId: worst.id,
      title: worst.title,
      kind: worst.kind,
      remaining: worst.target - worst.progress,
      daysLeft: Math.ceil((Date.parse(worst.deadline) - at) / DAY_MS),
    },
  ];
}

/** The coming week's reminders if nothing more is logged: one each local evening, for the quest furthest behind. */
export const planReminders = (
  enrollments: readonly Enrollment[],
  now: number,
): Reminder[] =>
  Array.from({ length: DAYS_AHEAD }, (_, day) =>
    set(addDays(now, day), EARLY_EVENING).getTime(),
  )
    .filter(at => at > now)
    .flatMap(at => reminderAt(enrollments, at));
