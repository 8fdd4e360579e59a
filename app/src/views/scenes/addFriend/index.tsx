import { SEARCH_LIMITS } from '@eqt/core/api/friends';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { useProfile } from '~/util/hooks/useProfile';
import { api } from '~/lib/api/client';
import { useFriendships } from '~/lib/friends/friendships';
import { query, skipToken } from '~/lib/query';
import { AthleteRow } from '~/views/components/athleteRow';
import { EmptyState } from '~/views/components/emptyState';
import { Field } from '~/views/components/field';
import { Column } from '~/views/components/layout';
import { Loaded } from '~/views/components/loaded';
import { Notice } from '~/views/components/notice';
import { Screen } from '~/views/components/screen';

const useAthletes = query((q: string) => api('searchAthletes', { q }));

export function AddFriendScene(): ReactElement {
  const { t } = useTranslation();
  const { displayName, tag } = useProfile();
  const [text, setText] = useState('');
  const [q] = useDebounce(text.trim(), 250);
  const searching = q.length >= SEARCH_LIMITS.minChars;
  const found = useAthletes(searching ? q : skipToken);
  const friendships = useFriendships().data;

  const search = (
    <Column padded>
      <Field
        label={t('Display name')}
        hint={t('Friends can find you as {{name}} #{{tag}}', {
          name: displayName,
          tag,
        })}
        value={text}
        onChangeText={setText}
        maxLength={SEARCH_LIMITS.maxChars}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
      />
    </Column>
  );

  return (
    <Screen flush header={search}>
      {searching ? (
        <Loaded from={found}>
          {({ athletes }) => (
            <>
              {athletes.map(athlete => (
                <AthleteRow
                  key={athlete.id}
                  athlete={athlete}
                  friendship={friendships?.find(
                    ({ other }) => other.id === athlete.id,
                  )}
                />
              ))}
              {athletes.length === 0 && (
                <EmptyState
                  icon="search"
                  title={t('Nobody by that name')}
                  message={t(
                    'Check the spelling, or ask your friend for their display name or tag.',
                  )}
                />
              )}
              {athletes.length === SEARCH_LIMITS.results && (
                <Column padded>
                  <Notice
                    message={t(
                      'There may be more. Type more of the name, or add # and their tag.',
                    )}
                  />
                </Column>
              )}
            </>
          )}
        </Loaded>
      ) : (
        <EmptyState
          icon="people-outline"
          title={q ? t('Keep typing') : t('Find a training partner')}
          message={
            q
              ? t('A search needs at least {{count}} characters.', {
                  count: SEARCH_LIMITS.minChars,
                })
              : t(
                  "Search by name or #tag. Friends see each other's activity titles, totals and badges, but never a route.",
                )
          }
        />
      )}
    </Screen>
  );
}
