import type { Friendship } from '@eqt/core/api/friends';
import { standingOf, type Standing } from '@eqt/core/friends/friendship';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFriendships } from '~/lib/friends/friendships';
import { AthleteRow } from '~/views/components/athleteRow';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Column } from '~/views/components/layout';
import { Loaded } from '~/views/components/loaded';
import { AppText } from '~/views/components/text';

// Requests to the athlete have a card of their own.
const ORDER: Standing[] = ['askedByMe', 'friend'];
const ROWS_AT_A_TIME = 20;

const requestsFirst = (friendships: Friendship[]): Friendship[] =>
  ORDER.flatMap(standing =>
    friendships.filter(friendship => standingOf(friendship) === standing),
  );

export function FriendList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const friendships = useFriendships();
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const count = friendships.data && requestsFirst(friendships.data).length;

  return (
    <Card flush title={t('Friends')}>
      <Loaded from={friendships}>
        {rows =>
          requestsFirst(rows)
            .slice(0, shown)
            .map(friendship => (
              <AthleteRow
                key={friendship.other.id}
                athlete={friendship.other}
                friendship={friendship}
              />
            ))
        }
      </Loaded>
      <Column gap="s" padded style={count === 0 && { paddingTop: 0 }}>
        {count === 0 && (
          <AppText color="muted">
            {t(
              'No friends yet. Add your training partners to see their activities and badges.',
            )}
          </AppText>
        )}
        {(count ?? 0) > shown && (
          <Button
            kind="link"
            label={t('Show more friends')}
            onPress={() => setShown(shown + ROWS_AT_A_TIME)}
          />
        )}
        <Button
          kind="secondary"
          icon="person-add"
          label={t('Add friend')}
          onPress={() => navigation.navigate('AddFriend')}
        />
        <Button
          kind="secondary"
          icon="people"
          label={t('Friend feed')}
          onPress={() => navigation.navigate('Feed')}
        />
      </Column>
    </Card>
  );
}
