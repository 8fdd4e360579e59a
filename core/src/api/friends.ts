import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  readableRows,
  shownNameSchema,
  sportSchema,
} from './common';
import { badgeSchema } from './quests';

export const athleteSchema = z.object({
  id: idSchema,
  displayName: shownNameSchema,
  tag: z.string(),
});
export type Athlete = z.infer<typeof athleteSchema>;

export const SEARCH_LIMITS = {
  minChars: 2,
  maxChars: 60,
  results: 20,
} as const;

const answerSchema = z.enum(['accepted', 'declined']);
export type Answer = z.infer<typeof answerSchema>;

/** `PUT /friendships/:id`: `addresseeId` asks, and `state` answers. */
export const friendshipInputSchema = z
  .object({
    id: idSchema,
    addresseeId: idSchema.optional(),
    state: answerSchema.optional(),
  })
  .refine(input => input.addresseeId ?? input.state, {
    path: ['addresseeId'],
    error: 'is needed to ask, or else a state to answer',
  });

export const friendshipSchema = z.object({
  id: idSchema,
  requesterId: idSchema,
  addresseeId: idSchema,
  state: z.enum(['pending', ...answerSchema.options]),
  other: athleteSchema,
});
export type Friendship = z.infer<typeof friendshipSchema>;

const entryFields = {
  id: idSchema,
  athlete: athleteSchema,
  title: shownNameSchema,
};

/** All that a friend may know of an activity or a badge. */
export const feedEntrySchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('activity'),
    ...entryFields,
    sport: sportSchema,
    startedAt: instantSchema,
    movingSec: z.number(),
    distanceM: z.number(),
    elevGainM: z.number(),
    reps: z.number(),
    volumeKg: z.number(),
  }),
  badgeSchema
    .pick({ sourceType: true, designId: true, earnedAt: true })
    .extend({ type: z.literal('badge'), ...entryFields }),
]);
export type FeedEntry = z.infer<typeof feedEntrySchema>;

/** `GET /feed`, newest first. `cursor` leads to the next page, and is null on the last. */
export const feedSchema = z.object({
  entries: readableRows(feedEntrySchema),
  cursor: z.string().nullable(),
});
export type Feed = z.infer<typeof feedSchema>;
