import { byIdSchema } from '@eqt/core/api/common';
import {
  athleteListSchema,
  athleteQuerySchema,
  feedQuerySchema,
  feedSchema,
  friendshipInputSchema,
  friendshipSchema,
} from '@eqt/core/api/friends';
import { signedInEndpoints } from '../express/factories';
import { readFeed } from '../lib/friends/feed';
import {
  answerFriendship,
  endFriendship,
  requestFriendship,
} from '../lib/friends/requests';
import { searchAthletes } from '../lib/friends/search';

/** Far above what typing needs, and too little to list everyone's name. */
const SEARCHES = { name: 'athlete-searches', points: 600, seconds: 600 };
const REQUESTS = { name: 'friend-requests', points: 500, seconds: 3600 };

export const getAthletes = signedInEndpoints.build({
  shortDescription: 'Search athletes by display name',
  input: athleteQuerySchema,
  output: athleteListSchema,
  handler: async ({ input, ctx: { services, athlete } }) => {
    await services.limits.consume(SEARCHES, athlete.id);
    return { athletes: await searchAthletes(services.db, athlete.id, input.q) };
  },
});

export const putFriendship = signedInEndpoints.build({
  shortDescription: 'Send or answer a friend request',
  input: friendshipInputSchema,
  output: friendshipSchema.omit({ other: true }),
  handler: async ({
    input: { id, addresseeId, state },
    ctx: { services, athlete },
  }) => {
    if (state) return answerFriendship(services, athlete.id, id, state);
    await services.limits.consume(REQUESTS, athlete.id);
    return requestFriendship(services, {
      id,
      requesterId: athlete.id,
      addresseeId: addresseeId!,
    });
  },
});

export const deleteFriendship = signedInEndpoints.buildVoid({
  shortDescription: 'Withdraw a request, or remove a friend',
  input: byIdSchema,
  handler: ({ input, ctx: { services, athlete } }) =>
    endFriendship(services, athlete.id, input.id),
});

export const getFeed = signedInEndpoints.build({
  shortDescription: "Friends' activities and badges, newest first",
  input: feedQuerySchema,
  output: feedSchema,
  handler: ({ input, ctx: { services, athlete } }) =>
    readFeed(services.db, athlete.id, input.cursor),
});
