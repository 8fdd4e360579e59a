import type { Badge } from '@eqt/core/api/quests';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { repeatsOf, useBadges } from '~/lib/quests/badges';
import { SPACE } from '~/util/theme';
import { BadgeArt } from '~/views/components/badgeArt';
import { Card } from '~/views/components/card';
import { EmptyState } from '~/views/components/emptyState';
import { Loaded } from '~/views/components/loaded';
import { Skeleton } from '~/views/components/skeleton';
import { NumberCircle } from '~/views/components/stat/numberCircle';
import { Tappable } from '~/views/components/tappable';
import { AppText } from '~/views/components/text';

function Tile({ badge, times }: { badge: Badge; times: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title } = badge;
  return (
    <Tappable
      aria-label={
        times > 1
          ? t('Badge: {{title}}, earned {{times}} times', { title, times })
          : t('Badge: {{title}}', { title })
      }
      style={styles.tile}
      onPress={() => navigation.navigate('Badge', { badgeId: badge.id })}
    >
      <View>
        <BadgeArt badge={badge} size={86} />
        {times > 1 && (
          <View style={styles.times}>
            <NumberCircle value={`×${times}`} />
          </View>
        )}
      </View>
      <AppText variant="caption" center numberOfLines={2}>
        {title}
      </AppText>
    </Tappable>
  );
}

export function BadgeGrid(): ReactElement {
  const { t } = useTranslation();
  const loading = useBadges();
  return (
    <Card title={t('Badges')}>
      <Loaded from={loading} skeleton={<Skeleton rows={1} />}>
        {badges =>
          badges.length ? (
            <View style={styles.grid}>
              {badges.map(badge => {
                const repeats = repeatsOf(badge, badges);
                return (
                  repeats[0] === badge && (
                    <Tile key={badge.id} badge={badge} times={repeats.length} />
                  )
                );
              })}
            </View>
          ) : (
            <EmptyState
              icon="ribbon-outline"
              title={t('No badges yet')}
              message={t('Finish a quest or a challenge to earn your first.')}
            />
          )
        }
      </Loaded>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.m },
  tile: {
    width: '33.3%',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.xs,
    paddingHorizontal: 2,
  },
  times: { position: 'absolute', top: -4, right: -8 },
});
