import { feedSchema, type Feed } from '@eqt/core/api/friends';
import { useEffect, useState } from 'react';
import { useAction, type Action } from '~/hooks/useAction';
import { useLoading, type Loading } from '~/hooks/useLoading';
import { useLocal } from '~/hooks/useLocal';
import { request } from '~/lib/api/client';
import { listFriendships } from '~/lib/friends/friendships';
import { gateway } from '~/lib/notifications/gateway';

const readPage = (cursor?: string): Promise<Feed> =>
  request({ method: 'GET', path: '/feed', query: { cursor } }, feedSchema);

/** The newest page and those loaded below it. Reloading starts again from the newest. */
export function useFeed(): {
  feed: Loading<Feed>;
  older: Action<[]>;
  hasFriends: boolean;
} {
  const friendIds = useLocal(listFriendships)
    .data?.filter(({ state }) => state === 'accepted')
    .map(({ other }) => other.id);
  const newest = useLoading(friendIds ? friendIds.join() : null, () =>
    readPage(),
  );
  const [extended, setExtended] = useState<{ from: Feed; whole: Feed }>();
  const data =
    extended && extended.from === newest.data ? extended.whole : newest.data;

  const older = useAction(async () => {
    if (!newest.data || !data?.cursor) return;
    const { entries, cursor } = await readPage(data.cursor);
    setExtended({
      from: newest.data,
      whole: { entries: [...data.entries, ...entries], cursor },
    });
  });

  const { reload } = newest;
  useEffect(
    () => gateway.onReceive(({ kind }) => kind === 'friends' && reload()),
    [reload],
  );

  return { feed: { ...newest, data }, older, hasFriends: !!friendIds?.length };
}
