import type { syncCalls } from '@eqt/core/api/contract/sync';
import { pullChanges } from '../lib/sync/pull';
import type { Handlers } from './types';

export const syncHandlers: Handlers<typeof syncCalls> = {
  getChanges: ({ input, services, athlete }) =>
    pullChanges(services, athlete, input.cursor),
};
