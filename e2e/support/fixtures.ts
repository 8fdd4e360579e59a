import { toInstant } from '@eqt/core/time';
import { WEB_DIR } from '@eqt/server/lib/paths';
import {
  test as base,
  expect,
  type Locator,
  type Page,
} from '@playwright/test';
import { PASSWORD, type TestAthlete } from '../../server/test/support/client';
import {
  startTestServer,
  type TestClock,
  type TestServer,
} from '../../server/test/support/server';

export { expect };
export { inspect } from './inspect';

/** Runs at the real rate, and can be moved. */
export function runningClock(): TestClock {
  let offset = 0;
  const now = () => Date.now() + offset;
  return {
    now,
    set: time => void (offset = new Date(time).getTime() - Date.now()),
    advance: ms => void (offset += ms),
    at: (ms = 0) => toInstant(now() + ms),
  };
}

/** Each test has the real server to itself. Override `serverEnv` or `clock` with `test.extend`. */
export const test = base.extend<{
  serverEnv: Record<string, string>;
  clock: TestClock;
  server: TestServer;
}>({
  serverEnv: [{}, { option: true }],
  clock: ({ serverEnv: _ }, provide) => provide(runningClock()),
  async server({ serverEnv, clock }, provide) {
    const server = await startTestServer({
      env: serverEnv,
      clock,
      webDir: WEB_DIR,
    });
    await provide(server);
    await server.close();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  async page({ page }, provide) {
    const crashes: Error[] = [];
    page.on('pageerror', error => crashes.push(error));
    await provide(page);
    expect(crashes).toEqual([]);
  },
});

export const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });

export const tab = (page: Page, name: 'Home' | 'Quests' | 'Profile'): Locator =>
  page.getByRole('tab', { name });

/** Screens behind the open one stay in the page, so text is looked for among what shows. */
export const text = (page: Page, content: string | RegExp): Locator =>
  page.getByText(content).filter({ visible: true }).first();

/** Signs in through the form, as an athlete from `server.signUp('Name')`, and lands on Home. */
export async function signIn(
  page: Page,
  { email }: Pick<TestAthlete, 'email'>,
): Promise<void> {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Sign in' }).click();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(tab(page, 'Home')).toBeVisible();
}
