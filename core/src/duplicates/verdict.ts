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
  sameSport,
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
const WORTH_ASKING_M = 1000;

/** A typed start may be the form's default, or the wrong half of the day. */
const TYPED_WITHIN_MS = 13 * HOUR_MS;

const metresOf = ({ activity }: Copy): number => activity.distanceM;

const matters = (metres: number, besideM: number): boolean =>
  metres > WORTH_ASKING_M && metres > besideM / 10;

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

function askAboutDuplicate(
  own: Copy,
  standIn: Copy,
  counting: Copy[],
  evidence: Evidence,
): NonNullable<Question>['kind'] | null {
  if (isRawFileOf(own, standIn) && looksCropped(own, standIn)) return null;
  const related = counting.filter(other => evidence.held(own, other) > 0);
  const countedM = related.reduce((sum, other) => sum + metresOf(other), 0);
  if (countedM > 0 && matters(metresOf(own) - countedM, countedM))
    return 'longer';
  if (metresOf(own) <= WORTH_ASKING_M) return null;
  if (isTyped(own) || isTyped(standIn)) {
    // A typed start is rough, and may be no more than the form's default.
    const agrees =
      sameSport(own, standIn) && gap(metresOf(own), countedM) <= 0.25;
    return agrees && sharedMs(own.pieces, standIn.pieces) > 0 ? null : 'guess';
  }
  if (evidence.link(own, standIn)?.basis === 'guess') return 'guess';
  const heldM = related.reduce(
    (sum, other) => sum + evidence.commonM(own, other),
    0,
  );
  return matters(metresOf(own) - heldM, countedM) ? 'close' : null;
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

/** A measured outing that a hand entry may stand for, at another hour. */
const typedAgain = (own: Copy, measured: SpanSet<Copy>): Copy | undefined =>
  measured
    .meeting(widen({ from: own.start, to: own.start }, TYPED_WITHIN_MS))
    .filter(
      other =>
        Math.abs(other.start - own.start) < TYPED_WITHIN_MS &&
        !other.activity.hiddenStart &&
        other.activity.sameAs === null &&
        sharedMs(own.pieces, other.pieces) < own.spanMs / 2 &&
        sameSport(own, other) &&
        distanceGap(own, other) <= 0.05 &&
        gap(own.movingMs, other.movingMs) <= 0.1,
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
      askAboutDuplicate(own, standIn, counting.meeting(own), evidence);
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
        (isTyped(own) ? typedAgain(own, measured()) : undefined));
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
