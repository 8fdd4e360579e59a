import { byIdSchema } from '../common';
import {
  athleteListSchema,
  athleteQuerySchema,
  feedQuerySchema,
  feedSchema,
  friendshipInputSchema,
  friendshipSchema,
} from '../friends';
import type { Calls } from './types';

export const friendCalls = {
  searchAthletes: {
    route: 'get /athletes',
    summary: 'Search athletes by display name',
    input: athleteQuerySchema,
    output: athleteListSchema,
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
    input: feedQuerySchema,
    output: feedSchema,
  },
} satisfies Calls;
