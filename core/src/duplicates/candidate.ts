import type { Activity } from '../api/activities';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time';
import { lengthMs, sharedMs, withoutGaps, type Span } from './spans';

export type Matchable = Pick<
  Activity,
  | 'id'
  | 'sport'
  | 'source'
  | 'startedAt'
  | 'endedAt'
  | 'movingSec'
  | 'distanceM'
  | 'pauses'
  | 'hiddenStart'
  | 'choice'
  | 'deletedAt'
>;

/** An activity that can match another. For a hidden start, the span is its local day. */
export interface Candidate extends Span {
  activity: Matchable;
  kind: 'recording' | 'import' | 'hidden';
  pieces: Span[];
  /** An import with long pauses at unknown times. */
  loose: boolean;
}

export const ANCHOR_MS = 10 * MINUTE_MS;
const SAME_DISTANCE = 0.05;
const RUNAWAY_MS = 7 * DAY_MS;

const parseSpan = (from: string, to: string): Span => ({
  from: Date.parse(from),
  to: Date.parse(to),
});

function toCandidate(activity: Matchable): Candidate | null {
  const { source, sport, distanceM } = activity;
  if (activity.deletedAt || activity.choice === 'both') return null;
  if (source === 'manual' || sport === 'strength') return null;
  if (distanceM === 0 && (source === 'gps' || activity.hiddenStart))
    return null;

  const whole = parseSpan(activity.startedAt, activity.endedAt);
  if (activity.hiddenStart) {
    const from = whole.from - SECOND_MS;
    const to = from + DAY_MS;
    return { activity, kind: 'hidden', from, to, pieces: [], loose: false };
  }
  const recorded = source === 'gps';
  const pauses = recorded ? activity.pauses : [];
  const pieces = withoutGaps(
    whole,
    pauses.map(pause => parseSpan(pause.from, pause.to)),
  );
  if (pieces.length === 0) return null;
  return {
    activity,
    kind: recorded ? 'recording' : 'import',
    from: whole.from,
    to: whole.to,
    pieces,
    loose: !recorded && lengthMs(pieces) > 2 * activity.movingSec * SECOND_MS,
  };
}

export const toCandidates = (activities: Matchable[]): Candidate[] =>
  activities.flatMap(activity => toCandidate(activity) ?? []);

/** The longer distance first, then the lower id. */
export const byRank = (
  { activity: a }: Candidate,
  { activity: b }: Candidate,
): number => b.distanceM - a.distanceM || (a.id < b.id ? -1 : 1);

export const isChosen = (candidate: Candidate): boolean =>
  candidate.activity.choice === 'instead';

/** A watch left on for over a week: what happened meanwhile has nothing to do with it. */
export const isRunaway = (candidate: Candidate): boolean =>
  candidate.loose && candidate.to - candidate.from > RUNAWAY_MS;

export const startTogether = (a: Span, b: Span): boolean =>
  Math.abs(a.from - b.from) <= ANCHOR_MS;

const mayCover = (cover: Candidate, covered: Candidate): boolean =>
  cover.activity.distanceM > 0 &&
  (!(cover.loose || isRunaway(covered)) ||
    startTogether(cover, covered) ||
    Math.abs(cover.to - covered.to) <= ANCHOR_MS);

export const overlapMs = (own: Candidate, others: Candidate[]): number =>
  sharedMs(
    own.pieces,
    others.flatMap(other => (mayCover(other, own) ? other.pieces : [])),
  );

export const isCovered = (own: Candidate, others: Candidate[]): boolean =>
  2 * overlapMs(own, others) > lengthMs(own.pieces);

export const sameSportAndDistance = (
  { activity: a }: Candidate,
  { activity: b }: Candidate,
): boolean =>
  a.sport === b.sport &&
  Math.abs(a.distanceM - b.distanceM) <=
    SAME_DISTANCE * Math.max(a.distanceM, b.distanceM);

/** Whether the two can't both count. */
export const clash = (a: Candidate, b: Candidate): boolean =>
  isCovered(a, [b]) || isCovered(b, [a]);
