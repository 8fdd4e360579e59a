import { z } from 'zod';
import {
  distanceSportSchema,
  instantSchema,
  nameSchema,
  pointSchema,
  textSchema,
} from './common';
import { listOf } from './lists';

export const GOAL_LIMITS = {
  minM: 1000,
  maxM: 100_000_000,
  points: 900,
  checkpoints: 60,
  titleChars: 80,
  nameChars: 60,
  aboutChars: 300,
} as const;

const heightSchema = z.number().min(-500).max(9000);

const perPoint = <Value extends z.ZodType>(value: Value) =>
  listOf(value, GOAL_LIMITS.points).refine(
    all => all.length >= 2,
    'must have at least 2 entries',
  );

const risesFromZero = (marks: number[]): boolean =>
  marks[0] === 0 &&
  marks.at(-1)! > 0 &&
  marks.every((mark, index) => mark >= (marks[index - 1] ?? 0));

const RISING = 'must rise from 0';

const ownCourseSchema = z
  .object({
    coordinates: perPoint(
      z.tuple([pointSchema.shape.lon, pointSchema.shape.lat]),
    ).describe('Longitude first'),
    marksM: perPoint(z.number().max(GOAL_LIMITS.maxM))
      .refine(risesFromZero, RISING)
      .describe('The distance from the start to each coordinate'),
    heightsM: perPoint(heightSchema).nullable(),
    climbM: z.number().min(0).max(GOAL_LIMITS.maxM).nullable(),
    checkpoints: listOf(
      pointSchema.extend({
        name: nameSchema(1, GOAL_LIMITS.nameChars),
        km: z.number().max(GOAL_LIMITS.maxM / 1000),
        heightM: heightSchema.optional(),
        about: textSchema(0, GOAL_LIMITS.aboutChars).optional(),
      }),
      GOAL_LIMITS.checkpoints,
    )
      .refine(
        all => !all.length || risesFromZero(all.map(({ km }) => km)),
        RISING,
      )
      .describe('From the start to the finish, or none'),
  })
  .refine(
    ({ coordinates, marksM, heightsM }) =>
      [marksM, heightsM ?? marksM].every(
        values => values.length === coordinates.length,
      ),
    'must have one mark, and one height or none, for each coordinate',
  );
export type OwnCourse = z.infer<typeof ownCourseSchema>;

/** `PUT /goals/:id`, where the id is both the new quest's and its enrolment's. */
export const goalInputSchema = z.object({
  title: nameSchema(1, GOAL_LIMITS.titleChars),
  sport: distanceSportSchema,
  targetM: z
    .number()
    .min(GOAL_LIMITS.minM, 'must be at least 1 km')
    .max(GOAL_LIMITS.maxM, 'must be at most 100,000 km'),
  course: ownCourseSchema
    .optional()
    .describe('Its marks are stretched to end at the target'),
  startedAt: instantSchema.optional().describe('Defaults to now'),
  finishBy: instantSchema.nullable().optional(),
});
export type GoalInput = z.infer<typeof goalInputSchema>;
