import type { Activity } from '../api/activities';
import type { Twins } from '../api/twins';
import { HOUR_MS } from '../time';
import { choose, counterOf, type StandIns } from './choose';
import {
  byRank,
  distanceGap,
  gap,
  isBeside,
  isChosen,
  isTyped,
  looksCropped,
  mayBePartOf,
  sameSport,
  sum,
  timeGap,
  type Copy,
} from './copy';
import { Evidence } from './evidence';
import type { GroundOf } from './link';
import { SpanSet } from './spanSet';
import { sharedMs, widen } from './spans';
import { isNamed } from './titles';

export type Verdict = Pick<Activity, 'duplicateOf' | 'twins'>;
type Question = Twins['question'];

/** Less than this is not worth the athlete's time. */
const WORTH_ASKING_M = 500;
/** A recording is meant to win, so it takes more to question one. */
const AGAINST_RECORDING_M = 1000;

/** A typed start may be the form's default, or the wrong half of the day. */
const TYPED_WITHIN_MS = 13 * HOUR_MS;

/** How far the form's default is from most of that day's outings. */
const FROM_NOON_MS = 8 * HOUR_MS;

/** No outing has more copies, and comparing all of a crowd would cost the square of its size. */
const MOST_FELLOWS = 10;

const metresOf = ({ activity }: Copy): number => activity.distanceM;

const matters = (
  metres: number,
  besideM: number,
  leastM = WORTH_ASKING_M,
): boolean => metres > leastM && metres > besideM / 10;

const isAnswered = ({ activity }: Copy): boolean =>
  activity.choice !== null || activity.sameAs !== null;

const isRawFileOf = (file: Copy, row: Copy): boolean =>
  file.activity.source === 'file' && row.activity.source === 'strava';

function reasonFor(
  own: Copy,
  standIn: Copy,
  counter: Copy,
  evidence: Evidence,
): Twins['reason'] {
  if (isChosen(counter)) return 'chosen';
  if (isRawFileOf(own, standIn)) return 'rawFile';
  const link = evidence.link(own, standIn);
  if (!link?.held.get(own) && sharedMs(own.pieces, standIn.pieces) === 0)
    return 'named';
  if (link?.basis === 'guess') return 'guess';
  return link?.basis === 'route' ? 'route' : 'time';
}

/** Either hidden start may be the copy of a run, but they may also be one loop run twice. */
const mayBeTwo = (own: Copy, other: Copy, evidence: Evidence): boolean =>
  own !== other &&
  own.activity.hiddenStart &&
  other.activity.hiddenStart &&
  evidence.link(own, other)?.basis === 'guess';

/** `fellows` are all the copies that are set aside with it. */
function askAboutDuplicate(
  own: Copy,
  standIn: Copy,
  { counting, fellows }: Record<'counting' | 'fellows', Copy[]>,
  evidence: Evidence,
): NonNullable<Question>['kind'] | null {
  if (isRawFileOf(own, standIn) && looksCropped(own, standIn)) return null;
  const related = counting.filter(
    other =>
      evidence.held(own, other) > 0 &&
      (sameSport(other, own) || sameSport(other, standIn)),
  );
  const countedM = sum(related, metresOf);
  const leastM =
    standIn.activity.source === 'gps' ? AGAINST_RECORDING_M : WORTH_ASKING_M;
  const leavesMuch = (commonM: (other: Copy) => number): boolean =>
    matters(metresOf(own) - sum(related, commonM), countedM, leastM);
  if (countedM > 0 && leavesMuch(metresOf)) return 'longer';
  if (metresOf(own) <= leastM) return null;
  if (isTyped(own) || isTyped(standIn)) {
    // A typed start is rough, and may be no more than the form's default.
    const agrees =
      sameSport(own, standIn) && gap(metresOf(own), countedM) <= 0.25;
    return agrees && sharedMs(own.pieces, standIn.pieces) > 0 ? null : 'guess';
  }
  if (
    evidence.link(own, standIn)?.basis === 'guess' ||
    fellows.slice(0, MOST_FELLOWS).some(other => mayBeTwo(own, other, evidence))
  )
    return 'guess';
  // Only the second test reads routes.
  return leavesMuch(other => evidence.held(own, other) * metresOf(own)) &&
    leavesMuch(other => evidence.commonM(own, other))
    ? 'close'
    : null;
}

/** Two that both count, though they look alike or have much in common. The lesser one asks. */
function closeTo(
  own: Copy,
  counting: Copy[],
  evidence: Evidence,
): Copy | undefined {
  return counting.find(
    other =>
      other !== own &&
      byRank(other, own) < 0 &&
      !isBeside(other) &&
      (evidence.link(own, other)?.basis === 'lookalike'
        ? metresOf(own) > WORTH_ASKING_M
        : matters(evidence.held(own, other) * metresOf(own), metresOf(other))),
  );
}

function mayStandFor(typed: Copy, other: Copy): boolean {
  const apartMs = Math.abs(other.start - typed.start);
  const overlapMs = sharedMs(typed.pieces, other.pieces);
  const isAlike =
    sameSport(typed, other) &&
    distanceGap(typed, other) <= 0.05 &&
    timeGap(typed, other) <= 0.1;
  return isAlike
    ? apartMs < TYPED_WITHIN_MS && overlapMs < typed.spanMs / 2
    : apartMs < FROM_NOON_MS && overlapMs === 0 && mayBePartOf(other, typed);
}

/** A measured outing that a hand entry may stand for, at another hour. */
const typedAgain = (
  own: Copy,
  copies: Copy[],
  measured: SpanSet<Copy>,
): Copy | undefined =>
  measured
    .meeting(widen({ from: own.start, to: own.start }, TYPED_WITHIN_MS))
    .filter(
      other =>
        metresOf(other) > WORTH_ASKING_M &&
        !other.activity.hiddenStart &&
        other.activity.sameAs === null &&
        !copies.includes(other) &&
        mayStandFor(own, other),
    )
    .sort(byRank)[0];

function duplicatesByCounter(
  ranked: Copy[],
  standIns: StandIns,
): Map<Copy, Copy[]> {
  const duplicates = new Map<Copy, Copy[]>();
  for (const own of ranked.filter(copy => standIns.has(copy))) {
    const counter = counterOf(standIns, own);
    if (!duplicates.has(counter)) duplicates.set(counter, []);
    duplicates.get(counter)!.push(own);
  }
  return duplicates;
}

/**
 * Settles copies whose times hang together, and gives a verdict for each that has a twin or a
 * question. `measured` gives every measured copy nearby, in this group or not.
 */
export function judge(
  group: Copy[],
  groundOf: GroundOf,
  measured: () => SpanSet<Copy>,
): Map<Copy, Verdict> {
  const ranked = [...group].sort(byRank);
  const evidence = new Evidence(ranked, groundOf);
  const standIns = choose(ranked, evidence);
  const duplicates = duplicatesByCounter(ranked, standIns);
  const counting = SpanSet.of(ranked.filter(copy => !standIns.has(copy)));

  function forDuplicate(own: Copy, standIn: Copy): Verdict {
    const counter = counterOf(standIns, own);
    const about = counter.activity.id;
    const reason = reasonFor(own, standIn, counter, evidence);
    const kind =
      reason !== 'chosen' &&
      ![own, standIn, counter].some(({ activity }) => activity.sameAs) &&
      reason !== 'named' &&
      askAboutDuplicate(
        own,
        standIn,
        { counting: counting.meeting(own), fellows: duplicates.get(counter)! },
        evidence,
      );
    const question = kind ? { kind, about } : null;
    return {
      duplicateOf: about,
      twins: { reason, copies: 0, title: null, question },
    };
  }

  function forCounting(own: Copy): Verdict | null {
    const copies = duplicates.get(own) ?? [];
    const other = isAnswered(own)
      ? undefined
      : (closeTo(own, counting.meeting(own), evidence) ??
        (isTyped(own) ? typedAgain(own, copies, measured()) : undefined));
    if (copies.length === 0 && !other) return null;
    const named = isNamed(own.activity.title)
      ? undefined
      : copies.find(({ activity }) => isNamed(activity.title));
    return {
      duplicateOf: null,
      twins: {
        reason: null,
        copies: copies.length,
        title: named?.activity.title ?? null,
        question: other ? { kind: 'close', about: other.activity.id } : null,
      },
    };
  }

  const verdicts = new Map<Copy, Verdict>();
  for (const own of ranked) {
    const standIn = standIns.get(own);
    const verdict = standIn ? forDuplicate(own, standIn) : forCounting(own);
    if (verdict) verdicts.set(own, verdict);
  }
  return verdicts;
}
