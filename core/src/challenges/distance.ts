import type { Activity } from '../api/activities';
import {
  lengthMs,
  sharedMs,
  withoutGaps,
  type Span,
} from '../duplicates/spans';
import { SECOND_MS } from '../time';

type Run = Pick<
  Activity,
  'sport' | 'source' | 'hiddenStart' | 'duplicateOf' | 'deletedAt'
>;

/** A typed run proves nothing about its time, and neither does one with a hidden start. */
export const countsForWindows = (run: Run): boolean =>
  run.sport === 'run' &&
  run.source !== 'manual' &&
  !run.hiddenStart &&
  !run.duplicateOf &&
  !run.deletedAt;

/** When it was under way, by the server's clock. */
export function spansOf(run: Activity): Span[] {
  const offset = run.detail?.clockOffsetMs ?? 0;
  const span = (from: string, to: string): Span => ({
    from: Date.parse(from) + offset,
    to: Date.parse(to) + offset,
  });
  return withoutGaps(
    span(run.startedAt, run.endedAt),
    run.pauses.map(({ from, to }) => span(from, to)),
  );
}

/**
 * What the runs covered within a span. One that crosses its edge is split by time. Its standing time
 * may all lie on this side, so it is taken off here: no metre can then pass two windows.
 */
export function distanceWithin(runs: Activity[], span: Span): number {
  let metres = 0;
  for (const run of runs) {
    const pieces = spansOf(run);
    const whole = lengthMs(pieces);
    const moving = Math.min(whole, run.movingSec * SECOND_MS || whole);
    const inside = sharedMs(pieces, [span]) - (whole - moving);
    if (inside > 0) metres += (run.distanceM * inside) / moving;
  }
  return metres;
}
