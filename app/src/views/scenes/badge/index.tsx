import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SceneProps } from '~/lib/routes/params';
import { repeatsOf, useBadges } from '~/lib/quests/badges';
import { formatDay } from '~/util/dates';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Icon } from '~/views/components/icon';
import { ListRow } from '~/views/components/list/row';
import { Loaded } from '~/views/components/loaded';
import { QuestNotFound } from '~/views/components/questFacts/notes';
import { Screen } from '~/views/components/screen';
import { Shortfalls } from '~/views/components/shortfall';
import { NumberCircle } from '~/views/components/stat/numberCircle';
import { Showcase } from './showcase';
import { QuestStory } from './story';

export function BadgeScene({
  route,
  navigation,
}: SceneProps<'Badge'>): ReactElement {
  const { t } = useTranslation();
  const loading = useBadges();
  return (
    <Screen>
      <Loaded from={loading}>
        {badges => {
          const badge = badges.find(({ id }) => id === route.params.badgeId);
          if (!badge) return <QuestNotFound />;
          const repeats = repeatsOf(badge, badges);
          return (
            <>
              <Showcase badge={badge} />
              <Shortfalls id={badge.sourceId} onReopened={navigation.goBack} />
              <Button
                icon="share-outline"
                label={t('Share')}
                onPress={() => navigation.navigate('Share', { id: badge.id })}
              />
              {badge.sourceType === 'quest' ? (
                <QuestStory badge={badge} />
              ) : (
                <Button
                  kind="secondary"
                  label={t('See the attempt')}
                  onPress={() =>
                    navigation.navigate('LiveChallenge', { id: badge.sourceId })
                  }
                />
              )}
              {repeats.length > 1 && (
                <Card
                  flush
                  title={t('Earned {{times}} times', { times: repeats.length })}
                >
                  {repeats.map(({ id, earnedAt }, index) => (
                    <ListRow
                      key={id}
                      left={<NumberCircle value={repeats.length - index} />}
                      title={formatDay(earnedAt)}
                      right={
                        id === badge.id ? <Icon name="checkmark" /> : undefined
                      }
                      onPress={() => navigation.setParams({ badgeId: id })}
                    />
                  ))}
                </Card>
              )}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
