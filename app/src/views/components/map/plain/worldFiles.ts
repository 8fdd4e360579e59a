/** Each is read only when a map first needs it; in the browser it is a download of its own. */
export const WORLD_FILES = {
  '110m': (): Promise<{ default: unknown }> =>
    import('world-atlas/countries-110m.json'),
  '50m': (): Promise<{ default: unknown }> =>
    import('world-atlas/countries-50m.json'),
  '10m': (): Promise<{ default: unknown }> =>
    import('world-atlas/countries-10m.json'),
};
