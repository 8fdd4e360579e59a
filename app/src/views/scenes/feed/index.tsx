import type { FeedEntry } from '@eqt/core/api/friends';
import { timeOfEntry } from '@eqt/core/friends/feed';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefresh } from '~/hooks/useRefresh';
import type { SceneProps } from '~/lib/routes/params';
import { formatDay } from '~/util/dates';
import { Button } from '~/views/components/button';
import { EmptyState } from '~/views/components/emptyState';
import { Column } from '~/views/components/layout';
import { SectionHeader } from '~/views/components/list/sectionHeader';
import { Loaded } from '~/views/components/loaded';
import { Notice } from '~/views/components/notice';
import { Screen } from '~/views/components/screen';
import { AppText } from '~/views/components/text';
import { FeedRow } from './row';
import { useFeed } from './useFeed';

const dayOf = (entry: FeedEntry | undefined): string | undefined =>
  entry && formatDay(timeOfEntry(entry));

const withDayHeaders = (entries: FeedEntry[]): (FeedEntry | string)[] =>
  entries.flatMap((entry, index) =>
    dayOf(entry) === dayOf(entries[index - 1])
      ? [entry]
      : [formatDay(timeOfEntry(entry)), entry],
  );

export function FeedScene({ navigation }: SceneProps<'Feed'>): ReactElement {
  const { t } = useTranslation();
  const { feed, hasFriends } = useFeed();
  const older = feed.more;
  const refreshControl = useRefresh(feed.reload);
  // FlashList reports the end anew for each new array.
  const items = useMemo(() => withDayHeaders(feed.data ?? []), [feed.data]);

  const empty = (
    <EmptyState
      icon="people-outline"
      title={
        hasFriends ? t('Nothing from your friends yet') : t('No friends yet')
      }
      message={
        hasFriends
          ? t('Their activities and badges will appear here.')
          : t(
              'Once a request is accepted, their activities and badges appear here.',
            )
      }
    >
      <Button
        label={t('Add friend')}
        onPress={() => navigation.navigate('AddFriend')}
      />
    </EmptyState>
  );
  const notes = (hasFriends || !!feed.error) && (
    <Column padded>
      <Notice
        tone="error"
        message={feed.error}
        action={{ label: t('Try again'), onPress: feed.reload }}
      />
      <AppText variant="small" color="muted">
        {t(
          "Runs and rides from Strava are never shown to friends. Strava's terms forbid it, and an archive doesn't say which were private.",
        )}
      </AppText>
    </Column>
  );
  const more = older && (
    <Column padded>
      <Notice tone="error" message={older.error} />
      <Button
        kind="secondary"
        label={t('Show older')}
        busy={older.busy}
        onPress={() => older.run()}
      />
    </Column>
  );

  return (
    <Screen fixed quiet>
      <Loaded from={feed}>
        {() => (
          <FlashList
            tabIndex={0}
            data={items}
            keyExtractor={item =>
              typeof item === 'string' ? item : item.type + item.id
            }
            getItemType={item => (typeof item === 'string' ? 'day' : item.type)}
            renderItem={({ item }) =>
              typeof item === 'string' ? (
                <SectionHeader title={item} />
              ) : (
                <FeedRow entry={item} />
              )
            }
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={refreshControl}
            onEndReached={older?.error ? undefined : older?.run}
            ListHeaderComponent={notes || null}
            ListEmptyComponent={empty}
            ListFooterComponent={more}
          />
        )}
      </Loaded>
    </Screen>
  );
}
