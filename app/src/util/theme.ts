import { moderateScale } from 'react-native-size-matters';

const light = {
  brand: '#e86a1e',
  /** The lightest orange that small white text can stand on. */
  fill: '#cf4a00',
  accent: '#bd4400',
  wash: '#fdf0e7',
  onFill: '#ffffff',
  page: '#f6f5f5',
  surface: '#ffffff',
  border: '#e6e6e6',
  text: '#141823',
  muted: '#63636a',
  info: '#2b59c3',
  good: '#386b4e',
  bad: '#c4261d',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

export const PALETTES: Record<'light' | 'dark', Colors> = {
  light,
  dark: {
    ...light,
    accent: '#ff9a5c',
    wash: '#33241b',
    page: '#121316',
    surface: '#1e2025',
    border: '#33363d',
    text: '#f2f2f4',
    muted: '#a8a8b0',
    info: '#8fb0ff',
    good: '#7fc79e',
    bad: '#ff8a80',
  },
};

/** Grows a little with the phone, and no further on a tablet or a desk. */
export const scaled = (size: number): number =>
  Math.round(Math.min(moderateScale(size, 0.3), size * 1.1));

export const SPACE = {
  xs: 4,
  s: 8,
  m: scaled(12),
  l: scaled(15),
  xl: scaled(24),
};
export const RADIUS = 4;
export const TAP_TARGET = 44;
export const HEADER_HEIGHT = 54;
export const PRESSED_OPACITY = 0.6;
