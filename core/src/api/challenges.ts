import { z } from 'zod';
import { idSchema, instantSchema } from './common';

export const challengeTemplateSchema = z.object({
  id: idSchema,
  title: z.string(),
  /** What runners call it. */
  knownAs: z.string(),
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
export type AttemptInput = z.infer<typeof attemptInputSchema>;

/** `POST /attempts/:id/cancel`. A phone that was offline says when the athlete stopped. */
export const cancellationSchema = z.object({
  endedAt: instantSchema.optional(),
});

/** `POST /attempts/:id/results`: what was done inside one window. */
export const windowProofSchema = z.object({
  /** Counted from 1. */
  index: z.int().min(1).max(1000),
  doneM: z.number().min(0).max(1_000_000).default(0),
  /** The time up to which `doneM` was measured. */
  measuredAt: instantSchema.nullable().default(null),
  loopMarkedAt: instantSchema.nullable().default(null),
  /** Takes back what was reported before this time, which must lie within the window. */
  withdrawnAt: instantSchema.optional(),
});
export type WindowProof = z.infer<typeof windowProofSchema>;

export const windowResultSchema = windowProofSchema.extend({
  passed: z.boolean(),
  /** The stored runs alone are enough for it. */
  restsOnActivities: z.boolean().optional(),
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
