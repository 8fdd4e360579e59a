import type { Level } from '@eqt/core/quests/excerpt';
import { formatAmount } from '@eqt/core/quests/format';
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { useUnits } from '~/util/hooks/useProfile';
import { useTheme } from '~/hooks/useTheme';
import { SVG_FONT } from '~/util/svgFont';
import { Column, Inline } from '~/views/components/layout';
import { AppText } from '~/views/components/text';
import { chartSeries, type ChartInput } from './chartSeries';

const HEIGHT = 170;
const TOP = 18;
const BASE = HEIGHT - 20;
const INSET = 5;

interface Stroke {
  stroke: string;
  strokeWidth: number;
  strokeDasharray?: number[];
}

function Key({ label, look }: { label: string; look: Stroke }): ReactElement {
  return (
    <Inline gap="xs">
      <Svg width={22} height={6}>
        <Line x1={2} x2={20} y1={3} y2={3} strokeLinecap="round" {...look} />
      </Svg>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
    </Inline>
  );
}

/** Progress over time, against the even pace that its date needs and the forecast. */
export function ProgressChart(input: ChartInput): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useUnits();
  const [width, setWidth] = useState(0);
  const { enrollment } = input;
  const { from, to, done, needed, expected } = chartSeries(input);

  const x = scaleLinear([from, to], [INSET, width - INSET]);
  const y = scaleLinear([0, enrollment.target], [BASE, TOP]);
  const xOf = ([at]: Level): number => x(at);
  const yOf = ([, amount]: Level): number => y(amount);
  const tip = done.at(-1);
  const looks = {
    done: { stroke: colors.brand, strokeWidth: 2.5 },
    needed: { stroke: colors.muted, strokeWidth: 1.5, strokeDasharray: [5, 5] },
    expected: {
      stroke: colors.info,
      strokeWidth: 2,
      strokeDasharray: [0.5, 5],
    },
  };
  const datePattern =
    new Date(from).getFullYear() === new Date(to).getFullYear()
      ? 'd MMM'
      : 'd MMM yyyy';

  return (
    <Column gap="xs">
      <View
        accessible
        role="img"
        aria-label={t('Chart of progress over time')}
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setWidth(layout.width)
        }
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            {[0, 0.5, 1].map(share => (
              <Line
                key={share}
                x1={0}
                x2={width}
                y1={y(share * enrollment.target)}
                y2={y(share * enrollment.target)}
                stroke={colors.border}
              />
            ))}
            <Path
              d={area(xOf, BASE, yOf)(done) ?? ''}
              fill={colors.brand}
              opacity={0.14}
            />
            <G fill="none" strokeLinecap="round" strokeLinejoin="round">
              {needed.length > 0 && (
                <Path d={line(xOf, yOf)(needed) ?? ''} {...looks.needed} />
              )}
              {expected.length > 0 && (
                <Path d={line(xOf, yOf)(expected) ?? ''} {...looks.expected} />
              )}
              <Path d={line(xOf, yOf)(done) ?? ''} {...looks.done} />
            </G>
            {tip && (
              <Circle cx={xOf(tip)} cy={yOf(tip)} r={4.5} fill={colors.brand} />
            )}
            <G fill={colors.muted} fontSize={12} fontFamily={SVG_FONT}>
              <Text y={TOP - 5}>
                {formatAmount(enrollment.kind, enrollment.target, units)}
              </Text>
              <Text y={y(enrollment.target / 2) - 5}>{t('Halfway')}</Text>
              <Text y={HEIGHT - 3}>{format(from, datePattern)}</Text>
              <Text x={width} y={HEIGHT - 3} textAnchor="end">
                {format(to, datePattern)}
              </Text>
            </G>
          </Svg>
        )}
      </View>
      <Inline gap="m" justify="center" wrap>
        {needed.length + expected.length > 0 && (
          <Key label={t('You')} look={looks.done} />
        )}
        {needed.length > 0 && (
          <Key label={t('Pace needed')} look={looks.needed} />
        )}
        {expected.length > 0 && (
          <Key label={t('Forecast')} look={looks.expected} />
        )}
      </Inline>
    </Column>
  );
}
