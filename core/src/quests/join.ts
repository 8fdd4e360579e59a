import type { Enrollment, Quest } from '../api/quests';
import { Refusal } from '../refusal';
import { DAY_MS, toInstant } from '../time';
import { isOpen, isOverdue, relevantSpan } from './progress';

export type JoinRequest = {
  id: string;
  userId: string;
  quest: Quest;
  startedAt: string;
  /** The athlete's enrolments: at least all of those in this quest. */
  existing: readonly Enrollment[];
  now: number;
};

const latest = (instants: (string | null)[]): string | null =>
  instants
    .filter(instant => instant !== null)
    .sort()
    .at(-1) ?? null;

/** The first moment at which a repeat may start, or null for a quest never completed. */
export function earliestStart(
  questId: string,
  existing: readonly Enrollment[],
): number | null {
  const finish = latest(
    existing
      .filter(other => other.questId === questId)
      .map(other => other.completedAt),
  );
  return finish === null ? null : Date.parse(finish) + 1;
}

function checkStart({ quest, startedAt, existing, now }: JoinRequest): void {
  const start = Date.parse(startedAt);
  if (start > now + DAY_MS)
    throw new Refusal(
      400,
      'start_in_future',
      'A quest cannot start more than a day ahead.',
    );
  if (
    existing.some(
      other =>
        other.questId === quest.id &&
        other.state === 'active' &&
        !isOverdue(other, now),
    )
  )
    throw new Refusal(409, 'already_joined', 'You are already on this quest.');
  if (start < (earliestStart(quest.id, existing) ?? 0))
    throw new Refusal(
      409,
      'start_before_last_finish',
      'A repeat must start after you last finished this quest.',
    );
}

/** A new enrolment with no progress yet. Repeating a request gives back the enrolment that it made. */
export function joinQuest(request: JoinRequest): Enrollment {
  const { id, userId, quest, existing } = request;
  const known = existing.find(other => other.id === id);
  if (known?.questId === quest.id) return known;
  if (known)
    throw new Refusal(409, 'id_taken', 'That id belongs to another quest.');
  checkStart(request);

  const start = Date.parse(request.startedAt);
  const earlierEnds = existing
    .filter(other => other.questId === quest.id && other.state !== 'abandoned')
    .map(other => other.completedAt ?? other.deadline)
    .filter(end => end !== null && Date.parse(end) <= start);
  return {
    id,
    userId,
    questId: quest.id,
    title: quest.title,
    kind: quest.kind,
    sport: quest.sport,
    target: quest.target,
    exercise: quest.exercise,
    startedAt: toInstant(start),
    deadline: quest.timeLimitDays
      ? toInstant(start + quest.timeLimitDays * DAY_MS)
      : null,
    previousEndAt: latest(earlierEnds),
    progress: 0,
    state: 'active',
    completedAt: null,
  };
}

/** Giving up keeps the progress reached. A completion stands. */
export const abandon = (enrollment: Enrollment): Enrollment =>
  isOpen(enrollment) ? { ...enrollment, state: 'abandoned' } : enrollment;

/**
 * The earlier tries that a new enrolment changes; store them before it. One that ran out of time is
 * abandoned if the new one shares days with it, or late work could earn both a badge from the same kilometres.
 */
export function closeEarlierTries(
  joined: Enrollment,
  existing: readonly Enrollment[],
): Enrollment[] {
  if (existing.some(other => other.id === joined.id)) return [];
  return existing
    .filter(other => other.questId === joined.questId && isOpen(other))
    .flatMap((other): Enrollment[] => {
      const sharesDays =
        !isOverdue(other, Date.parse(joined.startedAt)) &&
        relevantSpan(joined).to > relevantSpan(other).from;
      if (sharesDays) return [abandon(other)];
      return other.state === 'active' ? [{ ...other, state: 'failed' }] : [];
    });
}
