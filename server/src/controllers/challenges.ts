import type { challengeCalls } from '@eqt/core/api/contract/challenges';
import { cancel, prove, start } from '../lib/challenges/attempts';
import { takeTurn } from '../lib/db/withAthlete';
import type { Handlers } from './types';

export const challengeHandlers: Handlers<typeof challengeCalls> = {
  startAttempt: ({ input, services, athlete }) =>
    takeTurn(services, athlete.id, (tx, turn) => start(tx, turn, input)),

  reportWindow: ({ input, services, athlete }) =>
    takeTurn(services, athlete.id, (tx, turn) => prove(tx, turn, input)),

  cancelAttempt: ({ input, services, athlete }) =>
    takeTurn(services, athlete.id, (tx, turn) => cancel(tx, turn, input)),
};
