import { coveredDaysAgo, joinedDaysAgo } from './support/quests';
import {
  button,
  expect,
  inspect,
  signIn,
  tab,
  test,
  text,
} from './support/fixtures';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('Check 5: ten more pull-ups complete the quest and earn its badge', async ({
  page,
  server,
}) => {
  const ada = await server.signUp('Ada');
  await joinedDaysAgo(ada, '1,000 Pull-ups', 3);
  await coveredDaysAgo(ada, 'strength', 0, 1, {
    title: 'Pull-ups',
    sets: [{ exercise: 'pullups', reps: 990 }],
  });
  await signIn(page, ada);
  await expect(text(page, '990/1,000')).toBeVisible();

  await button(page, 'Log strength').click();
  await expect(field(page, 'Exercise')).toBeVisible();
  await inspect(page, 'strength-empty');
  await page.getByRole('radio', { name: 'Pull-up' }).click();
  await field(page, 'Reps, set 1').fill('10');
  await button(page, 'Save').click();

  await button(page, 'Continue').click();
  await button(page, 'Done').click();
  await tab(page, 'Profile').click();
  await expect(button(page, 'Badge: 1,000 Pull-ups')).toBeVisible();
  await expect
    .poll(async () => (await ada.get('/sync')).body.badges)
    .toMatchObject([{ title: '1,000 Pull-ups' }]);
});

test('Y2: kilograms and pounds add up, offline too, and nothing typed is lost', async ({
  page,
  server,
  context,
}) => {
  const ada = await server.signUp('Ada');
  await signIn(page, ada);
  await button(page, 'Log strength').click();
  await field(page, 'Exercise').fill('squats');
  await field(page, 'Reps, set 1').fill('10');
  await field(page, 'Load (kg), set 1').fill('100');
  await button(page, 'Add set').click();
  await expect(field(page, 'Load (kg), set 2')).toHaveValue('100');

  await field(page, 'Load (kg), set 2').fill('1,000');
  await button(page, 'Save').click();
  await expect(text(page, 'could be read two ways')).toBeVisible();
  await inspect(page, 'strength-error');

  await page.getByLabel(/back/i).filter({ visible: true }).click();
  await expect(text(page, 'Leave without saving?')).toBeVisible();
  await button(page, 'Cancel').click();

  await context.setOffline(true);
  await field(page, 'Load (kg), set 2').fill('100 lb');
  await button(page, 'Save').click();
  await expect(text(page, '1,453.59 kg')).toBeVisible();
  await expect(text(page, 'Not synced')).toBeVisible();
  await inspect(page, 'activity-strength');
  await context.setOffline(false);
  await expect(text(page, 'Not synced')).toBeHidden();
});

test('a treadmill run typed by hand counts toward a quest', async ({
  page,
  server,
}) => {
  const ada = await server.signUp('Ada');
  await joinedDaysAgo(ada, 'The First Hundred', 3);
  await signIn(page, ada);
  await button(page, 'Add by hand').click();
  await expect(field(page, 'Time')).toBeVisible();
  await inspect(page, 'manual-empty');
  await field(page, 'Distance (km)').fill('12,5');
  await field(page, 'Time').fill('1:05');
  await button(page, 'Save').click();
  await expect(text(page, 'too short for that distance')).toBeVisible();
  await inspect(page, 'manual-error');

  await field(page, 'Time').fill('1:05:00');
  await expect(text(page, '5:12 /km')).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, 'No route')).toBeVisible();
  await inspect(page, 'activity-manual');
  await button(page, 'Done').click();
  await expect(text(page, '12.5/100 km')).toBeVisible();
  await text(page, 'Added by hand').scrollIntoViewIfNeeded();
  await inspect(page, 'manual-row');

  await button(page, 'Add by hand').click();
  await field(page, 'Distance (km)').fill('10');
  await field(page, 'Time').fill('50:00');
  await button(page, 'Save').click();
  await expect(text(page, /This overlaps “\w+ run”/)).toBeVisible();
  await expect(button(page, 'Cancel')).toBeInViewport({ ratio: 1 });
  await inspect(page, 'manual-overlap');
  await button(page, 'Cancel').click();
  await expect(field(page, 'Time')).toHaveValue('50:00');
  expect((await ada.pull()).activities).toHaveLength(1);
});
