import type { Size } from '@eqt/core/geo/camera';
import type { Trail } from '@eqt/core/trail/trail';
import { useId, type ReactElement } from 'react';
import {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { farRange, Haze, starField, Sun } from '../scenery/backdrop';
import { fade } from '../scenery/fade';
import { randomFrom } from '../scenery/random';
import { hills } from '../scenery/range';
import { CREAM, mix, sceneryFor } from '../scenery/sceneries';
import type { Frame, Shape } from './shape';

const EMBER = ['#ffb03a', '#f0701c', '#b93c0a'];

/** A quest's sky and far ranges, dark enough at the top for cream text. */
export function Sky({
  questId,
  size: { width, height },
  frame: { top, base },
  bare,
  sunAt,
}: {
  questId: string;
  size: Size;
  frame: Pick<Frame, 'top' | 'base'>;
  /** No course will stand in front, so it needs a foreground of its own. */
  bare?: boolean;
  /** As a share of the width. There is no sun without it. */
  sunAt?: number;
}): ReactElement {
  const id = useId();
  const { sky, far, ink, jagged, snowy, relief } = sceneryFor(questId);
  const random = randomFrom(questId);
  const depth = base - top;
  const foot = base - depth * 0.3;
  const rise = depth * (0.2 + relief / 45);
  const glow = Math.min(0.6, top / base);
  const distant = mix(far, sky[1], 0.25);
  return (
    <G>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={mix(ink, sky[0], 0.35)} />
          <Stop offset={0.6 * glow} stopColor={sky[0]} />
          <Stop offset={glow} stopColor={mix(sky[0], sky[1], 0.26)} />
          <Stop offset={0.5 + glow / 2} stopColor={mix(sky[0], sky[1], 0.72)} />
          <Stop offset={1} stopColor={sky[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={ink} />
      <Rect width={width} height={base} fill={`url(#${id})`} />
      <Path
        d={starField(width, top * 0.8, 26, random)}
        stroke={CREAM}
        strokeWidth={1.3}
        strokeLinecap="round"
        opacity={0.3}
      />
      {sunAt !== undefined && (
        <Sun
          x={width * sunAt}
          y={foot - rise}
          radius={depth * 0.1}
          color={mix(CREAM, sky[1], 0.3)}
        />
      )}
      {farRange({
        skyline: { width, foot, rise, base },
        jagged,
        snowy,
        color: distant,
        shade: ink,
        snow: mix(distant, sky[1], 0.85),
        random,
      })}
      <Haze width={width} top={foot - rise * 0.6} base={base} color={sky[1]} />
      <Path
        d={hills(
          { width, foot: base - depth * 0.16, rise: depth * 0.22, base },
          random,
        )}
        fill={far}
        opacity={0.45}
      />
      {bare && (
        <Path
          d={hills(
            { width, foot: base, rise: depth * 0.2, base: height },
            random,
          )}
          fill={ink}
        />
      )}
    </G>
  );
}

interface Props {
  trail: Trail;
  shape: Shape;
  /** Without it, nothing is done yet. */
  progress?: number;
  checkpoints?: boolean;
}

/** The course's own heights as the foreground, alight as far as the athlete has come. */
export function Ground({
  trail,
  shape,
  progress = 0,
  checkpoints,
}: Props): ReactElement {
  const id = useId();
  const { far, ink } = sceneryFor(trail.quest.id);
  const done = Math.min(progress, trail.lengthM);
  const whole = [0, trail.lengthM] as const;
  return (
    <G strokeLinejoin="round">
      <Defs>
        {fade(`${id}ahead`, mix(ink, far, 0.4), ink)}
        {fade(`${id}done`, ...EMBER)}
      </Defs>
      <Path d={shape.area(whole)} fill={`url(#${id}ahead)`} />
      <Path
        d={shape.line(whole)}
        fill="none"
        stroke={CREAM}
        strokeWidth={1}
        opacity={0.55}
      />
      {done > 0 && (
        <G testID="profile-done">
          <Path d={shape.area([0, done])} fill={`url(#${id}done)`} />
          <Path
            d={shape.line([0, done])}
            fill="none"
            stroke={CREAM}
            strokeWidth={1.6}
          />
        </G>
      )}
      {checkpoints &&
        trail.places
          .slice(1, -1)
          .map(({ index, amount }) => (
            <Circle
              key={index}
              cx={shape.x(amount)}
              cy={shape.y(amount)}
              r={2.8}
              fill={amount <= done ? CREAM : ink}
              stroke={amount <= done ? EMBER[2] : CREAM}
              strokeWidth={1.2}
            />
          ))}
    </G>
  );
}
