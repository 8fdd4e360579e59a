import { path } from '../core/test/track/paths';
import {
  button,
  expect,
  inspect,
  signIn,
  test,
  text,
} from './support/fixtures';
import {
  deviceNow,
  feedFixes,
  finishRecording,
  installGps,
  startRecording,
} from './support/gps';
import { coveredDaysAgo, joinedDaysAgo } from './support/quests';

test('Check 12: deleting an activity takes its distance off the quest', async ({
  page,
  server,
}) => {
  const ada = await server.signUp('Ada');
  await joinedDaysAgo(ada, 'The First Hundred', 5);
  await coveredDaysAgo(ada, 'run', 15, 3);
  await coveredDaysAgo(ada, 'run', 10, 2, { title: 'Hill reps' });
  await signIn(page, ada);
  await expect(text(page, '25/100 km')).toBeVisible();

  await button(page, /Hill reps/).click();
  await expect(text(page, 'From 15 to 25/100 km')).toBeVisible();
  await button(page, /Delete activity/).click();
  await button(page, 'Delete').click();

  await expect(text(page, '15/100 km')).toBeVisible();
  await expect(text(page, 'Hill reps')).toBeHidden();
  await expect
    .poll(async () => (await ada.get('/sync')).body.enrollments)
    .toMatchObject([{ progress: 15_000 }]);
});

test('a recording shows its route, splits, elevation and lost signal, and can be renamed', async ({
  page,
  server,
}) => {
  const ada = await server.signUp('Ada');
  await joinedDaysAgo(ada, 'The First Hundred', 1);
  await installGps(page);
  await signIn(page, ada);
  await startRecording(page);
  const start = await deviceNow(page);
  const hillLoop = path(5400, second => {
    const angle = second / 900 + Math.sin(second / 450) / 9;
    const radius = 2300 + 300 * Math.sin(5 * angle);
    return [
      radius * Math.sin(angle),
      radius * Math.cos(angle),
      900 - 300 * Math.cos(angle) + 60 * Math.sin(4 * angle),
    ];
  }).map((fix, second) => ({ ...fix, t: start + second * 1000 }));
  await feedFixes(page, hillLoop.toSpliced(3000, 599));
  await finishRecording(page);

  await expect(page.getByTestId('split')).toHaveCount(12);
  await inspect(page, 'activity-summary');
  await page
    .getByRole('img', { name: /Elevation chart/ })
    .evaluate(chart => chart.scrollIntoView());
  await inspect(page, 'activity-splits');
  await page.emulateMedia({ colorScheme: 'dark' });
  await inspect(page, 'activity-splits-dark');
  await page.emulateMedia({ colorScheme: 'light' });
  await button(page, /Show \d more/).click();
  await expect(page.getByTestId('split').nth(14)).toBeVisible();
  await expect(text(page, /Time without GPS10:00/)).toBeVisible();
  await expect(text(page, 'battery saving')).toBeVisible();
  await button(page, /Delete activity/).scrollIntoViewIfNeeded();
  await inspect(page, 'activity-quality');

  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('<b>Col</b> loop');
  await inspect(page, 'activity-rename');
  await button(page, 'Save title').click();
  await expect(
    page.getByRole('heading', { name: '<b>Col</b> loop' }),
  ).toBeVisible();
  await expect
    .poll(async () => (await ada.get('/sync')).body.activities)
    .toMatchObject([{ title: '<b>Col</b> loop' }]);
});
