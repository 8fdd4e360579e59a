import {
  byRank,
  isChosen,
  sameSportAndDistance,
  type Candidate,
} from './candidate';
import { SpanSet } from './spanSet';
import type { Twins } from './timed';

const gapM = (a: Candidate, b: Candidate): number =>
  Math.abs(a.activity.distanceM - b.activity.distanceM);

export function countingTwin(twins: Twins, candidate: Candidate): Candidate {
  const twin = twins.get(candidate);
  return twin ? countingTwin(twins, twin) : candidate;
}

/** Adds to `twins` the matches of imports whose start time is hidden: by day, sport and distance. */
export function settleHidden(ranked: Candidate[], twins: Twins): void {
  const hidden = ranked.filter(each => each.kind === 'hidden');
  if (hidden.length === 0) return;
  const known = new SpanSet(
    ranked,
    ranked.filter(each => each.kind !== 'hidden'),
  );
  const chosenFirst = [
    ...hidden.filter(isChosen),
    ...hidden.filter(each => !isChosen(each)),
  ];
  for (const own of chosenFirst) {
    const [match] = known
      .meeting(own)
      .filter(other => other.from >= own.from)
      .filter(other => sameSportAndDistance(own, other))
      .sort((a, b) => gapM(own, a) - gapM(own, b) || byRank(a, b));
    const twin = match && countingTwin(twins, match);
    if (twin && !isChosen(own)) {
      twins.set(own, twin);
    } else {
      if (twin && !isChosen(twin)) twins.set(twin, own);
      known.add(own);
    }
  }
}
