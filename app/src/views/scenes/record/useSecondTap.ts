import { useState } from 'react';
import type { LiveRecording } from '~/lib/recorder/live';

const DOUBLE_TAP_MS = 700;

/** Pause and Finish appear where Start was. Tells whether a tap on them is the second half of a double tap on Start. */
export function useSecondTap(live: LiveRecording): () => boolean {
  const [shownAt] = useState(() => performance.now());
  return () =>
    live.figures.distanceM === 0 && performance.now() - shownAt < DOUBLE_TAP_MS;
}
