import {
  attemptInputSchema,
  attemptSchema,
  cancellationSchema,
  windowProofSchema,
} from '../challenges';
import { aboutRow } from '../stamps';
import type { Calls } from './types';

export const challengeCalls = {
  startAttempt: {
    route: 'put /attempts/:id',
    summary: 'Start or schedule a challenge',
    input: attemptInputSchema.extend(aboutRow),
    output: attemptSchema,
  },
  reportWindow: {
    route: 'post /attempts/:id/results',
    summary: 'Report what was done in one window',
    input: windowProofSchema.extend(aboutRow),
    output: attemptSchema,
  },
  cancelAttempt: {
    route: 'post /attempts/:id/cancel',
    summary: 'Cancel an attempt',
    input: cancellationSchema.extend(aboutRow),
    output: attemptSchema,
  },
} satisfies Calls;
