import type { friendCalls } from '@eqt/core/api/contract/friends';
import { readFeed } from '../lib/friends/feed';
import {
  answerFriendship,
  endFriendship,
  requestFriendship,
} from '../lib/friends/requests';
import { searchAthletes } from '../lib/friends/search';
import type { Handlers } from './types';

/** Far above what typing needs, and too little to list everyone's name. */
const SEARCHES = { name: 'athlete-searches', points: 600, seconds: 600 };
const REQUESTS = { name: 'friend-requests', points: 500, seconds: 3600 };

export const friendHandlers: Handlers<typeof friendCalls> = {
  searchAthletes: async ({ input, services, athlete }) => {
    await services.limits.consume(SEARCHES, athlete.id);
    return { athletes: await searchAthletes(services.db, athlete.id, input.q) };
  },

  saveFriendship: async ({
    input: { id, addresseeId, state },
    services,
    athlete,
  }) => {
    if (state) return answerFriendship(services, athlete.id, id, state);
    await services.limits.consume(REQUESTS, athlete.id);
    return requestFriendship(services, {
      id,
      requesterId: athlete.id,
      addresseeId: addresseeId!,
    });
  },

  endFriendship: ({ input, services, athlete }) =>
    endFriendship(services, athlete.id, input.id),

  getFeed: ({ input, services, athlete }) =>
    readFeed(services.db, athlete.id, input.cursor),
};
