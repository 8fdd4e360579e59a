import {
  attemptInputSchema,
  attemptSchema,
  cancellationSchema,
  windowProofSchema,
} from '../challenges';
import { byIdSchema } from '../common';
import type { Calls } from './types';

export const challengeCalls = {
  startAttempt: {
    route: 'put /attempts/:id',
    summary: 'Start or schedule a challenge',
    input: attemptInputSchema.extend(byIdSchema.shape),
    output: attemptSchema,
  },
  reportWindow: {
    route: 'post /attempts/:id/results',
    summary: 'Report what was done in one window',
    input: windowProofSchema.extend(byIdSchema.shape),
    output: attemptSchema,
  },
  cancelAttempt: {
    route: 'post /attempts/:id/cancel',
    summary: 'Cancel an attempt',
    input: cancellationSchema.extend(byIdSchema.shape),
    output: attemptSchema,
  },
} satisfies Calls;
