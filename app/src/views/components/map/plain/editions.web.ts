import type { Edition } from './edition';

/** Each is a download of its own. */
export const EDITIONS: Edition[] = [
  { fromM: 20_000, read: () => import('world-atlas/countries-110m.json') },
  { fromM: 1500, read: () => import('world-atlas/countries-50m.json') },
  { fromM: 90, read: () => import('world-atlas/countries-10m.json') },
];
