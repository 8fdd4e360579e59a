import type { Page } from '@playwright/test';
import { button, expect, tab, text } from './fixtures';

/** Joins the untimed 100 km run through the catalogue, and returns to Home. */
export async function joinFirstHundred(page: Page): Promise<void> {
  await tab(page, 'Quests').click();
  await page.getByRole('radio', { name: 'Catalogue' }).click();
  await page.getByLabel('Search quests').fill('first hundred');
  await text(page, 'The First Hundred').click();
  await button(page, 'Join').click();
  await expect(page).toHaveURL(/quests\/./);
  await button(page, 'Back').click();
  await tab(page, 'Home').click();
}
