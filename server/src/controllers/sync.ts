import { changesSchema, syncQuerySchema } from '@eqt/core/api/sync';
import { signedInEndpoints } from '../express/factories';
import { pullChanges } from '../lib/sync/pull';

export const getChanges = signedInEndpoints.build({
  shortDescription: 'What has changed since the cursor',
  input: syncQuerySchema,
  output: changesSchema,
  handler: ({ input, ctx }) =>
    pullChanges(ctx.services, ctx.athlete, input.cursor),
});
