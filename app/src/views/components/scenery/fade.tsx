import type { ReactElement } from 'react';
import { LinearGradient, Stop } from 'react-native-svg';

type Tone = string | [color: string, opacity: number];

/** A gradient from the top down, through evenly spaced tones. */
export const fade = (id: string, ...tones: Tone[]): ReactElement => (
  <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
    {tones.map((tone, index) => {
      const [color, opacity] = typeof tone === 'string' ? [tone, 1] : tone;
      return (
        <Stop
          key={index}
          offset={index / (tones.length - 1)}
          stopColor={color}
          stopOpacity={opacity}
        />
      );
    })}
  </LinearGradient>
);
