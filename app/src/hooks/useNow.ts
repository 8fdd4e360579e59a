import { useEffect, useState } from 'react';
import { serverNow } from '~/lib/clock';

/** The time, renewed at an interval. */
export function useNow(
  everyMs = 1000,
  clock: () => number = serverNow,
): number {
  const [now, setNow] = useState(clock);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs, clock]);
  return now;
}
