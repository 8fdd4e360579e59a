import { ok } from '@eqt/server/testing/client';
import { expect, inspect, signIn, test, text } from './support/fixtures';
import { installGps } from './support/gps';
import { livedInAccount, openScreen } from './support/world';

/** As a phone's text-size setting does. Large figures, the header and the tabs grow less there too. */
function enlargeText() {
  for (const element of document.querySelectorAll<HTMLElement>(
    'div[dir], h1[dir], input',
  )) {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    if (element.dataset.enlarged || /ionicons/i.test(fontFamily)) continue;
    const factor =
      parseFloat(fontSize) > 26 || element.closest('[role=tab]') ? 1.2 : 1.35;
    element.dataset.enlarged = 'yes';
    element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
    if (lineHeight !== 'normal')
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
  }
}

const textOffScreen = () =>
  [...document.querySelectorAll('div[dir], h1[dir]')]
    .filter(
      element =>
        element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    )
    .filter(element => element.getBoundingClientRect().right > innerWidth + 1)
    .map(element => element.textContent);

const TOURS = {
  light: { units: 'km', use: {} },
  dark: { units: 'km', use: { colorScheme: 'dark' }, offline: true },
  small: {
    units: 'mi',
    use: { viewport: { width: 320, height: 640 } },
    largeText: true,
  },
};

for (const [name, { units, use, offline, largeText }] of Object.entries(
  TOURS,
)) {
  test.describe(() => {
    test.use(use);

    test(`every screen: ${name}, in ${units}${offline ? ', offline' : ''}${largeText ? ', with large text' : ''}`, async ({
      page,
      context,
      server,
    }) => {
      test.slow();
      const { athlete, screens } = await livedInAccount(server);
      await ok(athlete.patch('/profile', { units }));
      await installGps(page);
      await signIn(page, athlete);
      await expect(text(page, 'Lac Blanc')).toBeVisible();
      await context.setOffline(!!offline);

      for (const [screen, path] of Object.entries(screens)) {
        await openScreen(page, path);
        if (largeText) await page.evaluate(enlargeText);
        await inspect(page, `tour-${name}-${screen}`);
        expect
          .soft(
            await page.evaluate(textOffScreen),
            `text off the side of ${screen}`,
          )
          .toEqual([]);
      }
    });
  });
}
