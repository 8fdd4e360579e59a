import { sportSchema, type Sport } from '@eqt/core/api/common';
import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useProfile } from '~/util/hooks/useProfile';
import { useTheme } from '~/hooks/useTheme';
import { useHistory, type HistoryItem } from '~/lib/history/list';
import { prepareSearch, wordsIn } from '~/lib/history/search';
import { sportName } from '~/util/sports';
import { SPACE } from '~/util/theme';
import { Button } from '~/views/components/button';
import { Choices } from '~/views/components/chip/choices';
import { EmptyState } from '~/views/components/emptyState';
import { Field } from '~/views/components/field';
import { Column, Inline } from '~/views/components/layout';
import { Loaded } from '~/views/components/loaded';
import { Screen } from '~/views/components/screen';
import { Skeleton } from '~/views/components/skeleton';
import { MonthList } from './monthList';
import { MonthPicker } from './monthPicker';

const TYPING_MS = 150;

function NoActivities(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="footsteps"
      title={t('No activities yet')}
      message={t('Everything that you record, log or import is listed here.')}
    >
      <Button
        kind="secondary"
        label={t('Import')}
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}

export function HistoryScene(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { id: accountId } = useProfile();
  const [text, setText] = useState('');
  const [typed] = useDebounce(text, TYPING_MS, { leading: true });
  const [sport, setSport] = useState<Sport | null>(null);
  const [month, setMonth] = useState<number | null>(null);
  const [picking, setPicking] = useState(false);

  const filter = { words: wordsIn(typed), sport, month };
  const history = useHistory(filter);
  const isFiltered =
    filter.words.length > 0 || sport !== null || month !== null;

  // The last answer stays until the next one comes, so that typing doesn't flash a skeleton.
  const [shown, setShown] = useState<{ key: string; items: HistoryItem[] }>();
  if (history.data && history.data !== shown?.items)
    setShown({ key: JSON.stringify(filter), items: history.data });
  const isOpen = shown !== undefined;

  useEffect(() => {
    // A search meets the same failure, and shows it.
    if (isOpen) prepareSearch(accountId).catch(() => {});
  }, [accountId, isOpen]);

  function showAll(): void {
    setText('');
    setSport(null);
    setMonth(null);
  }

  const controls = (
    <Column
      gap="s"
      padded
      style={{
        paddingVertical: SPACE.s,
        backgroundColor: colors.surface,
        borderBottomWidth: 1,
        borderColor: colors.border,
      }}
    >
      <Inline align="flex-end">
        <Field
          grow
          label={t('Search by title')}
          value={text}
          onChangeText={setText}
          onFocus={() => setPicking(false)}
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="while-editing"
          maxLength={100}
        />
        <Button
          small
          kind={month === null ? 'secondary' : 'primary'}
          icon="calendar-outline"
          label={month === null ? t('Month') : format(month, 'MMM yyyy')}
          aria-expanded={picking}
          style={{ minHeight: 48 }}
          onPress={() => {
            Keyboard.dismiss();
            setPicking(!picking);
          }}
        />
      </Inline>
      <Choices<Sport | 'all'>
        segmented
        label={t('Sport')}
        value={sport ?? 'all'}
        onSelect={value => setSport(value === 'all' ? null : value)}
        options={[
          { value: 'all', label: t('All') },
          ...sportSchema.options.map(value => ({
            value,
            label: sportName(value),
          })),
        ]}
      />
      {picking && (
        <MonthPicker
          sport={sport}
          month={month}
          onJump={setMonth}
          onDone={() => setPicking(false)}
        />
      )}
    </Column>
  );

  const noMatch = (
    <EmptyState
      icon="search"
      title={t('No activity matches')}
      message={
        month === null
          ? t('Try the beginning of another word, or another sport.')
          : t('Only {{month}} and earlier were searched.', {
              month: format(month, 'MMMM yyyy'),
            })
      }
    >
      <Button kind="secondary" label={t('Show all')} onPress={showAll} />
    </EmptyState>
  );

  if (!isFiltered && history.data?.length === 0)
    return (
      <Screen>
        <NoActivities />
      </Screen>
    );
  return (
    <Screen fixed header={controls}>
      <Loaded
        from={{ ...history, data: history.error ? undefined : shown }}
        skeleton={<Skeleton rows={8} />}
      >
        {({ key, items }) => (
          <MonthList
            key={key}
            items={items}
            empty={noMatch}
            onEndReached={history.more?.run}
            onLatest={month === null ? undefined : () => setMonth(null)}
          />
        )}
      </Loaded>
    </Screen>
  );
}
