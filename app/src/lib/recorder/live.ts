import type { DistanceSport } from '@eqt/core/api/common';
import type { RouteLine } from '@eqt/core/track/line';
import type { LiveFigures, Outline } from '@eqt/core/track/track';

/** What the screens see of the open recording. */
export interface LiveRecording {
  id: string;
  accountId: string;
  sport: DistanceSport;
  startedAt: number;
  /** Added to the phone's clock, it gives the recording's own time, which all these times are in. */
  clockShiftMs: number;
  pausedAt: number | null;
  /** The app was closed on it, and it has not been resumed since. */
  recovered: boolean;
  /** It was running when the app was closed. */
  cutOff: boolean;
  /** Fixes or a pause wait in memory, because a write failed. */
  unsaved: boolean;
  /** `Date.now()` at the last usable fix, or at Start or Resume if that is later. */
  heardAt: number;
  /** Fixes arrive, and none of late was usable. */
  weakSignal: boolean;
  figures: LiveFigures;
  /** Worked out on demand, since nothing is drawn while the phone is locked. */
  line: () => RouteLine[];
  outline: () => Outline;
}

/** Undefined until the database has been read. */
let live: LiveRecording | null | undefined;
const listeners = new Set<() => void>();

export const getLive = (): LiveRecording | null | undefined => live;

export function publishLive(next: LiveRecording | null): void {
  live = next;
  listeners.forEach(listener => listener());
}

export function subscribeToLive(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
