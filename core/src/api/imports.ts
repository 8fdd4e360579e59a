import { z } from 'zod';
import {
  errorBodySchema,
  idSchema,
  instantSchema,
  readableRows,
} from './common';
import { enrollmentSchema } from './quests';

/** `POST /imports`. `to` is exclusive. */
export const importRequestSchema = z
  .object({
    from: instantSchema,
    to: instantSchema,
    /** Sets the athlete's switch. */
    includeWalks: z.boolean().optional(),
  })
  .refine(range => range.from < range.to, {
    path: ['to'],
    error: 'must be after "from"',
  });
export type ImportRequest = z.infer<typeof importRequestSchema>;

/** `GET` and `PUT /import-settings`. */
export const importSettingsSchema = z.object({ includeWalks: z.boolean() });

const outcomeSchema = z.enum([
  'imported',
  'duplicates',
  'unsupported',
  'unreadable',
]);
export type Outcome = z.infer<typeof outcomeSchema>;

const questMoveSchema = enrollmentSchema
  .pick({ id: true, title: true, kind: true, target: true })
  .extend({ before: z.number(), after: z.number() });
export type QuestMove = z.infer<typeof questMoveSchema>;

/** `GET /imports/:id` and `POST /imports/:id/cancel`. */
export const importSchema = z.object({
  id: idSchema,
  kind: z.enum(['strava', 'file']),
  state: z.enum(['running', 'waiting', 'done', 'failed']),
  /** An upload's file name. */
  name: z.string().nullable().default(null),
  imported: z.int(),
  /** What `imported` adds up to, and its first and last start. Null while there is none. */
  came: z
    .object({
      distanceM: z.number(),
      elevGainM: z.number(),
      firstAt: instantSchema,
      lastAt: instantSchema,
    })
    .nullable()
    .default(null),
  duplicates: z.int(),
  /** Among `duplicates`: those that were here already, or had been deleted here. */
  known: z.int().default(0),
  /** Among `duplicates`: second copies of an outing that another activity counts for. */
  twice: z.int().default(0),
  unsupported: z.int(),
  unreadable: z.int(),
  /** Walks and hikes among `unsupported`. */
  walks: z.int(),
  /** Earlier imports that Strava no longer has. */
  removed: z.int(),
  /** A cancelled import is `done`, and keeps what it had fetched. */
  cancelled: z.boolean(),
  waiting: z
    .object({
      until: instantSchema,
      cause: z.enum(['limit', 'outage', 'server']),
    })
    .optional(),
  error: errorBodySchema.shape.error.optional(),
  quests: readableRows(questMoveSchema),
  createdAt: instantSchema,
});
export type Import = z.infer<typeof importSchema>;

/** `GET /imports`. `before` is the last reply's `next`. */
export const importListQuerySchema = z.object({
  before: z.coerce
    .number()
    .int()
    .min(0)
    .max(2 ** 31 - 1)
    .optional(),
});

/** The unfinished imports, then the others from the newest. */
export const importListSchema = z.object({
  imports: readableRows(importSchema),
  next: z.int().nullable().default(null),
});

const importRowSchema = z.object({
  position: z.int(),
  outcome: outcomeSchema,
  /** Set for `imported` and `duplicates`. */
  activityId: idSchema.nullable(),
  title: z.string(),
  /** The file that it was read from. */
  file: z.string().nullable().default(null),
  startedAt: instantSchema.nullable(),
  distanceM: z.number().nullable(),
  /** Why a duplicate is one: here already, deleted by the athlete, or covered by a twin. */
  match: z.enum(['known', 'deleted', 'covered']).nullable(),
  /** Why a row was left out, or what to know about one that came in. */
  reason: z.string().nullable(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

/** `GET /imports/:id/rows`. `after` is the last reply's `next`. */
export const importRowsQuerySchema = z.object({
  id: idSchema,
  outcome: outcomeSchema,
  after: z.coerce
    .number()
    .int()
    .min(0)
    .max(2 ** 31 - 1)
    .default(0),
});

export const importRowsSchema = z.object({
  rows: readableRows(importRowSchema),
  next: z.int().nullable(),
});
