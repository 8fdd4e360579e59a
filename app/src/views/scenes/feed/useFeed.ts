import { type FeedEntry } from '@eqt/core/api/friends';
import { useEffect } from 'react';
import { api } from '~/lib/api/client';
import { useFriendships } from '~/lib/friends/friendships';
import { gateway } from '~/lib/notifications/gateway';
import { skipToken } from '~/lib/query';
import { pagedQuery, type Paged } from '~/lib/query/paged';

/** The friends are in the key alone: other friends make another feed. */
const useEntries = pagedQuery(
  async (after: string | null, _friendIds: string[]) => {
    const { entries, cursor } = await api('getFeed', {
      cursor: after ?? undefined,
    });
    return { items: entries, next: cursor };
  },
);

export function useFeed(): { feed: Paged<FeedEntry>; hasFriends: boolean } {
  const friendIds = useFriendships()
    .data?.filter(({ state }) => state === 'accepted')
    .map(({ other }) => other.id);
  const feed = useEntries(friendIds ?? skipToken);

  const { reload } = feed;
  useEffect(
    () => gateway.onReceive(({ kind }) => kind === 'friends' && reload()),
    [reload],
  );

  return { feed, hasFriends: !!friendIds?.length };
}
