import type { syncCalls } from '@eqt/core/api/contract/sync';
import { commitChange } from '../lib/changes/apply';
import { readRestoredAt } from '../lib/installation';
import { pullChanges } from '../lib/sync/pull';
import type { Handlers } from './types';

export const syncHandlers: Handlers<typeof syncCalls> = {
  getChanges: ({ input, services, athlete }) =>
    pullChanges(services, athlete, input),

  handBack: async ({ input, services, athlete }) =>
    commitChange(services, athlete.id, {
      type: 'handBack',
      ...input,
      restoredAt: await readRestoredAt(services.db, services.clock.now()),
    }),
};
