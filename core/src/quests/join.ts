import type { Enrollment, Quest } from '../api/quests';
import { Refusal } from '../refusal';
import { DAY_MS, toInstant } from '../time';
import { closesAt } from './contribution';
import { asOf, isOpen, isOverdue, relevantSpan } from './progress';

export type JoinRequest = {
  id: string;
  userId: string;
  quest: Quest;
  startedAt: string;
  /** The athlete's enrolments: at least all of those in this quest. */
  existing: readonly Enrollment[];
  now: number;
};

const triesAt = (
  questId: string,
  existing: readonly Enrollment[],
): Enrollment[] => existing.filter(other => other.questId === questId);

/** By its own id, or the one under which another phone joined. */
export const findTry = <Row extends Pick<Enrollment, 'id' | 'aliases'>>(
  existing: readonly Row[],
  id: string,
): Row | undefined =>
  existing.find(other => other.id === id || other.aliases.includes(id));

/** The first moment at which a repeat may start, or null for a quest never completed. */
export function earliestStart(
  questId: string,
  existing: readonly Enrollment[],
): number | null {
  const finishes = triesAt(questId, existing).flatMap(({ completedAt }) =>
    completedAt ? Date.parse(completedAt) + 1 : [],
  );
  return finishes.length ? Math.max(...finishes) : null;
}

export function checkStart({
  quest,
  startedAt,
  existing,
  now,
}: Pick<JoinRequest, 'startedAt' | 'existing' | 'now'> & {
  quest: Pick<Quest, 'id'>;
}): void {
  const start = Date.parse(startedAt);
  if (start > now + DAY_MS)
    throw new Refusal(
      400,
      'start_in_future',
      'A quest cannot start more than a day ahead.',
    );
  if (
    triesAt(quest.id, existing).some(
      other => asOf(other, now).state === 'active',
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

/** The first instant whose activities an earlier try has left for one that starts at `start`. */
function leftFrom(earlier: Enrollment, start: number): number[] {
  const { completedAt, finish } = earlier;
  if (!completedAt)
    return isOpen(earlier) && closesAt(earlier) <= start
      ? [closesAt(earlier)]
      : [];
  if (Date.parse(completedAt) > start) return [];
  return [
    Date.parse(completedAt),
    Date.parse(finish?.lastStartedAt ?? completedAt) + 1,
  ];
}

/** The same try from another start. Its time limit keeps its length. */
export function startingAt(
  enrollment: Enrollment,
  startedAt: string,
  existing: readonly Enrollment[],
): Enrollment {
  const start = Date.parse(startedAt);
  const shift = start - Date.parse(enrollment.startedAt);
  const ends = triesAt(enrollment.questId, existing)
    .filter(other => other.id !== enrollment.id)
    .flatMap(other => leftFrom(other, start));
  return {
    ...enrollment,
    startedAt: toInstant(start),
    deadline:
      enrollment.deadline && toInstant(Date.parse(enrollment.deadline) + shift),
    previousEndAt: ends.length ? toInstant(Math.max(...ends)) : null,
  };
}

/** A new enrolment with no progress yet. */
export function newEnrollment(request: JoinRequest): Enrollment {
  const { id, userId, quest, startedAt, existing, now } = request;
  const enrollment: Enrollment = {
    id,
    userId,
    questId: quest.id,
    title: quest.title,
    kind: quest.kind,
    sport: quest.sport,
    target: quest.target,
    exercise: quest.exercise,
    startedAt,
    deadline: quest.timeLimitDays
      ? toInstant(Date.parse(startedAt) + quest.timeLimitDays * DAY_MS)
      : null,
    previousEndAt: null,
    progress: 0,
    state: 'active',
    completedAt: null,
    joinedAt: toInstant(now),
    abandonedAt: null,
    aliases: [],
    finishBy: null,
    checkpoints: quest.ownerId
      ? quest.checkpoints.map(({ name, km, lat, lon }) => ({
          name,
          km,
          lat,
          lon,
        }))
      : [],
    finish: null,
    tally: null,
    editedAt: {},
  };
  return startingAt(enrollment, startedAt, existing);
}

const endOf = (enrollment: Enrollment): number =>
  enrollment.completedAt
    ? Date.parse(enrollment.completedAt) + 1
    : closesAt(enrollment);

const sharingDays = (
  joined: Enrollment,
  existing: readonly Enrollment[],
): Enrollment[] =>
  triesAt(joined.questId, existing).filter(
    other =>
      other.id !== joined.id &&
      relevantSpan(other).from < endOf(joined) &&
      Date.parse(joined.startedAt) < endOf(other),
  );

/** The try that a phone would have shown in place of `joined`, had it known of it. */
export function sameTry(
  joined: Enrollment,
  existing: readonly Enrollment[],
): Enrollment | undefined {
  const joinedAt = Date.parse(joined.joinedAt ?? joined.startedAt);
  const sharing = sharingDays(joined, existing).filter(
    other => Date.parse(other.startedAt) < endOf(joined),
  );
  return (
    sharing.find(other => other.completedAt) ??
    sharing.find(
      other => other.state !== 'abandoned' && !isOverdue(other, joinedAt),
    )
  );
}

/** Giving up closes the quest at that time. A completion stands. */
export const abandon = (enrollment: Enrollment, at: string): Enrollment =>
  isOpen(enrollment) && (!enrollment.abandonedAt || at < enrollment.abandonedAt)
    ? { ...enrollment, state: 'abandoned', abandonedAt: at }
    : enrollment;

/** Ends a try for good, with the progress that it has. */
export const replace = (enrollment: Enrollment): Enrollment => ({
  ...enrollment,
  state: 'abandoned',
  abandonedAt: null,
  tally: null,
});

const joinedLater = (a: Enrollment, b: Enrollment): boolean =>
  (a.joinedAt ?? '') > (b.joinedAt ?? '');

/** The earlier tries that `joined` replaces. Otherwise late work could earn both a badge from the same kilometres. */
export const closeEarlierTries = (
  joined: Enrollment,
  existing: readonly Enrollment[],
): Enrollment[] =>
  sharingDays(joined, existing)
    .filter(other => isOpen(other) && !joinedLater(other, joined))
    .map(replace);

/** The same, for an abandoned try that arrives after the one that replaces it. */
export const unlessReplaced = (
  enrollment: Enrollment,
  existing: readonly Enrollment[],
): Enrollment =>
  enrollment.state === 'abandoned' &&
  sharingDays(enrollment, existing).some(other =>
    joinedLater(other, enrollment),
  )
    ? replace(enrollment)
    : enrollment;

const LIMITS = { active: 100, ever: 5000 };

/** Each active quest is recounted at every save. */
export function checkRoom(existing: readonly Enrollment[], now: number): void {
  const active = existing.filter(row => asOf(row, now).state === 'active');
  if (active.length >= LIMITS.active)
    throw new Refusal(
      409,
      'too_many_quests',
      `You can be on at most ${LIMITS.active} quests at once. Finish or abandon one first.`,
    );
  if (existing.length >= LIMITS.ever)
    throw new Refusal(
      409,
      'too_many_quests',
      `An account can hold at most ${LIMITS.ever} tries at quests.`,
    );
}
