import type { Units } from '@eqt/core/api/common';
import { metresPerPixel, toPixel, type Viewport } from '@eqt/core/geo/camera';
import type { Box, Spot } from '@eqt/core/geo/mercator';
import { formatNumber } from '@eqt/core/units/format';
import { METRES_PER, METRES_PER_FOOT } from '@eqt/core/units/measures';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { useTheme } from '~/hooks/useTheme';
import { AppText } from '../../text';
import { useMapColors } from '../look';

const MAX_PIXELS = 90;
const INSET = 8;
const SMALL_UNITS = { km: ['m', 1], mi: ['ft', METRES_PER_FOOT] } as const;

interface Scale {
  pixels: number;
  text: string;
}

/** The longest round distance that fits the bar. */
export function scaleOf(view: Viewport, units: Units): Scale {
  const perPixel = metresPerPixel(view);
  const mostM = MAX_PIXELS * perPixel;
  const [unit, unitM] =
    mostM >= METRES_PER[units]
      ? [units, METRES_PER[units]]
      : SMALL_UNITS[units];
  const power = 10 ** Math.floor(Math.log10(mostM / unitM));
  const count = power * ([5, 2].find(n => n * power * unitM <= mostM) ?? 1);
  return {
    pixels: (count * unitM) / perPixel,
    text: `${formatNumber(count)} ${unit}`,
  };
}

export const scaleBarBox = (view: Viewport, { pixels }: Scale): Box => ({
  left: 0,
  top: view.height - INSET - 22,
  right: INSET + Math.max(pixels, 50),
  bottom: view.height,
});

export function ScaleBar({ pixels, text }: Scale): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.scale}>
      <AppText
        variant="caption"
        allowFontScaling={false}
        selectable={false}
        style={styles.text}
      >
        {text}
      </AppText>
      <View
        style={[styles.bar, { width: pixels, borderColor: colors.muted }]}
      />
    </View>
  );
}

/** Squares as wide as the scale bar, pinned to `origin`, so that bare ground shows its size and its motion. */
export function Grid({
  view,
  origin,
  pixels,
}: {
  view: Viewport;
  origin: Spot;
  pixels: number;
}): ReactElement {
  const { grid } = useMapColors();
  const first = toPixel(view, origin);
  let path = '';
  for (let x = first.x % pixels; x < view.width; x += pixels) {
    path += `M${x.toFixed(1)} 0V${view.height}`;
  }
  for (let y = first.y % pixels; y < view.height; y += pixels) {
    path += `M0 ${y.toFixed(1)}H${view.width}`;
  }
  return <Path d={path} stroke={grid} />;
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', left: INSET, bottom: INSET },
  text: { fontSize: 11 },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
