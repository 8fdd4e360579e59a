import { z } from 'zod';
import { instantSchema } from './common';

export const stravaLinkSchema = z.object({
  athleteId: z.number(),
  scope: z.string(),
  lastImportAt: instantSchema.nullable(),
});
export type StravaLink = z.infer<typeof stravaLinkSchema>;
