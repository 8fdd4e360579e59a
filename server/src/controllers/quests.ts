import type { questCalls } from '@eqt/core/api/contract/quests';
import { challengeTemplates } from '@eqt/core/catalogue/challenges';
import { withCourse } from '@eqt/core/catalogue/courses';
import { catalogueQuests } from '@eqt/core/catalogue/quests';
import { ownQuests } from '../lib/changes/store';
import { ATTRIBUTION, searchPlaces } from '../lib/places/search';
import { changing } from './changes';
import type { Handlers } from './types';

export const questHandlers: Handlers<typeof questCalls> = {
  getQuests: async ({ services, athlete }) => ({
    quests: [
      ...catalogueQuests.map(withCourse),
      ...(await ownQuests(services.db, athlete.id)),
    ],
    challengeTemplates,
  }),

  editQuest: changing('editQuest'),
  joinQuest: changing('joinQuest'),
  abandonQuest: changing('abandonQuest'),
  reopenQuest: changing('reopenQuest'),
  editEnrollment: changing('editEnrollment'),
  saveExpedition: changing('saveExpedition'),
  saveGoal: changing('saveGoal'),

  searchPlaces: async ({ input }) => ({
    places: await searchPlaces(input.q),
    attribution: ATTRIBUTION,
  }),
};
