import { newActivity } from '@eqt/core/activities/create';
import type { activityCalls } from '@eqt/core/api/contract/activities';
import {
  applyDeletion,
  applyEdit,
  applyRestore,
} from '../lib/activities/amend';
import { takeInActivities } from '../lib/activities/intake';
import { takeTurn } from '../lib/db/withAthlete';
import type { Handlers } from './types';

export const activityHandlers: Handlers<typeof activityCalls> = {
  saveActivity: ({ input: { id, ...input }, services, athlete }) =>
    takeTurn(services, athlete.id, async (tx, turn) => {
      const activity = newActivity({ id, input, ...turn });
      const { rows } = await takeInActivities(tx, turn, [activity]);
      return rows[0]!.activity;
    }),

  editActivity: ({ input: { id, ...edit }, services, athlete }) =>
    takeTurn(services, athlete.id, (tx, turn) => applyEdit(tx, turn, id, edit)),

  deleteActivity: ({ input, services, athlete }) =>
    takeTurn(services, athlete.id, (tx, turn) =>
      applyDeletion(tx, turn, input),
    ),

  restoreActivity: ({ input, services, athlete }) =>
    takeTurn(services, athlete.id, (tx, turn) =>
      applyRestore(tx, turn, input.id),
    ),
};
