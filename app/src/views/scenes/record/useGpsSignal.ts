import { SECOND_MS } from '@eqt/core/time';
import type { Fix } from '@eqt/core/track/fix';
import { useEffect, useState } from 'react';
import { watchFixes } from '~/lib/location/watch';

const FRESH_FOR_MS = 15 * SECOND_MS;

/** The newest fix, while it is fresh. Watching also warms the GPS up for Start. */
export function useGpsSignal(allowed: boolean): Fix | undefined {
  const [fix, setFix] = useState<Fix>();
  useEffect(() => {
    if (!allowed) return;
    let expiry: ReturnType<typeof setTimeout>;
    const stop = watchFixes(fixes => {
      setFix(fixes.at(-1));
      clearTimeout(expiry);
      expiry = setTimeout(() => setFix(undefined), FRESH_FOR_MS);
    });
    return () => {
      stop();
      clearTimeout(expiry);
    };
  }, [allowed]);
  return allowed ? fix : undefined;
}
