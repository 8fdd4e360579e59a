import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFriendRequests } from '~/lib/friends/friendships';
import { AthleteRow } from '~/views/components/athleteRow';
import { Card } from '~/views/components/card';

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
