import { useEffect } from 'react';
import { useAppState } from '~/store';
import { commit } from '../data/commit';
import { reportRecorded, withdrawMisdated } from './attemptWrites';
import { useChallenges } from './useChallenges';

/** The recordings keep the proof, so whatever fails here is tried again at the next reading. */
const retryLater = (): void => {};

/** Queues each window's result as soon as the recordings prove it. */
export function useChallengeReporter(): void {
  const { data } = useChallenges();
  const offsetMs = useAppState(state => state.connection.offsetMs);
  const refused = useAppState(state =>
    state.queue.entries.some(entry => entry.refusal !== null),
  );

  useEffect(() => {
    if (data?.unreported) commit(reportRecorded).catch(retryLater);
  }, [data]);
  useEffect(() => {
    if (refused) commit(withdrawMisdated).catch(retryLater);
  }, [refused, offsetMs]);
}
