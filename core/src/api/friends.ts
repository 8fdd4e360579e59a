import { z } from 'zod';
import { idSchema } from './common';

export const athleteSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  tag: z.string(),
});
export type Athlete = z.infer<typeof athleteSchema>;

export const friendshipSchema = z.object({
  id: idSchema,
  requesterId: idSchema,
  addresseeId: idSchema,
  state: z.enum(['pending', 'accepted', 'declined']),
  other: athleteSchema,
});
export type Friendship = z.infer<typeof friendshipSchema>;
