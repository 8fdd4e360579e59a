import { getActivity } from '~/lib/data/activities';
import { getQuest, listEnrollments } from '~/lib/data/enrollments';
import { localQuery } from '~/lib/query';

export const useActivity = localQuery(['activity'], getActivity);
export const useEnrollments = localQuery(['enrollment'], listEnrollments);
export const useQuest = localQuery(['quest'], getQuest);
