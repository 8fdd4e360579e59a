import type { Stretch } from '@eqt/core/track/fastStretches';
import type { Span } from '@eqt/core/track/spans';
import { formatDistance, formatNumber } from '@eqt/core/units/format';
import { METRES_PER } from '@eqt/core/units/measures';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnits } from '~/util/hooks/useProfile';
import type { Cut } from '~/lib/recorder/cuts';
import { formatClock } from '~/util/dates';
import { SPACE } from '~/util/theme';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Column, Inline } from '~/views/components/layout';
import { AppText } from '~/views/components/text';
import type { End } from './draft';

interface Props {
  number: number;
  cut: Cut;
  whole: Stretch;
  /** Undefined while they are worked out. */
  times: Span | undefined;
  onMove: (end: End, atM: number) => void;
  onUndo: () => void;
}

/** Beyond this, a finger on the chart misses by too much for the finer steps. */
const LONG_M = 100_000;

export function CutCard({
  number,
  cut,
  whole,
  times,
  onMove,
  onUndo,
}: Props): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const steps = whole.toM > LONG_M ? [1, 0.1] : [0.1, 0.01];
  const ends = [
    {
      end: 'from',
      label: t('From'),
      name: t('Start of cut {{number}}', { number }),
      time: times?.[0],
    },
    {
      end: 'to',
      label: t('To'),
      name: t('End of cut {{number}}', { number }),
      time: times?.[1],
    },
  ] as const;

  const nudge = (
    { end, name }: (typeof ends)[number],
    step: number,
  ): ReactElement => {
    const size = formatNumber(Math.abs(step), Math.abs(step) < 0.1 ? 2 : 1);
    const words = { name, step: `${size} ${units}` };
    return (
      <Button
        key={step}
        small
        kind="secondary"
        style={styles.nudge}
        label={`${step < 0 ? '−' : '+'}${size}`}
        aria-label={
          step < 0
            ? t('{{name}}: {{step}} earlier', words)
            : t('{{name}}: {{step}} later', words)
        }
        onPress={() => onMove(end, cut[end].atM + step * METRES_PER[units])}
      />
    );
  };

  return (
    <Card style={styles.card}>
      <Inline>
        <Column grow>
          <AppText variant="heading">
            {t('Cut {{number}}: {{distance}}', {
              number,
              distance: formatDistance(cut.to.atM - cut.from.atM, units),
            })}
          </AppText>
        </Column>
        <Button
          small
          kind="link"
          icon="arrow-undo"
          label={t('Undo')}
          aria-label={t('Undo cut {{number}}', { number })}
          onPress={onUndo}
        />
      </Inline>
      {ends.map(one => (
        <Inline key={one.end} gap="xs" wrap>
          <Column gap="none" accessible style={styles.place}>
            <AppText variant="caption" color="muted">
              {one.time === undefined
                ? one.label
                : `${one.label} ${formatClock(Math.min(one.time, whole.toT))}`}
            </AppText>
            <AppText bold>{formatDistance(cut[one.end].atM, units)}</AppText>
          </Column>
          <Inline gap="xs">
            {steps.map(step => nudge(one, -step))}
            {[...steps].reverse().map(step => nudge(one, step))}
          </Inline>
        </Inline>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xs, gap: SPACE.s },
  place: { flexGrow: 1 },
  nudge: { paddingHorizontal: SPACE.xs, minWidth: 52 },
});
