import {
  byRank,
  isBeside,
  isChosen,
  isStill,
  looksCropped,
  type Copy,
} from './copy';
import type { Evidence } from './evidence';
import { SpanSet } from './spanSet';
import { sharedMs, spansMeet } from './spans';

/** Each copy that is set aside, with one that stands in its place. */
export type StandIns = Map<Copy, Copy>;

/** A source gives way to those above it that cover its time. */
const TIER = { gps: 2, strava: 1, file: 1, manual: 0 } as const;

/** Stops at lights and gates don't shorten what a recording covers. */
const WITH_SHORT_STOPS = 1.1;

/** Two separate outings can't both be most of one copy. */
const MOST_CLAIMED = 1.3;

const tierOf = (copy: Copy): number => TIER[copy.activity.source];

const wasLeftLying = (copy: Copy): boolean => isStill(copy) && copy.loose;

export function counterOf(standIns: StandIns, copy: Copy): Copy {
  let counter = copy;
  while (standIns.has(counter)) counter = standIns.get(counter)!;
  return counter;
}

const most = (copies: Copy[], amount: (copy: Copy) => number): Copy =>
  [...copies].sort((a, b) => amount(b) - amount(a) || byRank(a, b))[0]!;

/** The specification's rule: an import is skipped when recordings hold over half of its time. */
function coversOfTime(own: Copy, above: Copy[], evidence: Evidence): Copy[] {
  const covers = above.filter(
    other =>
      sharedMs(own.pieces, other.pieces) > 0 &&
      (!other.loose || evidence.held(own, other) > 0),
  );
  const coveredMs = Math.min(
    sharedMs(
      own.pieces,
      covers.flatMap(cover => cover.pieces),
    ),
    covers.reduce((ms, cover) => ms + WITH_SHORT_STOPS * cover.movingMs, 0),
  );
  return 2 * coveredMs > own.spanMs ? covers : [];
}

/** Each copy counts unless those taken before it cover it, or it would hide one that the athlete chose. */
function takeInOrder(ranked: Copy[], evidence: Evidence): StandIns {
  const standIns: StandIns = new Map();
  const taken = new SpanSet(ranked);
  const claimants = new Map<Copy, Copy>();
  const isClaimed = (other: Copy, own: Copy): boolean => {
    const claimant = claimants.get(other);
    return (
      claimant !== undefined &&
      evidence.link(own, other)?.basis !== 'time' &&
      !evidence.clash(own, claimant) &&
      evidence.held(other, own) + evidence.held(other, claimant) > MOST_CLAIMED
    );
  };
  for (const own of ranked) {
    const others = taken.meeting(own).filter(other => !isClaimed(other, own));
    const twin = evidence.isCovered(own, others)
      ? most(others, other => evidence.fit(own, other))
      : others.find(other => isChosen(other) && evidence.overrules(other, own));
    if (!twin) {
      taken.add(own);
      continue;
    }
    standIns.set(own, twin);
    if (!claimants.has(twin)) claimants.set(twin, own);
  }
  return standIns;
}

/** A copy whose distance ranks it high may still lie within the time of one taken later. It then goes last. */
function byRankThenTime(ranked: Copy[], evidence: Evidence): StandIns {
  const standIns = takeInOrder(ranked, evidence);
  const counting = ranked.filter(copy => !standIns.has(copy));
  const set = SpanSet.of(counting);
  const isWithin = (own: Copy): boolean =>
    !isChosen(own) &&
    evidence.isCovered(
      own,
      set.meeting(own).filter(other => other !== own),
    );
  const last = new Set(counting.filter(isWithin));
  if (last.size === 0) return standIns;
  return takeInOrder(
    [...ranked.filter(copy => !last.has(copy)), ...last],
    evidence,
  );
}

/** Only a copy that counts can cover another, so this repeats without those that turn out not to. */
function byTierThenRank(ranked: Copy[], evidence: Evidence): StandIns {
  let able = ranked.filter(
    copy => copy.activity.distanceM > 0 && !wasLeftLying(copy),
  );
  for (;;) {
    const aboveTier = [0, 1, 2].map(tier =>
      SpanSet.of(able.filter(copy => tierOf(copy) > tier)),
    );
    const covered = new Map<Copy, Copy[]>();
    for (const own of ranked) {
      if (isChosen(own)) continue;
      const above = aboveTier[tierOf(own)]!.meeting(own);
      const covers = coversOfTime(own, above, evidence);
      if (covers.length > 0) covered.set(own, covers);
    }
    const standIns = byRankThenTime(
      ranked.filter(own => !covered.has(own)),
      evidence,
    );
    for (const [own, covers] of covered) {
      standIns.set(
        own,
        most(covers, cover => sharedMs(own.pieces, cover.pieces)),
      );
    }
    const fallen = new Set(
      [...covered.values()].flat().filter(cover => standIns.has(cover)),
    );
    if (fallen.size === 0) return standIns;
    able = able.filter(copy => !fallen.has(copy));
  }
}

/** The athlete may have cropped, named or re-typed an outing on Strava, so its raw file follows that row. */
function rawFiles(ranked: Copy[], evidence: Evidence): StandIns {
  const files = ranked.filter(
    copy => copy.activity.source === 'file' && !isChosen(copy),
  );
  const standIns: StandIns = new Map();
  if (files.length === 0) return standIns;
  const rows = SpanSet.of(
    ranked.filter(
      ({ activity }) => activity.source === 'strava' && activity.distanceM > 0,
    ),
  );
  for (const file of files) {
    const same = rows.meeting(file).filter(row => evidence.clash(file, row));
    if (same.length === 0) continue;
    standIns.set(
      file,
      most(
        same,
        row => Number(looksCropped(file, row)) + evidence.held(file, row),
      ),
    );
  }
  return standIns;
}

function byRule(ranked: Copy[], evidence: Evidence): StandIns {
  const raw = rawFiles(ranked, evidence);
  const rest = ranked.filter(copy => !raw.has(copy));
  return new Map([...raw, ...byTierThenRank(rest, evidence)]);
}

const chosenFirst = (a: Copy, b: Copy): number =>
  Number(isChosen(b)) - Number(isChosen(a)) || byRank(a, b);

/** "Same outing as" joins whatever counts for each of the two. */
function joinNamed(ranked: Copy[], standIns: StandIns): void {
  const byId = new Map(ranked.map(copy => [copy.activity.id, copy]));
  for (const own of ranked) {
    const named = byId.get(own.activity.sameAs ?? '');
    if (!named || !spansMeet(own, { from: named.start, to: named.latestEnd }))
      continue;
    const [kept, other] = [own, named]
      .map(copy => counterOf(standIns, copy))
      .sort(chosenFirst);
    const countBoth = [kept!, other!].some(isBeside);
    if (kept !== other && !countBoth) standIns.set(other!, kept!);
  }
}

/** Decides which of some copies count. */
export function choose(copies: Copy[], evidence: Evidence): StandIns {
  const ranked = [...copies].sort(chosenFirst);
  const standIns = byRule(
    ranked.filter(copy => !isBeside(copy)),
    evidence,
  );
  joinNamed(ranked, standIns);
  return standIns;
}
