import type { Split, TrackDetail } from '@eqt/core/api/activities';
import type { DistanceSport } from '@eqt/core/api/common';
import { withDescent } from '@eqt/core/track/heights';
import { shownSplits } from '@eqt/core/track/splits';
import { formatDistance, formatRate, formatRise } from '@eqt/core/units/format';
import { METRES_PER } from '@eqt/core/units/measures';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '~/util/hooks/useProfile';
import { useTheme } from '~/hooks/useTheme';
import { SPACE } from '~/util/theme';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Choices } from '~/views/components/chip/choices';
import { Column, Inline } from '~/views/components/layout';
import { NumberCircle } from '~/views/components/stat/numberCircle';
import { AppText } from '~/views/components/text';

interface Props {
  sport: DistanceSport;
  detail: TrackDetail;
  /** The activity's own totals. */
  whole: Split;
}

/** Only the first few are drawn at once, so that a 300 km race opens as fast as a morning run. */
const SHOWN = { first: 12, more: 100 };
/** From this many splits on, they are shown in fives at first. */
const LONG_DAY = { splits: 25, length: 5 };
/** A split this near its full length is a full one. */
const NEARLY = 0.995;

const speedOf = ({ distanceM, movingSec }: Split): number =>
  movingSec ? distanceM / movingSec : 0;

export function Splits({ sport, detail, whole }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useUnits();
  const [shown, setShown] = useState(SHOWN.first);
  const [chosenLength, setChosenLength] = useState(LONG_DAY.length);
  const singles = units === 'km' ? detail.kmSplits : detail.mileSplits;
  const isLongDay = singles.length >= LONG_DAY.splits;
  const length = isLongDay ? chosenLength : 1;
  const splits = shownSplits(
    withDescent(singles, detail.heights),
    length,
    whole,
  );
  if (!splits.length) return null;

  const isFull = (split: Split): boolean =>
    split.distanceM >= NEARLY * length * METRES_PER[units];
  const topSpeed = splits.reduce(
    (top, split) => (isFull(split) ? Math.max(top, speedOf(split)) : top),
    0,
  );
  const more = Math.min(SHOWN.more, splits.length - shown);
  const title = units === 'km' ? t('Splits per km') : t('Splits per mile');

  return (
    <Card flush title={isLongDay ? t('Splits') : title}>
      {isLongDay && (
        <View style={styles.lengths}>
          <Choices
            segmented
            label={t('Length of a split')}
            options={[LONG_DAY.length, 1].map(value => ({
              value,
              label: formatDistance(value * METRES_PER[units], units, 0),
            }))}
            value={length}
            onSelect={setChosenLength}
          />
        </View>
      )}
      {splits.slice(0, shown).map((split, index) => {
        const share = topSpeed ? Math.min(1, speedOf(split) / topSpeed) : 1;
        return (
          <Inline
            key={index}
            testID="split"
            gap="m"
            accessible
            style={[styles.row, { borderColor: colors.border }]}
          >
            <NumberCircle
              value={
                index * length +
                Math.max(1, Math.round(split.distanceM / METRES_PER[units]))
              }
              hollow={!isFull(split)}
            />
            <Column gap="none" style={styles.rate}>
              <AppText bold style={styles.digits}>
                {formatRate(sport, split.distanceM, split.movingSec, units)}
              </AppText>
              {!isFull(split) && (
                <AppText variant="caption" color="muted" italic>
                  {t('last {{distance}}', {
                    distance: formatDistance(split.distanceM, units),
                  })}
                </AppText>
              )}
            </Column>
            <Column grow>
              <View
                style={[
                  styles.bar,
                  { width: `${share * 100}%`, backgroundColor: colors.brand },
                ]}
              />
            </Column>
            <AppText
              variant="small"
              color="muted"
              style={[styles.climb, styles.digits]}
            >
              {formatRise(split.elevGainM - split.elevLossM, units)}
            </AppText>
          </Inline>
        );
      })}
      {more > 0 && (
        <Button
          kind="link"
          label={t('Show {{count}} more', { count: more })}
          onPress={() => setShown(shown + more)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 44, paddingHorizontal: SPACE.l, borderTopWidth: 1 },
  lengths: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.m },
  rate: { minWidth: 88 },
  bar: { height: 8, borderRadius: 4 },
  climb: { minWidth: 64, textAlign: 'right' },
  digits: { fontVariant: ['tabular-nums'] },
});
