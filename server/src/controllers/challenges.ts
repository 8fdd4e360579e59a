import type { challengeCalls } from '@eqt/core/api/contract/challenges';
import { changing } from './changes';
import type { Handlers } from './types';

export const challengeHandlers: Handlers<typeof challengeCalls> = {
  startAttempt: changing('startAttempt'),
  reportWindow: changing('reportWindow'),
  cancelAttempt: changing('cancelAttempt'),
};
