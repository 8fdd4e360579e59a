import { useId, type ReactElement } from 'react';
import {
  Circle,
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import { randomFrom } from '../scenery/random';
import type { Design } from './design';
import { ridge, routeFigure, sunPlace, WINDOW_RADIUS } from './geometry';
import { CREAM } from '../scenery/sceneries';

/** What the ring frames: a landscape of the quest's own, under its route or emblem. */
export function Picture({
  seed,
  scenery,
  route,
  emblem,
}: Design): ReactElement {
  const id = useId();
  const random = randomFrom(seed);
  const { path, spots } = route.length
    ? routeFigure(route)
    : { path: emblem, spots: [] };
  const [start, finish, sun] = [spots[0], spots.at(-1), sunPlace(spots)];
  const width = route.length ? 2 : 3;
  return (
    <G>
      <Defs>
        <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0.12} stopColor={scenery.sky[0]} />
          <Stop offset={0.78} stopColor={scenery.sky[1]} />
        </LinearGradient>
        <ClipPath id={`${id}window`}>
          <Circle r={WINDOW_RADIUS} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id}window)`}>
        <Circle r={WINDOW_RADIUS} fill={`url(#${id}sky)`} />
        {sun && (
          <Circle cx={sun.x} cy={sun.y} r={6} fill={CREAM} opacity={0.5} />
        )}
        <Path d={ridge(scenery, 18, random)} fill={scenery.far} />
        <Path
          d={ridge({ ...scenery, relief: scenery.relief / 2 }, 25, random)}
          fill={scenery.ink}
        />
      </G>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={path}
          stroke={scenery.ink}
          strokeWidth={width + 2.6}
          opacity={0.55}
        />
        <Path d={path} stroke={CREAM} strokeWidth={width} />
      </G>
      {start && (
        <Circle
          cx={start.x}
          cy={start.y}
          r={2.6}
          fill={scenery.ink}
          stroke={CREAM}
          strokeWidth={1.6}
        />
      )}
      {finish && (
        <Circle
          cx={finish.x}
          cy={finish.y}
          r={3.4}
          fill={scenery.metal}
          stroke={CREAM}
          strokeWidth={1.6}
        />
      )}
    </G>
  );
}
