import { type Place } from '@eqt/core/api/places';
import { formatNumber } from '@eqt/core/units/format';
import { t } from 'i18next';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { api } from '~/lib/api/client';
import { query, skipToken } from '~/lib/query';
import { EmptyState } from '~/views/components/emptyState';
import { Field } from '~/views/components/field';
import { Column } from '~/views/components/layout';
import { ListRow } from '~/views/components/list/row';
import { Loaded } from '~/views/components/loaded';
import { Button } from '~/views/components/button';
import { AppText } from '~/views/components/text';

const usePlaces = query((q: string) => api('searchPlaces', { q }));

const TYPING_PAUSE_MS = 200;

interface Props {
  label: string;
  query: string;
  onQuery: (query: string) => void;
  onPick: (place: Place) => void;
  /** What the results take the place of. */
  children: ReactNode;
}

function describe({ region, startOf, population }: Place): string {
  const fact = startOf
    ? t('Start of {{race}}', { race: startOf })
    : population > 0 &&
      t('{{people}} people', { people: formatNumber(population) });
  return [region, fact].filter(Boolean).join(' · ');
}

export function PlaceSearch({
  label,
  query,
  onQuery,
  onPick,
  children,
}: Props): ReactElement {
  const searching = !!query.trim();
  const [q] = useDebounce(query.trim(), TYPING_PAUSE_MS);
  const found = usePlaces(q || skipToken);
  // The server opens its gazetteer at the first search, and can do that while the athlete types.
  useEffect(() => void api('searchPlaces', { q: '' }).catch(() => {}), []);

  function close(): void {
    Keyboard.dismiss();
    onQuery('');
  }

  return (
    <>
      <Column padded>
        <Field
          label={label}
          placeholder={t('A town or the start of a race')}
          value={query}
          onChangeText={onQuery}
          maxLength={100}
          autoCorrect={false}
          returnKeyType="search"
        />
      </Column>
      <View style={searching ? styles.hidden : styles.fill}>{children}</View>
      {searching && (
        <ScrollView keyboardShouldPersistTaps="handled">
          <Loaded from={found}>
            {({ places, attribution }) => (
              <>
                {places.map((place, index) => (
                  <ListRow
                    key={index}
                    icon={place.startOf ? 'flag-outline' : 'location-outline'}
                    title={place.name}
                    subtitle={describe(place)}
                    onPress={() => {
                      onPick(place);
                      close();
                    }}
                  />
                ))}
                {places.length === 0 && (
                  <EmptyState
                    icon="search"
                    title={t('No such place')}
                    message={t(
                      'Check the spelling, try a bigger town nearby, or tap the spot on the map.',
                    )}
                  />
                )}
                <Column padded>
                  <AppText variant="caption" color="muted" center>
                    {attribution}
                  </AppText>
                </Column>
              </>
            )}
          </Loaded>
          <Button kind="link" label={t('Back to the map')} onPress={close} />
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
