import type { DistanceSport } from '@eqt/core/api/common';
import type { Fix } from '@eqt/core/track/fix';
import { drainGate, passGate, startGate } from '@eqt/core/track/gate';
import { toSample } from '@eqt/core/track/sample';
import { seaLevelM } from '@eqt/core/track/seaLevel';
import { spanWithout, type Span } from '@eqt/core/track/spans';
import { toTenths } from '@eqt/core/track/splits';
import { read } from '../db';
import { FIXES_PER_CALL, loadFixesAfter } from './fixes';
import { FOREVER, loadFinishedRecording } from './recording';

const aboveSea = (fix: Fix): Fix => ({
  ...fix,
  altM: fix.altM === null ? null : toTenths(fix.altM - seaLevelM(fix)),
});

/** Gives a segment's fixes without their outliers, a page at a time. The database is free between pages. */
async function readSegment(
  { key, sport }: { key: number; sport: DistanceSport },
  [from, to]: Span,
  take: (fixes: Fix[]) => void,
): Promise<void> {
  const gate = startGate();
  let undecided: Fix[] = [];
  for (let after: number | undefined = from - 1; after !== undefined;) {
    const since: number = after;
    const page = await read(sql => loadFixesAfter(sql, key, since, to));
    after = page[FIXES_PER_CALL - 1]?.t;
    const passed = page.flatMap(fix => passGate(gate, sport, toSample(fix)));
    if (after === undefined) passed.push(...drainGate(gate, sport));

    const times = new Set(passed.map(({ t }) => t));
    const latest = passed.at(-1)?.t ?? -Infinity;
    const fixes = undecided.concat(page);
    undecided = fixes.filter(({ t }) => t > latest);
    if (times.size) take(fixes.filter(({ t }) => times.has(t)).map(aboveSea));
  }
}

/** Gives the accepted fixes between pauses and cuts, unsmoothed, with heights above sea level. There are none if the activity was not recorded on this phone. */
export async function readRecordedSlices(
  accountId: string,
  activityId: string,
  take: (fixes: Fix[], beginsSegment: boolean) => void,
): Promise<void> {
  const recording = await read(sql =>
    loadFinishedRecording(sql, accountId, activityId),
  );
  if (!recording) return;
  const { startedAt, pauses, cuts } = recording;
  const holes = pauses.map(({ from, to }): Span => [from, to ?? FOREVER]);
  for (const span of spanWithout([startedAt, FOREVER], [...holes, ...cuts])) {
    let slices = 0;
    await readSegment(recording, span, fixes => take(fixes, slices++ === 0));
  }
}

/** The same, all at once. */
export async function recordedSegments(
  accountId: string,
  activityId: string,
): Promise<Fix[][]> {
  const segments: Fix[][] = [];
  await readRecordedSlices(accountId, activityId, (fixes, beginsSegment) => {
    if (beginsSegment) segments.push([]);
    segments.at(-1)!.push(...fixes);
  });
  return segments;
}
