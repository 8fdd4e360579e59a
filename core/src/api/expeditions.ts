import { z } from 'zod';
import {
  distanceSportSchema,
  idSchema,
  instantSchema,
  nameSchema,
  pointSchema,
} from './common';
import { listOf } from './lists';
import { enrollmentSchema, questSchema, questTitleSchema } from './quests';

export const EXPEDITION_LIMITS = {
  minWaypoints: 2,
  maxWaypoints: 200,
  minM: 1000,
  maxM: 20_000_000,
} as const;

/** One with a name becomes a checkpoint. */
const waypointSchema = pointSchema.extend({
  name: nameSchema(1, 100).optional(),
});
export type Waypoint = z.infer<typeof waypointSchema>;

/** `PUT /expeditions/:id`, where the id is the new quest's. */
export const expeditionInputSchema = z.object({
  title: questTitleSchema,
  sport: distanceSportSchema,
  waypoints: listOf(waypointSchema, 10 * EXPEDITION_LIMITS.maxWaypoints),
  /** Defaults to the quest's id. */
  enrollmentId: idSchema.optional(),
  /** Defaults to now. */
  startedAt: instantSchema.optional(),
});
export type ExpeditionInput = z.infer<typeof expeditionInputSchema>;

export const expeditionSchema = z.object({
  quest: questSchema,
  enrollment: enrollmentSchema,
});
export type Expedition = z.infer<typeof expeditionSchema>;
