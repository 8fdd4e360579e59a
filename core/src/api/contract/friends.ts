import { z } from 'zod';
import { byIdSchema, textSchema } from '../common';
import {
  athleteSchema,
  feedSchema,
  friendshipInputSchema,
  friendshipSchema,
  SEARCH_LIMITS,
} from '../friends';
import type { Calls } from './types';

export const friendCalls = {
  searchAthletes: {
    route: 'get /athletes',
    summary: 'Search athletes by display name',
    description:
      '`q` is a name or the start of one, a tag such as "#gb39", or both.',
    input: z.object({
      q: textSchema(SEARCH_LIMITS.minChars, SEARCH_LIMITS.maxChars),
    }),
    output: z.object({ athletes: z.array(athleteSchema) }),
  },
  saveFriendship: {
    route: 'put /friendships/:id',
    summary: 'Send or answer a friend request',
    input: friendshipInputSchema,
    output: friendshipSchema.omit({ other: true }),
  },
  endFriendship: {
    route: 'delete /friendships/:id',
    summary: 'Withdraw a request, or remove a friend',
    input: byIdSchema,
  },
  getFeed: {
    route: 'get /feed',
    summary: "Friends' activities and badges, newest first",
    input: z.object({
      cursor: z.string().max(100).optional(),
    }),
    output: feedSchema,
  },
} satisfies Calls;
