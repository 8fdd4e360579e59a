import type { activityCalls } from '@eqt/core/api/contract/activities';
import { changing } from './changes';
import type { Handlers } from './types';

export const activityHandlers: Handlers<typeof activityCalls> = {
  saveActivity: changing('saveActivity'),
  editActivity: changing('editActivity'),
  deleteActivity: changing('deleteActivity'),
  restoreActivity: changing('restoreActivity'),
};
