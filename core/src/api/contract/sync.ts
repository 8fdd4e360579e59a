import { changesSchema, syncQuerySchema } from '../sync';
import type { Calls } from './types';

export const syncCalls = {
  getChanges: {
    route: 'get /sync',
    summary: 'What has changed since the cursor',
    input: syncQuerySchema,
    output: changesSchema,
  },
} satisfies Calls;
