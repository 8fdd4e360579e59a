import { z } from 'zod';
import { pointSchema, textSchema } from './common';

/** `GET /places?q=`. */
export const placeQuerySchema = z.object({ q: textSchema(0, 100) });

export const placeSchema = pointSchema.extend({
  name: z.string(),
  /** Tells places of one name apart: "Oregon, United States". */
  region: z.string(),
  population: z.number(),
  /** The race that starts here, if any. */
  startOf: z.string().nullable(),
});
export type Place = z.infer<typeof placeSchema>;

export const placeListSchema = z.object({
  places: z.array(placeSchema),
  attribution: z.string(),
});
