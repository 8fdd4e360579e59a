import {
  activityDeletionSchema,
  activityEditSchema,
  activityInputSchema,
  activitySchema,
} from '../activities';
import { byIdSchema } from '../common';
import { aboutRow } from '../stamps';
import type { Calls } from './types';

export const activityCalls = {
  saveActivity: {
    route: 'put /activities/:id',
    summary: 'Save an activity',
    input: activityInputSchema.safeExtend(aboutRow),
    output: activitySchema,
  },
  editActivity: {
    route: 'patch /activities/:id',
    summary: 'Correct an activity, or rule on a duplicate',
    input: activityEditSchema.extend(aboutRow),
    output: activitySchema,
  },
  deleteActivity: {
    route: 'delete /activities/:id',
    summary: 'Delete an activity with its duplicates',
    input: activityDeletionSchema.extend(aboutRow),
    output: activitySchema,
  },
  restoreActivity: {
    route: 'post /activities/:id/restore',
    summary: 'Bring back a deleted import',
    input: byIdSchema,
    output: activitySchema,
  },
} satisfies Calls;
