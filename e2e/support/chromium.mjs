import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The browser in CHROMIUM_PATH or on the PATH. Without one, Playwright uses its own. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap(name =>
      process.env.PATH.split(delimiter).map(folder => join(folder, name)),
    )
    .find(existsSync);
