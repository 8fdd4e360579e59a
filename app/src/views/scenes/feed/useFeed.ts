import { type FeedEntry } from '@eqt/core/api/friends';
import { SECOND_MS } from '@eqt/core/time';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { api } from '~/lib/api/client';
import { useFriendships } from '~/lib/friends/friendships';
import { gateway } from '~/lib/notifications/gateway';
import { useInFront } from '~/lib/notifications/useInFront';
import { skipToken } from '~/lib/query';
import { pagedQuery, type Paged } from '~/lib/query/paged';

/** A friend's deletion or correction makes no notification, so an open feed looks again. */
const REFRESH_MS = 10 * SECOND_MS;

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

  const inFront = useInFront();
  const inView = useIsFocused() && inFront;
  useEffect(() => {
    const timer = inView ? setInterval(reload, REFRESH_MS) : undefined;
    return () => clearInterval(timer);
  }, [inView, reload]);

  return { feed, hasFriends: !!friendIds?.length };
}
