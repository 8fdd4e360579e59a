import { z } from 'zod';
import {
  distanceSportSchema,
  idSchema,
  instantSchema,
  sportSchema,
  nameSchema,
  textSchema,
} from './common';
import { listOf } from './lists';
import { stampsSchema } from './stamps';
import { twinsSchema } from './twins';

export const ACTIVITY_LIMITS = {
  distanceM: 20_000_000,
  elevGainM: 500_000,
  movingSec: 366 * 86_400,
  polylineChars: 500_000,
  splits: 20_001,
  pauses: 5000,
  heights: 500,
  sets: 500,
} as const;

const amount = (max: number): z.ZodNumber =>
  z.number().min(0, 'must not be negative').max(max, `must be at most ${max}`);

const indexesSchema = listOf(z.int().min(0), ACTIVITY_LIMITS.pauses);

const splitSchema = z.object({
  distanceM: z.number().min(0),
  movingSec: z.number().min(0),
  elevGainM: z.number().min(0),
  /** Absent from activities saved by the first release. */
  elevLossM: z.number().min(0).optional(),
});
export type Split = z.infer<typeof splitSchema>;

/** What a second phone needs to show the same detail without the points. */
export const trackDetailSchema = z.object({
  /** Indexes into the polyline at which a segment begins, after a pause. */
  segmentStarts: indexesSchema,
  /** Indexes into the polyline that were reached by bridging lost signal. */
  bridgeEnds: indexesSchema,
  kmSplits: listOf(splitSchema, ACTIVITY_LIMITS.splits),
  mileSplits: listOf(splitSchema, ACTIVITY_LIMITS.splits),
  /** Pairs of distance and altitude, in metres. A recording's are above the WGS 84 ellipsoid, as phones report them. */
  heights: listOf(z.tuple([z.number(), z.number()]), ACTIVITY_LIMITS.heights),
  /** The server's clock less the phone's, where the two differed. */
  clockOffsetMs: z.number().min(-1e13).max(1e13).optional(),
  noGpsSec: z.number().min(0),
  bridgedM: z.number().min(0),
  /** The phone that holds a recording's points. */
  recordedOn: z.string().max(60).optional(),
});
export type TrackDetail = z.infer<typeof trackDetailSchema>;

const pauseSchema = z
  .object({ from: instantSchema, to: instantSchema })
  .refine(pause => pause.from <= pause.to, 'must not end before it starts');
export type Pause = z.infer<typeof pauseSchema>;

export const strengthSetSchema = z.object({
  id: idSchema.optional(),
  exercise: textSchema(1, 60),
  reps: z
    .int('must be a whole number')
    .min(1, 'must be at least 1')
    .max(10_000, 'must be at most 10,000'),
  loadKg: amount(2000).default(0),
  /** The unit that the load was typed in. */
  loadUnit: z.enum(['kg', 'lb']).optional(),
});
export type StrengthSet = z.infer<typeof strengthSetSchema>;

export const titleSchema = nameSchema(1, 255);

const sourceSchema = z.enum(['gps', 'manual', 'strava', 'file']);

/** The athlete's ruling: it counts in place of its twin, or beside it. `checked` only closes a question. */
const choiceSchema = z.enum(['instead', 'both', 'checked']);

/** `PUT /activities/:id`. */
export const activityInputSchema = z
  .object({
    sport: sportSchema,
    source: sourceSchema,
    externalId: textSchema(1, 100).nullable().default(null),
    status: z.literal('finished', 'must be finished').optional(),
    title: titleSchema,
    startedAt: instantSchema,
    endedAt: instantSchema,
    movingSec: amount(ACTIVITY_LIMITS.movingSec).overwrite(Math.round),
    distanceM: amount(ACTIVITY_LIMITS.distanceM),
    elevGainM: amount(ACTIVITY_LIMITS.elevGainM),
    polyline: z
      .string()
      .max(ACTIVITY_LIMITS.polylineChars)
      .regex(/^[?-~]*$/, 'must be an encoded polyline')
      .nullable()
      .default(null),
    detail: trackDetailSchema.nullable().default(null),
    pauses: listOf(pauseSchema, ACTIVITY_LIMITS.pauses).default([]),
    sets: listOf(strengthSetSchema, ACTIVITY_LIMITS.sets).default([]),
  })
  .refine(activity => activity.startedAt <= activity.endedAt, {
    path: ['endedAt'],
    error: 'must not be before the start',
  });
export type ActivityInput = z.infer<typeof activityInputSchema>;

const { shape } = activityInputSchema;

/** `PATCH /activities/:id`: edits that leave the rest of the row alone. */
export const activityEditSchema = z
  .object({
    title: titleSchema,
    sport: distanceSportSchema,
    choice: choiceSchema.nullable(),
    /** Another activity, within two days, that is the same outing. */
    sameAs: idSchema.nullable(),
    /** The end and the pauses move with it. */
    startedAt: instantSchema,
    /** From the start to the end. For a hand entry it follows `movingSec`. */
    elapsedSec: amount(ACTIVITY_LIMITS.movingSec),
    movingSec: shape.movingSec,
    distanceM: shape.distanceM,
    elevGainM: shape.elevGainM,
    sets: shape.sets.unwrap(),
    track: z.object({
      polyline: shape.polyline,
      detail: shape.detail,
      pauses: shape.pauses,
    }),
  })
  .partial();
export type ActivityEdit = z.infer<typeof activityEditSchema>;

/** `DELETE /activities/:id`: `keep` names a duplicate that should stay, and count. */
export const activityDeletionSchema = z.object({
  id: idSchema,
  keep: idSchema.optional(),
});

export const activitySchema = activityInputSchema.safeExtend({
  id: idSchema,
  userId: idSchema,
  /** One that was stored before titles were cleaned may show nothing, and must still sync. */
  title: textSchema(1, 255),
  status: z.literal('finished'),
  /** How an import came in; null for what was made in the app. */
  origin: z.enum(['api', 'archive', 'file']).nullable(),
  deviceName: z.string().nullable(),
  /** Strava hid the start time: `startedAt` is one second into the athlete's local day. */
  hiddenStart: z.boolean(),
  /** Its file named no sport, its speed could be either, and the athlete has not said. */
  sportGuessed: z.boolean().default(false),
  duplicateOf: idSchema.nullable(),
  choice: choiceSchema.nullable(),
  sameAs: idSchema.nullable().default(null),
  twins: twinsSchema.nullable().default(null),
  deletedAt: instantSchema.nullable(),
  editedAt: stampsSchema.default({}),
});
export type Activity = z.infer<typeof activitySchema>;

/** An activity without its bulky track: what lists and the rules work on. */
export type ActivitySummary = Omit<Activity, 'polyline' | 'detail'>;
