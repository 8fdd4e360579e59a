import { readFileSync } from 'node:fs';
import {
  button,
  expect,
  inspect,
  signIn,
  test,
  text,
} from './support/fixtures';
import { coveredDaysAgo, joinedDaysAgo } from './support/quests';
import { openScreen } from './support/world';

async function download(page) {
  const pending = page.waitForEvent('download');
  await button(page, 'Download the picture').click();
  const file = await pending;
  const png = readFileSync(await file.path());
  return [file.suggestedFilename(), png.readUInt32BE(16), png.readUInt32BE(20)];
}

test('a checkpoint is tapped on the map, and its card and the finish are shared', async ({
  page,
  server,
}) => {
  const athlete = await server.signUp(`Zoë <b> "O'Hara" & 100%`);
  const id = await joinedDaysAgo(athlete, 'Ultra-Trail du Mont-Blanc', 0.9);
  await coveredDaysAgo(athlete, 'run', 40.9, 0.8, { title: 'Commute' });
  await signIn(page, athlete);
  await expect(text(page, 'Commute')).toBeVisible();
  await openScreen(page, `quests/${id}`);
  await expect(text(page, /3.1 km and 430 m of climbing/)).toBeVisible();

  await button(page, 'Open the map').click();
  await expect(page.getByTestId('map-line-latest')).toBeVisible();
  const map = page.getByRole('img', { name: /^Route of/ }).last();
  const label = map.getByText('Saint-Gervais');
  const before = await label.boundingBox();
  await page.mouse.move(200, 560);
  await page.mouse.down();
  await page.mouse.move(260, 560, { steps: 6 });
  await page.mouse.up();
  const after = await label.boundingBox();
  expect(after.x - before.x).toBeGreaterThan(30);
  await page.mouse.click(after.x + 20, after.y + 8);
  await button(page, /^Saint-Gervais.*813 m/).click();
  await expect(text(page, /A spa town/)).toBeVisible();
  await button(page, 'Share this card').click();
  expect(await download(page)).toEqual(['saint-gervais.png', 1080, 1350]);

  await coveredDaysAgo(athlete, 'run', 130, 0.6);
  await page.goto('/');
  await expect(button(page, /Where next.*Badwater 135/)).toBeVisible();
  await expect(text(page, /Earned from your history/)).toBeVisible();
  await expect(page.getByTestId('confetti')).toHaveCount(0);
  await inspect(page, 'finish-race');
  await button(page, 'Share').click();
  expect(await download(page)).toEqual([
    'ultra-trail-du-mont-blanc.png',
    1080,
    1350,
  ]);
  await button(page, 'Back').click();
  await button(page, /Where next/).click();
  await expect(button(page, 'Join')).toBeVisible();
});
