import { useId, type ReactElement } from 'react';
import { Circle, Defs, G, Path, Rect } from 'react-native-svg';
import { fade } from './fade';
import type { Random } from './random';
import { hills, peaks, type Skyline } from './range';
import { CREAM, type Scenery } from './sceneries';

export function Sun({
  x,
  y,
  radius,
  color = CREAM,
}: {
  x: number;
  y: number;
  radius: number;
  color?: string;
}): ReactElement {
  return (
    <G fill={color}>
      <Circle cx={x} cy={y} r={radius * 2.7} opacity={0.08} />
      <Circle cx={x} cy={y} r={radius * 1.75} opacity={0.14} />
      <Circle cx={x} cy={y} r={radius} opacity={0.92} />
    </G>
  );
}

/** Specks to be stroked with round caps. */
export const starField = (
  width: number,
  height: number,
  count: number,
  random: Random,
): string =>
  Array.from(
    { length: count },
    () =>
      `M${Math.round(width * random())} ${Math.round(height * random() ** 1.5)}h.1`,
  ).join('');

interface Props extends Pick<Scenery, 'jagged' | 'snowy'> {
  skyline: Skyline;
  color: string;
  shade: string;
  snow: string;
  random: Random;
}

/** A distant range. It is a plain function because it draws on the caller's random numbers. */
export function farRange({
  skyline,
  jagged,
  snowy,
  color,
  shade,
  snow,
  random,
}: Props): ReactElement {
  if (!jagged) return <Path d={hills(skyline, random)} fill={color} />;
  const paths = peaks(skyline, random);
  return (
    <G>
      <Path d={paths.body} fill={color} />
      {snowy && <Path d={paths.snow} fill={snow} />}
      <Path d={paths.shade} fill={shade} opacity={0.22} />
    </G>
  );
}

/** Thickens from nothing at `top` to `color` at `base`. */
export function Haze({
  width,
  top,
  base,
  color,
}: {
  width: number;
  top: number;
  base: number;
  color: string;
}): ReactElement {
  const id = useId();
  return (
    <G>
      <Defs>{fade(id, [color, 0], [color, 0.85])}</Defs>
      <Rect y={top} width={width} height={base - top} fill={`url(#${id})`} />
    </G>
  );
}
