import type { questCalls } from '@eqt/core/api/contract/quests';
import { challengeTemplates } from '@eqt/core/catalogue/challenges';
import { withCourse } from '@eqt/core/catalogue/courses';
import { catalogueQuests } from '@eqt/core/catalogue/quests';
import { Refusal } from '@eqt/core/refusal';
import { takeTurn } from '../lib/db/withAthlete';
import { ATTRIBUTION } from '../lib/places/gazetteer';
import { searchPlaces } from '../lib/places/search';
import { enrol, giveUp } from '../lib/quests/enrol';
import { saveExpedition } from '../lib/quests/expeditions';
import { findQuest, ownQuests } from '../lib/quests/store';
import type { Handlers } from './types';

export const questHandlers: Handlers<typeof questCalls> = {
  getQuests: async ({ services, athlete }) => ({
    quests: [
      ...catalogueQuests.map(withCourse),
      ...(await ownQuests(services.db, athlete.id)),
    ],
    challengeTemplates,
  }),

  joinQuest: ({ input, services, athlete }) =>
    takeTurn(services, athlete.id, async (tx, turn) => {
      const quest = await findQuest(tx, athlete.id, input.questId);
      if (!quest)
        throw new Refusal(404, 'not_found', 'There is no such quest.');
      return enrol(tx, turn, { ...input, quest });
    }),

  abandonQuest: ({ input, services, athlete }) =>
    takeTurn(services, athlete.id, (tx, turn) => giveUp(tx, turn, input.id)),

  searchPlaces: async ({ input }) => ({
    places: await searchPlaces(input.q),
    attribution: ATTRIBUTION,
  }),

  saveExpedition: ({ input, services, athlete }) =>
    takeTurn(services, athlete.id, (tx, turn) =>
      saveExpedition(tx, turn, input),
    ),
};
