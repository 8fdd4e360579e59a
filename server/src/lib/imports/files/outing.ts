import type { Fix } from '@eqt/core/track/fix';
import { FILE_LIMITS } from './limits';
import { Unreadable } from './problems';

/** What a file or an archive's row states about an activity; null where it is silent. */
export interface Stated {
  title: string | null;
  sportName: string | null;
  startMs: number | null;
  endMs: number | null;
  distanceM: number | null;
  movingSec: number | null;
  elevGainM: number | null;
}

/** One activity of a file, whatever its format. */
export interface Outing extends Stated {
  /** The format has a fixed list of sports, so a name that we don't know is another sport. */
  namesFixedSport?: boolean;
  deviceName: string | null;
  /** One list of fixes for each stretch between pauses. */
  segments: Fix[][];
}

export interface FileContents {
  outings: Outing[];
  /** It holds a planned route, or a track with no times. */
  hasRoute: boolean;
  /** For the report. */
  note?: string;
}

export const emptyOuting = (): Outing => ({
  title: null,
  sportName: null,
  startMs: null,
  endMs: null,
  distanceM: null,
  movingSec: null,
  elevGainM: null,
  deviceName: null,
  segments: [],
});

/** Whether a device's own odometer went clearly further than its summary says. */
export const outrunsSummary = (recordedM: number, statedM: number): boolean =>
  recordedM > 1.05 * statedM + 100;

export function checkCount(count: number, of: 'points' | 'outings'): void {
  if (count <= FILE_LIMITS[of]) return;
  const limit = FILE_LIMITS[of].toLocaleString('en');
  throw new Unreadable(
    `It has more than ${limit} ${of === 'points' ? 'points' : 'activities'}. Split it and import the parts.`,
  );
}
