import { changesSchema, handBackSchema, syncQuerySchema } from '../sync';
import type { Calls } from './types';

export const syncCalls = {
  getChanges: {
    route: 'get /sync',
    summary: 'What has changed since the cursor',
    input: syncQuerySchema,
    output: changesSchema,
  },
  handBack: {
    route: 'post /sync/hand-back',
    summary: 'Give a restored server the rows that it has lost',
    input: handBackSchema,
  },
} satisfies Calls;
