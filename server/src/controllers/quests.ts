import { byIdSchema } from '@eqt/core/api/common';
import {
  enrollmentInputSchema,
  enrollmentSchema,
  questListSchema,
} from '@eqt/core/api/quests';
import { challengeTemplates } from '@eqt/core/catalogue/challenges';
import { catalogueQuests } from '@eqt/core/catalogue/quests';
import { Refusal } from '@eqt/core/refusal';
import { signedInEndpoints } from '../express/factories';
import { takeTurn } from '../lib/db/withAthlete';
import { enrol, giveUp } from '../lib/quests/enrol';
import { findQuest, ownQuests } from '../lib/quests/store';

export const getQuests = signedInEndpoints.build({
  shortDescription: "The catalogue and the athlete's own quests",
  output: questListSchema,
  handler: async ({ ctx: { services, athlete } }) => ({
    quests: [...catalogueQuests, ...(await ownQuests(services.db, athlete.id))],
    challengeTemplates,
  }),
});

export const putEnrollment = signedInEndpoints.build({
  shortDescription: 'Join a quest',
  input: enrollmentInputSchema.extend(byIdSchema.shape),
  output: enrollmentSchema,
  handler: ({ input, ctx: { services, athlete } }) =>
    takeTurn(services, athlete.id, async (tx, turn) => {
      const quest = await findQuest(tx, athlete.id, input.questId);
      if (!quest)
        throw new Refusal(404, 'not_found', 'There is no such quest.');
      return enrol(tx, turn, { ...input, quest });
    }),
});

export const postAbandon = signedInEndpoints.build({
  shortDescription: 'Give up a quest',
  input: byIdSchema,
  output: enrollmentSchema,
  handler: ({ input, ctx: { services, athlete } }) =>
    takeTurn(services, athlete.id, (tx, turn) => giveUp(tx, turn, input.id)),
});
