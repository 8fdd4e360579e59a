import { z } from 'zod';
import { expeditionInputSchema, expeditionSchema } from '../expeditions';
import { goalInputSchema } from '../goals';
import { placeListSchema, placeQuerySchema } from '../places';
import {
  abandonmentSchema,
  enrollmentInputSchema,
  enrollmentSchema,
  planEditSchema,
  questEditSchema,
  questListSchema,
  questSchema,
} from '../quests';
import { aboutRow } from '../stamps';
import type { Calls } from './types';

export const questCalls = {
  getQuests: {
    route: 'get /quests',
    summary: "The catalogue and the athlete's own quests",
    output: questListSchema,
  },
  editQuest: {
    route: 'patch /quests/:id',
    summary: "Rename one of the athlete's own quests, or remove it",
    input: questEditSchema.extend(aboutRow),
    output: questSchema,
  },
  joinQuest: {
    route: 'put /enrollments/:id',
    summary: 'Join a quest',
    input: enrollmentInputSchema.extend(aboutRow),
    output: enrollmentSchema,
  },
  editEnrollment: {
    route: 'patch /enrollments/:id',
    summary: "Move a quest's start, or set the date to finish it by",
    input: planEditSchema.extend(aboutRow),
    output: enrollmentSchema,
  },
  abandonQuest: {
    route: 'post /enrollments/:id/abandon',
    summary: 'Give up a quest',
    input: abandonmentSchema.extend(aboutRow),
    output: enrollmentSchema,
  },
  reopenQuest: {
    route: 'post /enrollments/:id/reopen',
    summary:
      'Take back a finish that the activities no longer reach, and its badge',
    input: z.object(aboutRow),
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
    input: expeditionInputSchema.extend(aboutRow),
    output: expeditionSchema,
  },
  saveGoal: {
    route: 'put /goals/:id',
    summary: "Save a distance goal, or the athlete's own race, and join it",
    input: goalInputSchema.extend(aboutRow),
    output: expeditionSchema,
  },
} satisfies Calls;
