import { readFile } from 'node:fs/promises';
import {
  button,
  expect,
  inspect,
  signIn,
  test,
  text,
} from './support/fixtures';
import { finishRecording, installGps, runNorth } from './support/gps';
import { coveredDaysAgo, joinedDaysAgo } from './support/quests';

test.use({ serverEnv: { PRIVACY_URL: 'https://quests.example/privacy' } });

/** Headless Chromium has no voice. */
function recordSpeech() {
  globalThis.spoken = [];
  speechSynthesis.speak = utterance => {
    globalThis.spoken.push(utterance.text);
    utterance.dispatchEvent(new Event('end'));
  };
}

async function downloaded(page, row) {
  const download = page.waitForEvent('download');
  await button(page, row).click();
  return readFile(await (await download).path(), 'utf8');
}

test('a checkpoint is announced as it is reached, and the run leaves a GPX and a log', async ({
  page,
  server,
}) => {
  const athlete = await server.signUp('Ada');
  await joinedDaysAgo(athlete, 'Western States 100', 3);
  await coveredDaysAgo(athlete, 'run', 15, 2);
  await installGps(page);
  await page.addInitScript(recordSpeech);
  await page.goto('/');
  await expect(button(page, 'Privacy policy')).toBeVisible();
  await inspect(page, 'sign-in-privacy');
  await signIn(page, athlete);

  await button(page, 'Start').click();
  await expect(text(page, '1.6 km to Lyon Ridge')).toBeVisible();
  await inspect(page, 'record-next-checkpoint');
  await button(page, /In your pocket/).click();
  await page.getByRole('switch', { name: 'Speak' }).click();
  await page.getByRole('radio', { name: '1 km' }).click();
  await expect(text(page, /and every 1 km/)).toBeVisible();
  await inspect(page, 'record-cues');

  await button(page, 'Start run').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await runNorth(page, 1010);
  await runNorth(page, 600, { fromM: 1010 });
  await expect(text(page, 'You reached Lyon Ridge')).toBeVisible();
  await inspect(page, 'record-checkpoint');
  expect(await page.evaluate('spoken')).toEqual([
    'Spoken cues are on.',
    '1 kilometre, 4 minutes. 0.6 to Lyon Ridge.',
    'You reached Lyon Ridge. 8.8 kilometres to Red Star Ridge.',
  ]);

  await finishRecording(page);
  expect(await downloaded(page, /Export as GPX/)).toContain('<trkpt lat="46"');
  expect(await downloaded(page, /Share recording log/)).toContain(
    'deliveries=2',
  );
  await inspect(page, 'activity-files');
});
