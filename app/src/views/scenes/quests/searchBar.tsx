import { sportSchema, type Sport } from '@eqt/core/api/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '~/hooks/useTheme';
import { SPORT_ICONS, sportName } from '~/util/sports';
import { SPACE, TAP_TARGET } from '~/util/theme';
import { IconButton } from '~/views/components/button/iconButton';
import { Icon } from '~/views/components/icon';
import { Inline } from '~/views/components/layout';

export interface Search {
  text: string;
  /** Null for every sport. */
  sport: Sport | null;
}

/** The words and the sport on one line. Tapping the chosen sport again shows them all. */
export function SearchBar({
  search,
  onChange,
}: {
  search: Search;
  onChange: (search: Search) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const outline = {
    backgroundColor: colors.surface,
    borderColor: colors.brand,
  };
  return (
    <Inline gap="xs">
      <View style={styles.field}>
        <TextInput
          aria-label={t('Search quests')}
          placeholder={t('Race or country')}
          placeholderTextColor={colors.muted}
          value={search.text}
          onChangeText={text => onChange({ ...search, text })}
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="while-editing"
          maxLength={100}
          style={[
            styles.round,
            styles.input,
            outline,
            { color: colors.text, outlineColor: colors.accent },
          ]}
        />
        <View style={styles.glass}>
          <Icon name="search" size={18} />
        </View>
      </View>
      <Inline gap="xs" role="radiogroup" aria-label={t('Sport')}>
        {sportSchema.options.map(sport => {
          const chosen = sport === search.sport;
          return (
            <IconButton
              key={sport}
              role="radio"
              aria-checked={chosen}
              icon={SPORT_ICONS[sport]}
              label={sportName(sport)}
              color={chosen ? 'onFill' : 'accent'}
              style={[
                styles.round,
                chosen
                  ? { backgroundColor: colors.fill, borderColor: colors.fill }
                  : { ...outline, borderColor: colors.border },
              ]}
              onPress={() =>
                onChange({ ...search, sport: chosen ? null : sport })
              }
            />
          );
        })}
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, justifyContent: 'center' },
  round: { borderWidth: 1.5, borderRadius: TAP_TARGET / 2 },
  input: {
    minHeight: TAP_TARGET,
    width: '100%',
    paddingLeft: 36,
    paddingRight: SPACE.s,
    fontSize: 16,
  },
  glass: { position: 'absolute', left: SPACE.m, pointerEvents: 'none' },
});
