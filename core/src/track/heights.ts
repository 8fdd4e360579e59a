// What a saved activity shows of its ups and downs.
import type { Activity, Split, TrackDetail } from '../api/activities';
import { firstPoint } from './line';
import { heightAt } from './profile';
import { seaLevelM } from './seaLevel';
import type { Figures } from './splits';

/** Splits saved without their descent get it from the profile. */
export function withDescent(
  splits: Split[],
  heights: TrackDetail['heights'],
): Figures[] {
  let toM = 0;
  return splits.map(split => {
    const fromM = toM;
    toM += split.distanceM;
    const elevLossM =
      split.elevLossM ??
      split.elevGainM - (heightAt(heights, toM) - heightAt(heights, fromM));
    return { ...split, elevLossM: Math.max(0, elevLossM) };
  });
}

/** The climb less the net rise, so that it agrees with a climb that a file stated. Null without heights. */
export function descentM({
  elevGainM,
  detail,
}: Pick<Activity, 'elevGainM' | 'detail'>): number | null {
  if (!detail?.heights.length) return null;
  const riseM = withDescent(detail.kmSplits, detail.heights).reduce(
    (sum, split) => sum + split.elevGainM - split.elevLossM,
    0,
  );
  return Math.max(0, elevGainM - riseM);
}

/** Files and Strava give heights above sea level already. */
export function heightsAboveSea({
  source,
  polyline,
  detail,
}: Pick<Activity, 'source' | 'polyline' | 'detail'>): TrackDetail['heights'] {
  const start = source === 'gps' && firstPoint(polyline);
  const seaM = start ? seaLevelM(start) : 0;
  return (detail?.heights ?? []).map(([atM, altM]) => [atM, altM - seaM]);
}
