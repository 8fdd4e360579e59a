import type { Edition } from './edition';

/** The finest scale is left out: it would add 6 MB to the app, and stall a recording's screen as it is read. */
export const EDITIONS: Edition[] = [
  { fromM: 20_000, read: () => import('world-atlas/countries-110m.json') },
  { fromM: 400, read: () => import('world-atlas/countries-50m.json') },
];
