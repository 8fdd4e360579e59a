import { newActivity } from '@eqt/core/activities/create';
import {
  activityDeletionSchema,
  activityEditSchema,
  activityInputSchema,
  activitySchema,
} from '@eqt/core/api/activities';
import { byIdSchema } from '@eqt/core/api/common';
import { signedInEndpoints } from '../express/factories';
import {
  applyDeletion,
  applyEdit,
  applyRestore,
} from '../lib/activities/amend';
import { takeInActivities } from '../lib/activities/intake';
import { takeTurn } from '../lib/db/withAthlete';

export const putActivity = signedInEndpoints.build({
  shortDescription: 'Save an activity',
  input: activityInputSchema.safeExtend(byIdSchema.shape),
  output: activitySchema,
  handler: ({ input: { id, ...input }, ctx: { services, athlete } }) =>
    takeTurn(services, athlete.id, async (tx, turn) => {
      const activity = newActivity({ id, input, ...turn });
      const { rows } = await takeInActivities(tx, turn, [activity]);
      return rows[0]!.activity;
    }),
});

export const patchActivity = signedInEndpoints.build({
  shortDescription: 'Edit the title or sport, or rule on a duplicate',
  input: activityEditSchema.extend(byIdSchema.shape),
  output: activitySchema,
  handler: ({ input: { id, ...edit }, ctx: { services, athlete } }) =>
    takeTurn(services, athlete.id, (tx, turn) => applyEdit(tx, turn, id, edit)),
});

export const deleteActivity = signedInEndpoints.build({
  shortDescription: 'Delete an activity with its duplicates',
  input: activityDeletionSchema,
  output: activitySchema,
  handler: ({ input, ctx: { services, athlete } }) =>
    takeTurn(services, athlete.id, (tx, turn) =>
      applyDeletion(tx, turn, input),
    ),
});

export const postRestore = signedInEndpoints.build({
  shortDescription: 'Bring back a deleted import',
  input: byIdSchema,
  output: activitySchema,
  handler: ({ input, ctx: { services, athlete } }) =>
    takeTurn(services, athlete.id, (tx, turn) =>
      applyRestore(tx, turn, input.id),
    ),
});
