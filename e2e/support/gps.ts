import type { Fix } from '@eqt/core/track/fix';
import { expect, type BrowserContext, type Page } from '@playwright/test';

const METRES_PER_DEGREE = 111_194.93;
const FIXES_PER_BATCH = 500;

/** Runs in the page. Its clock runs at the real rate, jumps to each newest fix, and outlasts a reload. */
function defineSimulator() {
  const watchers = new Set<(fixes: Fix[]) => unknown>();
  const now = () => Date.now() + Number(localStorage.getItem('clockOffset'));
  const setNow = (ms: number) =>
    localStorage.setItem('clockOffset', String(ms - Date.now()));
  Object.assign(globalThis, {
    simulator: {
      now,
      setNow,
      watchFixes(onFixes: (fixes: Fix[]) => unknown) {
        watchers.add(onFixes);
        return () => watchers.delete(onFixes);
      },
      async deliver(fixes: Fix[]) {
        setNow(Math.max(now(), ...fixes.map(fix => fix.t)));
        await Promise.all([...watchers].map(onFixes => onFixes(fixes)));
      },
    },
  });
}

/** Puts a scripted GPS on the page. Call it before the page loads. */
export async function installGps(target: Page | BrowserContext): Promise<void> {
  await target.addInitScript(defineSimulator);
}

export const deviceNow = (page: Page): Promise<number> =>
  page.evaluate('simulator.now()');

export const setDeviceClock = (page: Page, ms: number): Promise<void> =>
  page.evaluate(`simulator.setNow(${ms})`);

/** Resolves once the recorder has stored them. The page's clock follows the fixes. */
export async function feedFixes(page: Page, fixes: Fix[]): Promise<void> {
  for (let first = 0; first < fixes.length; first += FIXES_PER_BATCH) {
    const batch = fixes.slice(first, first + FIXES_PER_BATCH);
    await page.evaluate(`simulator.deliver(${JSON.stringify(batch)})`);
  }
}

/** Moves due north from the page's present time, with a fix each second. */
export async function runNorth(
  page: Page,
  metres: number,
  { speed = 4, fromM = 0 } = {},
): Promise<void> {
  const start = await deviceNow(page);
  const fixes = Array.from(
    { length: Math.ceil(metres / speed) + 1 },
    (_, second) => ({
      t: start + second * 1000,
      lat: 46 + (fromM + Math.min(metres, second * speed)) / METRES_PER_DEGREE,
      lon: 7,
      altM: 500,
      accuracyM: 5,
    }),
  );
  await feedFixes(page, fixes);
}

/** From Home to a running recording. */
export async function startRecording(
  page: Page,
  sport: 'run' | 'ride' = 'run',
): Promise<void> {
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.getByRole('radio', { name: sport }).click();
  await page.getByRole('button', { name: `Start ${sport}` }).click();
  await expect(
    page.getByRole('button', { name: 'Pause', exact: true }),
  ).toBeVisible();
}

/** Holds Finish, and waits for the activity's summary. */
export async function finishRecording(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Hold to finish' }).hover();
  await page.mouse.down();
  await expect(page).toHaveURL(/activit/);
  await page.mouse.up();
}

/** From Home to the summary of a recorded run. */
export async function recordRun(page: Page, metres: number): Promise<void> {
  await startRecording(page);
  await runNorth(page, metres);
  await finishRecording(page);
}
