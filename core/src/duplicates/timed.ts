import { SECOND_MS } from '../time';
import {
  clash,
  isChosen,
  isCovered,
  overlapMs,
  byRank,
  sameSportAndDistance,
  startTogether,
  type Candidate,
} from './candidate';
import { SpanSet } from './spanSet';

/** Each duplicate, with the activity that counts in its place. */
export type Twins = Map<Candidate, Candidate>;

type Verdict = (own: Candidate, others: Candidate[]) => boolean;

/** A watch left running is mostly outside its twin, so its moving time is what must be covered. */
const isCoveredImport: Verdict = (own, others) =>
  isCovered(own, others) ||
  (own.loose &&
    others.some(
      other =>
        startTogether(own, other) &&
        sameSportAndDistance(own, other) &&
        2 * overlapMs(own, [other]) > own.activity.movingSec * SECOND_MS,
    ));

function takeInOrder(ranked: Candidate[], loses: Verdict): Candidate[] {
  if (ranked.length < 2) return ranked;
  const taken = new SpanSet(ranked);
  return ranked.filter(own => {
    if (loses(own, taken.meeting(own))) return false;
    taken.add(own);
    return true;
  });
}

function survivors(
  candidates: Candidate[],
  rivals: Candidate[],
  loses: Verdict,
): Candidate[] {
  if (rivals.length === 0) return candidates;
  const set = new SpanSet(rivals, rivals);
  return candidates.filter(own => !loses(own, set.meeting(own)));
}

function countingByRule(ranked: Candidate[]): Candidate[] {
  const allImports = ranked.filter(each => each.kind === 'import');
  let recordings = takeInOrder(
    ranked.filter(each => each.kind === 'recording'),
    isCovered,
  );
  for (;;) {
    const imports = takeInOrder(
      survivors(allImports, recordings, isCovered),
      isCoveredImport,
    );
    const remaining = survivors(recordings, imports, isCovered);
    if (remaining.length === recordings.length) {
      return [...recordings, ...imports];
    }
    recordings = remaining;
  }
}

function closest(own: Candidate, others: Candidate[]): Candidate | undefined {
  return others
    .map(other => ({
      other,
      // A chosen activity also sets aside those that would have covered it.
      shared:
        overlapMs(own, [other]) ||
        (isChosen(other) ? overlapMs(other, [own]) : 0),
    }))
    .filter(({ shared }) => shared > 0)
    .sort((a, b) => b.shared - a.shared || byRank(a.other, b.other))[0]?.other;
}

function pairUp(ranked: Candidate[], counting: Candidate[]): Twins {
  const counts = new Set(counting);
  const set = new SpanSet(ranked, counting);
  const duplicates = ranked.filter(own => {
    if (counts.has(own)) return false;
    if (closest(own, set.meeting(own))) return true;
    // All that covered it was set aside in turn, so nothing else holds its kilometres.
    set.add(own);
    return false;
  });
  return new Map(duplicates.map(own => [own, closest(own, set.meeting(own))!]));
}

/** Settles activities whose times are known, given in order of rank. */
export function settleTimed(ranked: Candidate[]): Twins {
  const byRule = pairUp(ranked, countingByRule(ranked));
  const chosen = takeInOrder(ranked.filter(isChosen), (own, others) =>
    others.some(other => clash(own, other)),
  );
  if (chosen.length === 0) return byRule;

  const isTaken = new Set(chosen);
  const overruled = new Set(chosen.map(own => byRule.get(own)));
  const rest = survivors(
    ranked.filter(own => !isTaken.has(own) && !overruled.has(own)),
    chosen,
    (own, others) =>
      isCovered(own, others) || others.some(other => clash(own, other)),
  );
  return pairUp(ranked, [...chosen, ...countingByRule(rest)]);
}
