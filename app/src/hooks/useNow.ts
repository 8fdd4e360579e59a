import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { serverNow } from '~/lib/clock';

/** The time, renewed at an interval. */
export function useNow(
  everyMs = 1000,
  clock: () => number = serverNow,
): number {
  const [now, setNow] = useState(clock);
  useEffect(() => {
    const timer = setInterval(() => {
      // iOS keeps timers running for the whole of a locked recording.
      if (AppState.currentState !== 'background') setNow(clock());
    }, everyMs);
    return () => clearInterval(timer);
  }, [everyMs, clock]);
  return now;
}
