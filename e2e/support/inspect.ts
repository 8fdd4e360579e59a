import { fileURLToPath } from 'node:url';
import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const SHOTS = fileURLToPath(new URL('../shots/', import.meta.url));
const ROLES = [
  'button',
  'radio',
  'checkbox',
  'switch',
  'tab',
  'link',
  'textbox',
] as const;

async function smallTargets(page: Page): Promise<string[]> {
  const controls = ROLES.map(role => page.getByRole(role)).reduce((all, some) =>
    all.or(some),
  );
  return controls.evaluateAll(elements =>
    elements.flatMap(element => {
      const { width, height } = element.getBoundingClientRect();
      // Seven days of a calendar can't each be 44 wide on the narrowest phones.
      const least = innerWidth < 375 ? 32 : 43.5;
      const name = element.getAttribute('aria-label') ?? element.textContent;
      return width && (width < least || height < 43.5)
        ? [`${name}: ${width}×${height}`]
        : [];
    }),
  );
}

async function accessFaults(page: Page): Promise<string[]> {
  // Loading axe takes longer than running it, so each page does that once.
  if (await page.evaluate('!window.axe')) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
      resultTypes: ['violations'],
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    );
  });
}

/** Saves a picture of the screen in e2e/shots, and checks its access rules and the size of its controls. */
export async function inspect(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: `${SHOTS}${name}.png` });
  expect.soft(await accessFaults(page), `access rules on ${name}`).toEqual([]);
  expect
    .soft(await smallTargets(page), `controls under 44 pt on ${name}`)
    .toEqual([]);
}
