import type { Sport } from '@eqt/core/api/common';
import { format } from 'date-fns/format';
import { getYear } from 'date-fns/getYear';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useActiveMonths } from '~/lib/history/months';
import { Button } from '~/views/components/button';
import { Choices } from '~/views/components/chip/choices';
import { Inline } from '~/views/components/layout';
import { Loaded } from '~/views/components/loaded';
import { Skeleton } from '~/views/components/skeleton';

interface Props {
  sport: Sport | null;
  month: number | null;
  onJump: (month: number) => void;
  onDone: () => void;
}

function Months({
  active,
  month,
  onJump,
  onDone,
}: Props & { active: number[] }): ReactElement | null {
  const { t } = useTranslation();
  // A year leads to its last month, since the list runs backwards.
  const lastOfYear = new Map(active.map(each => [getYear(each), each]));
  const shown = month ?? active.at(-1);
  if (shown === undefined) return null;
  const year = getYear(shown);
  const months = Array.from({ length: 12 }, (_, index) =>
    new Date(year, index).getTime(),
  );
  return (
    <>
      <Choices
        label={t('Year')}
        value={year}
        onSelect={chosen => onJump(lastOfYear.get(chosen)!)}
        options={[...lastOfYear.keys()]
          .reverse()
          .map(value => ({ value, label: String(value) }))}
      />
      <Inline gap="none" wrap>
        {months.map(each => (
          <Button
            key={each}
            small
            kind={each === month ? 'primary' : 'link'}
            label={format(each, 'MMM')}
            aria-label={format(each, 'MMMM yyyy')}
            disabled={!active.includes(each)}
            style={styles.month}
            onPress={() => {
              onJump(each);
              onDone();
            }}
          />
        ))}
      </Inline>
    </>
  );
}

export function MonthPicker(props: Props): ReactElement {
  const months = useActiveMonths(props.sport);
  return (
    <Loaded from={months} skeleton={<Skeleton rows={2} />}>
      {active => <Months {...props} active={active} />}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  month: { width: '16.66%', paddingHorizontal: 0 },
});
