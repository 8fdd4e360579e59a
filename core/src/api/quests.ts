import { z } from 'zod';
import { challengeTemplateSchema } from './challenges';
import {
  idSchema,
  instantSchema,
  nameSchema,
  pointSchema,
  sportSchema,
} from './common';
import { stampsSchema } from './stamps';

const checkpointSchema = pointSchema.extend({
  name: z.string(),
  km: z.number().min(0),
  heightM: z.number().optional(),
  /** A few sentences about the place. */
  about: z.string().optional(),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

/** What must be done. An enrolment keeps the terms that it began with. */
const termsSchema = z.object({
  title: z.string(),
  kind: z.enum(['distance', 'reps', 'volume']),
  sport: sportSchema,
  /** Metres, repetitions or kilograms. */
  target: z.number().positive(),
  exercise: z.string().nullable(),
});

export type Terms = z.infer<typeof termsSchema>;

export const questSchema = termsSchema.extend({
  id: idSchema,
  /** Null for the catalogue. */
  ownerId: idSchema.nullable(),
  description: z.string(),
  timeLimitDays: z.int().positive().nullable(),
  inspiredBy: z.string().nullable(),
  routeGeoJson: z
    .object({
      type: z.literal('LineString'),
      /** Longitude first. */
      coordinates: z.array(z.tuple([z.number(), z.number()])),
    })
    .nullable(),
  /** One value for each of the route's coordinates. Without it, the route is measured along its line. */
  routeProfile: z
    .object({
      /** The progress at which each is reached, from 0 to the target. */
      marksM: z.array(z.number()),
      heightsM: z.array(z.number()).nullable(),
      /** The whole climb, which a simplified line understates. */
      climbM: z.number().nullable(),
    })
    .optional(),
  /** From the start to the finish; empty where no place has a name. */
  checkpoints: z.array(checkpointSchema),
  /** The athlete has taken their own quest off their lists. Its badges stay. */
  removed: z.boolean().optional(),
  editedAt: stampsSchema.optional(),
});
export type Quest = z.infer<typeof questSchema>;

export const questTitleSchema = nameSchema(1, 80);

/** `PATCH /quests/:id`, for one of the athlete's own. */
export const questEditSchema = z
  .object({ title: questTitleSchema, removed: z.boolean() })
  .partial();
export type QuestEdit = z.infer<typeof questEditSchema>;

export const questListSchema = z.object({
  quests: z.array(questSchema),
  challengeTemplates: z.array(challengeTemplateSchema),
});

/** `PUT /enrollments/:id` joins; `POST /enrollments/:id/abandon` gives up. */
export const enrollmentInputSchema = z.object({
  questId: idSchema,
  startedAt: instantSchema,
});

/** `POST /enrollments/:id/abandon`. A phone that was offline says when the athlete gave up. */
export const abandonmentSchema = z.object({
  abandonedAt: instantSchema.optional(),
});

/** `PATCH /enrollments/:id`. A null `finishBy` takes the date away. */
export const planEditSchema = z.object({
  startedAt: instantSchema.optional(),
  finishBy: instantSchema.nullable().optional(),
});

/** What a quest was finished with. What arrives or is deleted later doesn't rewrite it. */
const finishSchema = z.object({
  steps: z.array(
    z.object({ activityId: idSchema, at: instantSchema, amount: z.number() }),
  ),
  movingSec: z.number(),
  elevGainM: z.number(),
  /** Of the last of those activities, which a wrong clock can put after `completedAt`. */
  lastStartedAt: instantSchema,
});
export type Finish = z.infer<typeof finishSchema>;

/** Progress by period, so that a change recounts only its own. */
const tallySchema = z.object({
  rulesVersion: z.int(),
  periods: z.record(z.string(), z.number()),
});
export type Tally = z.infer<typeof tallySchema>;

export const enrollmentSchema = termsSchema.extend({
  ...enrollmentInputSchema.shape,
  id: idSchema,
  userId: idSchema,
  deadline: instantSchema.nullable(),
  /** When the athlete's previous try at this quest ended. Its activities never count again. */
  previousEndAt: instantSchema.nullable(),
  progress: z.number(),
  state: z.enum(['active', 'completed', 'failed', 'abandoned']),
  completedAt: instantSchema.nullable(),
  /** When the athlete joined, which a backdated start precedes. Null where that is not known. */
  joinedAt: instantSchema.nullable().default(null),
  /** Work done before it still counts. An abandoned try without it takes in nothing more. */
  abandonedAt: instantSchema.nullable().default(null),
  /** The ids under which other phones joined the same try. */
  aliases: z.array(idSchema).default([]),
  /** The athlete's own date, which sets the pace and fails nothing. */
  finishBy: instantSchema.nullable().default(null),
  /** Those of the athlete's own race, so that its milestones need no other row. The catalogue's are bundled. */
  checkpoints: z.array(checkpointSchema).default([]),
  finish: finishSchema.nullable().default(null),
  tally: tallySchema.nullable().default(null),
  editedAt: stampsSchema.default({}),
});
export type Enrollment = z.infer<typeof enrollmentSchema>;

export const badgeSchema = z.object({
  /** Equal to `sourceId`, so that nothing can earn two. */
  id: idSchema,
  userId: idSchema,
  sourceType: z.enum(['quest', 'challenge']),
  /** The enrolment or the attempt. */
  sourceId: idSchema,
  /** The quest or the challenge template, which decides the artwork. */
  designId: idSchema,
  title: z.string(),
  earnedAt: instantSchema,
  /** When the athlete gave it back, by reopening its quest. */
  deletedAt: instantSchema.nullable().default(null),
});
export type Badge = z.infer<typeof badgeSchema>;
