import { z } from 'zod';
import { idSchema, instantSchema } from './common';

export const challengeTemplateSchema = z.object({
  id: idSchema,
  title: z.string(),
  windowMin: z.int().positive(),
  requiredM: z.number().positive().nullable(),
  requireLoop: z.boolean(),
  /** Null means until failure. */
  totalWindows: z.int().positive().nullable(),
});
export type ChallengeTemplate = z.infer<typeof challengeTemplateSchema>;

/** `PUT /attempts/:id`. */
export const attemptInputSchema = z.object({
  templateId: idSchema,
  startAt: instantSchema,
});

export const windowResultSchema = z.object({
  /** Counted from 1. */
  index: z.int().min(1),
  doneM: z.number().min(0),
  loopMarkedAt: instantSchema.nullable(),
  passed: z.boolean(),
});
export type WindowResult = z.infer<typeof windowResultSchema>;

export const attemptSchema = attemptInputSchema.extend({
  id: idSchema,
  userId: idSchema,
  windowsDone: z.int().min(0),
  state: z.enum(['scheduled', 'live', 'finished', 'failed', 'cancelled']),
  endedAt: instantSchema.nullable(),
  results: z.array(windowResultSchema),
});
export type Attempt = z.infer<typeof attemptSchema>;

/** The code of the 409 for a window result over 24 hours late, which the queue drops. */
export const WINDOW_TOO_LATE = 'window_too_late';
