import { byIdSchema } from '../common';
import { expeditionInputSchema, expeditionSchema } from '../expeditions';
import { placeListSchema, placeQuerySchema } from '../places';
import {
  enrollmentInputSchema,
  enrollmentSchema,
  questListSchema,
} from '../quests';
import type { Calls } from './types';

export const questCalls = {
  getQuests: {
    route: 'get /quests',
    summary: "The catalogue and the athlete's own quests",
    output: questListSchema,
  },
  joinQuest: {
    route: 'put /enrollments/:id',
    summary: 'Join a quest',
    input: enrollmentInputSchema.extend(byIdSchema.shape),
    output: enrollmentSchema,
  },
  abandonQuest: {
    route: 'post /enrollments/:id/abandon',
    summary: 'Give up a quest',
    input: byIdSchema,
    output: enrollmentSchema,
  },
  searchPlaces: {
    route: 'get /places',
    summary: "Search towns and the races' starts",
    input: placeQuerySchema,
    output: placeListSchema,
  },
  saveExpedition: {
    route: 'put /expeditions/:id',
    summary: 'Save an expedition and join it',
    input: expeditionInputSchema.extend(byIdSchema.shape),
    output: expeditionSchema,
  },
} satisfies Calls;
