import { ACTIVITY_LIMITS, type TrackDetail } from '../api/activities';
import { toTenths } from './splits';

type Heights = TrackDetail['heights'];

/** Heights along the way. The spacing doubles whenever there are too many. */
export type Profile = { heights: Heights; spacingM: number };

export const startProfile = (): Profile => ({ heights: [], spacingM: 10 });

/** Of every four samples keeps the lowest and the highest, so that summits and valleys survive. */
function halve(heights: Heights): Heights {
  const kept = heights.slice(0, 1);
  for (let i = 1; i < heights.length - 1; i += 4) {
    const group = heights.slice(i, Math.min(i + 4, heights.length - 1));
    const byHeight = [...group].sort((a, b) => a[1] - b[1]);
    kept.push(
      ...group.filter(one => one === byHeight[0] || one === byHeight.at(-1)),
    );
  }
  return [...kept, ...heights.slice(-1)];
}

export function extendProfile(
  profile: Profile,
  distanceM: number,
  altM: number,
): void {
  const { heights } = profile;
  // The newest sample moves along with the athlete until it is a full spacing from the one before.
  const [before, newest] = heights.slice(-2);
  if (before && newest && newest[0] - before[0] < profile.spacingM)
    heights.pop();
  heights.push([Math.round(distanceM), toTenths(altM)]);
  if (heights.length > ACTIVITY_LIMITS.heights) {
    profile.heights = halve(heights);
    profile.spacingM *= 2;
  }
}

/** The height at a distance along the way, level beyond either end. */
export function heightAt(heights: Heights, distanceM: number): number {
  const index = heights.findIndex(([atM]) => atM > distanceM);
  const [before, after] = [heights[index - 1], heights.at(index)];
  if (!before || !after) return after?.[1] ?? 0;
  const share = (distanceM - before[0]) / (after[0] - before[0]);
  return before[1] + (after[1] - before[1]) * share;
}

/** The profile between two distances, moved to begin at `startM`. */
export function heightsBetween(
  heights: Heights,
  fromM: number,
  toM: number,
  startM: number,
): Heights {
  if (!heights.length) return [];
  const edge = (atM: number): Heights[number] => [
    atM,
    toTenths(heightAt(heights, atM)),
  ];
  const inner = heights.filter(sample => sample[0] > fromM && sample[0] < toM);
  return [edge(fromM), ...inner, edge(toM)].map(sample => [
    Math.round(sample[0] - fromM + startM),
    sample[1],
  ]);
}

export const thinHeights = (heights: Heights): Heights =>
  heights.length > ACTIVITY_LIMITS.heights ? halve(heights) : heights;
