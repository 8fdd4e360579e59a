import type { Friendship } from '@eqt/core/api/friends';
import { standingOf } from '@eqt/core/friends/friendship';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFriendships } from '~/lib/friends/friendships';
import { AthleteRow } from '../athleteRow';
import { Card } from '../card';

/** The requests that wait for the athlete's answer. */
export const useFriendRequests = (): Friendship[] =>
  useFriendships().data?.filter(
    friendship => standingOf(friendship) === 'asksMe',
  ) ?? [];

export function FriendRequests(): ReactElement | null {
  const { t } = useTranslation();
  const requests = useFriendRequests();
  if (requests.length === 0) return null;
  return (
    <Card flush title={t('Friend requests')}>
      {requests.map(friendship => (
        <AthleteRow
          key={friendship.other.id}
          athlete={friendship.other}
          friendship={friendship}
        />
      ))}
    </Card>
  );
}
