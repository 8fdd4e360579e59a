import { format } from 'date-fns/format';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Circle, G, Text } from 'react-native-svg';
import { SVG_FONT } from '~/util/svgFont';
import { CREAM } from '../scenery/sceneries';

const INK = '#b93c0a';

/** The day that a place was reached, stamped on its card. */
export function Postmark({
  at,
  x,
  y,
}: {
  at: number;
  x: number;
  y: number;
}): ReactElement {
  return (
    <G
      transform={`translate(${x} ${y}) rotate(-12)`}
      fill={INK}
      fontFamily={SVG_FONT}
      fontWeight="800"
      textAnchor="middle"
    >
      <Circle r={25} fill={CREAM} />
      <Circle
        r={22.5}
        fill="none"
        stroke={INK}
        strokeWidth={0.9}
        strokeDasharray="2.2 1.33"
      />
      <Text y={-8.5} fontSize={5.6} letterSpacing={0.4}>
        {t('REACHED')}
      </Text>
      <Text y={3.8} fontSize={10.5}>
        {format(at, 'd MMM').toUpperCase()}
      </Text>
      <Text y={13.5} fontSize={7.5}>
        {format(at, 'yyyy')}
      </Text>
    </G>
  );
}
