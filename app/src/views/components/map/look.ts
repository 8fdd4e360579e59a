import { useTheme } from '~/hooks/useTheme';
import type { MapMarker } from './types';

const light = {
  land: '#ececea',
  sea: '#cbdae6',
  shore: '#a3b7c7',
  border: '#b5b3b8',
  grid: '#14182310',
  casing: '#ffffff',
  ahead: '#7c808a',
  plate: '#ffffffe0',
};

const dark: typeof light = {
  land: '#2b2e34',
  sea: '#141d29',
  shore: '#43546a',
  border: '#5a5e68',
  grid: '#ffffff0d',
  casing: '#17181c',
  ahead: '#9a9ea8',
  plate: '#121316d8',
};

export const useMapColors = (): typeof light =>
  useTheme().dark ? dark : light;

export const LINE_WIDTH = 4;
export const DASHES = [2, 8];

/** Pins of a higher rank are drawn on top, and have first pick of where their label goes. */
export const PINS: Record<MapMarker['kind'], { size: number; rank: number }> = {
  position: { size: 30, rank: 5 },
  next: { size: 16, rank: 4 },
  finish: { size: 20, rank: 3 },
  start: { size: 16, rank: 3 },
  checkpoint: { size: 10, rank: 1 },
  passed: { size: 10, rank: 2 },
  waypoint: { size: 12, rank: 1 },
};

export const isNamed = ({ kind, named }: Omit<MapMarker, 'point'>): boolean =>
  kind === 'position' || !!named;

export const isMajor = (kind: MapMarker['kind']): boolean =>
  PINS[kind].rank > PINS.passed.rank;
