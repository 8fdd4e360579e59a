import { byIdSchema } from '@eqt/core/api/common';
import {
  expeditionInputSchema,
  expeditionSchema,
} from '@eqt/core/api/expeditions';
import { signedInEndpoints } from '../express/factories';
import { takeTurn } from '../lib/db/withAthlete';
import { saveExpedition } from '../lib/quests/expeditions';

export const putExpedition = signedInEndpoints.build({
  shortDescription: 'Save an expedition and join it',
  input: expeditionInputSchema.extend(byIdSchema.shape),
  output: expeditionSchema,
  handler: ({ input, ctx: { services, athlete } }) =>
    takeTurn(services, athlete.id, (tx, turn) =>
      saveExpedition(tx, turn, input),
    ),
});
