import type { DistanceSport } from '@eqt/core/api/common';
import type { Fix } from '@eqt/core/track/fix';
import { drainGate, passGate, startGate } from '@eqt/core/track/gate';
import { toSample } from '@eqt/core/track/sample';
import { seaLevelM } from '@eqt/core/track/seaLevel';
import { spanWithout, type Span } from '@eqt/core/track/spans';
import { toTenths } from '@eqt/core/track/splits';
import { read } from '../db';
import type { Sql } from '../db/database';
import { FIXES_PER_CALL, loadFixesAfter } from './fixes';
import { FOREVER, loadFinishedRecording } from './recording';

async function loadBetween(
  sql: Sql,
  key: number,
  from: number,
  to: number,
): Promise<Fix[]> {
  const pages: Fix[][] = [];
  for (let after: number | undefined = from - 1; after !== undefined;) {
    const page: Fix[] = await loadFixesAfter(sql, key, after, to);
    pages.push(page);
    after = page[FIXES_PER_CALL - 1]?.t;
  }
  return pages.flat();
}

function withoutOutliers(sport: DistanceSport, fixes: Fix[]): Fix[] {
  const gate = startGate();
  const passed = fixes.flatMap(fix => passGate(gate, sport, toSample(fix)));
  const times = new Set(
    [...passed, ...drainGate(gate, sport)].map(({ t }) => t),
  );
  return fixes.filter(({ t }) => times.has(t));
}

const aboveSea = (fix: Fix): Fix => ({
  ...fix,
  altM: fix.altM === null ? null : toTenths(fix.altM - seaLevelM(fix)),
});

/** The accepted fixes between pauses and cuts, unsmoothed, with heights above sea level. Empty if the activity was not recorded on this phone. */
export const recordedSegments = (
  accountId: string,
  activityId: string,
): Promise<Fix[][]> =>
  read(async sql => {
    const recording = await loadFinishedRecording(sql, accountId, activityId);
    if (!recording) return [];
    const { key, sport, startedAt, pauses, cuts } = recording;
    const holes = pauses.map(({ from, to }): Span => [from, to ?? FOREVER]);
    const segments: Fix[][] = [];
    for (const [from, to] of spanWithout(
      [startedAt, FOREVER],
      [...holes, ...cuts],
    )) {
      const fixes = await loadBetween(sql, key, from, to);
      segments.push(withoutOutliers(sport, fixes).map(aboveSea));
    }
    return segments.filter(fixes => fixes.length);
  });
