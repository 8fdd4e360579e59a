import {
  attemptInputSchema,
  attemptSchema,
  cancellationSchema,
  windowProofSchema,
} from '@eqt/core/api/challenges';
import { byIdSchema } from '@eqt/core/api/common';
import { signedInEndpoints } from '../express/factories';
import { cancel, prove, start } from '../lib/challenges/attempts';
import { takeTurn } from '../lib/db/withAthlete';

export const putAttempt = signedInEndpoints.build({
  shortDescription: 'Start or schedule a challenge',
  input: attemptInputSchema.extend(byIdSchema.shape),
  output: attemptSchema,
  handler: ({ input, ctx: { services, athlete } }) =>
    takeTurn(services, athlete.id, (tx, turn) => start(tx, turn, input)),
});

export const postWindowResult = signedInEndpoints.build({
  shortDescription: 'Report what was done in one window',
  input: windowProofSchema.extend(byIdSchema.shape),
  output: attemptSchema,
  handler: ({ input, ctx: { services, athlete } }) =>
    takeTurn(services, athlete.id, (tx, turn) => prove(tx, turn, input)),
});

export const postCancellation = signedInEndpoints.build({
  shortDescription: 'Cancel an attempt',
  input: cancellationSchema.extend(byIdSchema.shape),
  output: attemptSchema,
  handler: ({ input, ctx: { services, athlete } }) =>
    takeTurn(services, athlete.id, (tx, turn) => cancel(tx, turn, input)),
});
