import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (...names) =>
  names
    .flatMap(name =>
      process.env.PATH.split(delimiter).map(folder => join(folder, name)),
    )
    .find(existsSync);

/** The browser in CHROMIUM_PATH or on the PATH. Without one, Playwright uses its own. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  onPath('chromium', 'chromium-browser', 'google-chrome');

// No page of a test lives long enough to repay the optimising compilers.
const args = [
  '--disable-gpu',
  ...(process.env.BENCH ? [] : ['--js-flags=--max-opt=1 --liftoff-only']),
];

/** Only the whole browser shows notifications. */
export const WHOLE_BROWSER = {
  channel: 'chromium',
  executablePath: findChromium(),
  args,
};

export const LIGHT_BROWSER = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    onPath('chromium-headless-shell') ??
    findChromium(),
  args,
};
