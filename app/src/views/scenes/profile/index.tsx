import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '~/util/hooks/useProfile';
import { Card } from '~/views/components/card';
import { ChallengeRecord } from '~/views/components/challengeRecord';
import { Column } from '~/views/components/layout';
import { ListRow } from '~/views/components/list/row';
import { Screen } from '~/views/components/screen';
import { AppText } from '~/views/components/text';
import { BadgeGrid } from './badgeGrid';
import { FriendList } from './friendList';
import { FriendRequests } from './friendRequests';
import { FinishedRecord } from './record';
import { Totals } from './totals';

export function ProfileScene(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, tag, createdAt } = useProfile();
  return (
    <Screen refreshable>
      <Column gap="none">
        <AppText variant="title">{displayName}</AppText>
        <AppText variant="small" color="muted" italic>
          {t('#{{tag}} · Joined {{month}}', {
            tag,
            month: format(createdAt, 'MMMM yyyy'),
          })}
        </AppText>
      </Column>
      <FriendRequests />
      <BadgeGrid />
      <Totals />
      <FinishedRecord />
      <ChallengeRecord />
      <FriendList />
      <Card flush>
        <ListRow
          icon="settings-outline"
          title={t('Settings')}
          subtitle={t('Units, notifications, Strava and your account')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Card>
    </Screen>
  );
}
