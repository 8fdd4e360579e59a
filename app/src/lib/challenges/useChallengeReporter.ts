import { useEffect } from 'react';
import { commit } from '../data/commit';
import { reportRecorded } from './attemptWrites';
import { useChallenges } from './useChallenges';

/** Queues each window's result as soon as the recordings prove it. */
export function useChallengeReporter(): void {
  const { data } = useChallenges();
  useEffect(() => {
    // The recording keeps the proof, so a report that fails is made again at the next reading.
    if (data?.unreported) commit(reportRecorded).catch(() => {});
  }, [data]);
}
