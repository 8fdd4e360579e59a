import { CREAM, mix, type Scenery } from '../scenery/sceneries';

export interface Palette {
  sky: [top: string, middle: string, horizon: string];
  sun: string;
  far: string;
  snow: string;
  /** The course itself. */
  mid: string;
  near: string;
  ink: string;
  wall: string;
  roof: string;
  window: string;
  night: boolean;
}

/** An ultra runs through day and night, so one card after another takes the next light. */
const LIGHTS = [
  { sky: ['#4a7fc4', '#f0b9b4', '#ffe3a6'], share: 0.82, sun: '#fffbe8' },
  { sky: ['#2f8fdc', '#86c9f2', '#e6f6ff'], share: 0.75, sun: CREAM },
  { sky: ['#4b3488', '#e8687a', '#ffc06a'], share: 0.85, sun: '#ffeec2' },
  { sky: ['#080e2a', '#1a2a66', '#4660ac'], share: 0.85, sun: CREAM },
  { sky: ['#3a86c8', '#bfe0e8', '#fff0c8'], share: 0.62, sun: CREAM },
] as const;
const NIGHT = LIGHTS[3];

export function paletteOf({ sky, far, ink }: Scenery, turn: number): Palette {
  const light = LIGHTS[turn % LIGHTS.length]!;
  const night = light === NIGHT;
  const horizon = mix(sky[1], light.sky[2], light.share);
  const land = night ? mix(far, NIGHT.sky[0], 0.45) : far;
  return {
    sky: [
      mix(sky[0], light.sky[0], light.share),
      mix(sky[1], light.sky[1], light.share),
      horizon,
    ],
    sun: light.sun,
    far: mix(land, horizon, 0.26),
    snow: mix(horizon, CREAM, night ? 0.45 : 0.8),
    mid: mix(land, ink, 0.28),
    near: mix(land, ink, 0.72),
    ink: night ? mix(ink, NIGHT.sky[0], 0.6) : ink,
    wall: mix(CREAM, night ? land : horizon, night ? 0.45 : 0.2),
    roof: night ? '#b8502a' : '#f0701c',
    window: night ? '#ffd166' : ink,
    night,
  };
}

/** A place still ahead, as if in mist, in the greys between a light one and a dark one. */
function mistOf(light: string, dark: string): Palette {
  const grey = (share: number): string => mix(light, dark, share);
  return {
    sky: [grey(0.22), grey(0.13), grey(0.06)],
    sun: light,
    far: grey(0.3),
    snow: grey(0.03),
    mid: grey(0.5),
    near: grey(0.72),
    ink: grey(0.92),
    wall: grey(0.08),
    roof: grey(0.85),
    window: dark,
    night: false,
  };
}

export const MIST = {
  light: mistOf('#fbfbfc', '#80858f'),
  dark: mistOf('#767a86', '#16171b'),
};
