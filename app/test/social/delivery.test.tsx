import { challengeTemplates } from '@eqt/core/catalogue/challenges';
import { catalogueQuests } from '@eqt/core/catalogue/quests';
import { newEnrollment } from '@eqt/core/quests/join';
import { DAY_MS, MINUTE_MS, toInstant } from '@eqt/core/time';
import { put } from '@eqt/utils/memoryServer/tables';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { navigationRef } from '~/lib/routes/ref';
import { noteAnnounced } from '~/lib/notifications/announced';
import { gateway } from '~/lib/notifications/gateway';
import { signOut } from '~/lib/session/account';
import { openApp, press, signUp, sync } from '../support/app';
import { gps, runTask } from '../support/location';
import { network } from '../support/network';
import { centre } from '../support/notifications';
import { serveOutbox } from './server';

const BADGE = { type: 'friendBadge', name: 'Bea', title: '100 km' };
const endless = challengeTemplates.find(
  ({ totalWindows }) => totalWindows === null,
);

let account, outbox;
beforeEach(async () => {
  centre.wipe();
  outbox = serveOutbox();
  account = await signUp();
});

async function turnOn(prefs) {
  await gateway.register();
  Object.assign(account.notificationPrefs, prefs);
}

function startAttempt() {
  const attempt = {
    id: crypto.randomUUID(),
    userId: account.profile.id,
    templateId: endless.id,
    startAt: toInstant(Date.now() - 5 * MINUTE_MS),
    state: 'live',
    windowsDone: 0,
    endedAt: null,
    results: [],
  };
  put(account, 'attempts', attempt);
  return attempt;
}

const wake = () => act(() => runTask('collect-notifications'));
const pendingTitles = () =>
  [...centre.pending.values()].map(({ content }) => content.title);

test('a checkpoint that a recording announced is not announced again after Finish', async () => {
  await turnOn({ milestones: true });
  const enrollmentId = crypto.randomUUID();
  await noteAnnounced(account.profile.id, enrollmentId, 'Twin Lakes');
  const news = {
    type: 'milestone',
    enrollmentId,
    milestone: 'Twin Lakes',
    title: 'Leadville',
    kind: 'distance',
    progress: 61_000,
    target: 160_000,
  };
  outbox.add(news);
  await wake();
  expect(outbox.entries).toEqual([]);
  expect(centre.titles()).toEqual([]);

  outbox.add({ ...news, progress: 101_000 });
  await wake();
  expect(centre.titles()).toEqual(['You reached Twin Lakes']);
});

describe('permission', () => {
  test('is asked for at the first toggle, which then registers the phone', async () => {
    await openApp('Settings');
    for (const toggle of [
      'Friends',
      'Milestones',
      'Reminders',
      'Challenge windows',
    ])
      expect(
        await screen.findByRole('switch', { name: toggle }),
      ).not.toBeChecked();
    expect(centre.prompts).toBe(0);

    await press('Friends', 'switch');
    await waitFor(() =>
      expect(outbox.tokens).toEqual([
        { token: expect.any(String), platform: Platform.OS },
      ]),
    );
    expect(centre.prompts).toBe(1);
    expect(account.notificationPrefs).toMatchObject({
      friends: true,
      milestones: false,
    });
    expect(centre.backgroundTasks).toEqual(new Set(['collect-notifications']));
  });

  test('once refused, gives no token and disables the toggles with a hint', async () => {
    centre.answer = 'denied';
    await openApp('Settings');
    await press('Friends', 'switch');
    expect(await screen.findByText(/Notifications are blocked/)).toBeVisible();
    expect(screen.getByRole('switch', { name: 'Reminders' })).toBeDisabled();
    expect(screen.getByRole('switch', { name: 'Friends' })).not.toBeChecked();
    expect(await gateway.register()).toBeNull();
  });

  test('once refused, a challenge warns that nothing will wake the athlete', async () => {
    centre.permission = 'denied';
    await openApp('Challenges');
    await press(/4x4x48/);
    // Inside a disabled control it would be too faint to read.
    expect(await screen.findByText(/set an alarm of your own/)).toBeEnabled();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('is offered on a second phone, whose toggles are already on', async () => {
    account.notificationPrefs.friends = true;
    await openApp('Settings');
    await press('Allow notifications');
    await waitFor(() => expect(outbox.tokens).toHaveLength(1));
  });
});

describe('the outbox', () => {
  test('Check 11: a friend’s badge is raised while the app runs, and opens the feed', async () => {
    await turnOn({ friends: true });
    await openApp();
    outbox.add(BADGE);
    await waitFor(() =>
      expect(centre.titles()).toEqual(['Bea earned a badge']),
    );
    await waitFor(() => expect(outbox.entries).toEqual([]));
    await act(async () => centre.tap(centre.shown[0]));
    expect(navigationRef.getCurrentRoute().name).toBe('Feed');
  });

  test('news from a newer server is confirmed unraised, and holds up nothing', async () => {
    await turnOn({ friends: true });
    outbox.add({ type: 'friendKudos', name: 'Bea' });
    outbox.add(BADGE);
    await wake();
    expect(centre.titles()).toEqual(['Bea earned a badge']);
    expect(outbox.entries).toEqual([]);
  });

  test('a notification that launches the app opens its screen, once', async () => {
    await turnOn({ friends: true });
    outbox.add(BADGE);
    await wake();
    centre.tap(centre.shown[0]);
    await openApp();
    await waitFor(() =>
      expect(navigationRef.getCurrentRoute().name).toBe('Feed'),
    );
    expect(centre.lastResponse).toBeNull();
  });

  test('a change on the server is pulled without a touch', async () => {
    await openApp('Settings');
    await waitFor(() =>
      expect(
        network.calls.filter(call => call === 'GET /notifications').length,
      ).toBeGreaterThan(1),
    );
    account.notificationPrefs.reminders = true;
    outbox.changes++;
    await waitFor(() =>
      expect(screen.getByRole('switch', { name: 'Reminders' })).toBeChecked(),
    );
  });

  test('a wake-up with no network loses nothing', async () => {
    await turnOn({ friends: true });
    outbox.add(BADGE);
    network.online = false;
    await wake();
    network.online = true;
    await wake();
    expect(centre.titles()).toEqual(['Bea earned a badge']);
  });
});

describe('the schedule', () => {
  test('holds the due window’s alert, until the attempt ends', async () => {
    await turnOn({ windows: true });
    const attempt = startAttempt();
    await openApp();
    await waitFor(() =>
      expect(pendingTitles()).toEqual(['Window 1 closes soon']),
    );
    const { trigger } = centre.pending.get(`windowCloses:${attempt.id}:1`);
    expect(Math.abs(trigger.seconds - 45 * 60)).toBeLessThan(120);

    put(account, 'attempts', {
      ...attempt,
      state: 'cancelled',
      endedAt: toInstant(Date.now()),
    });
    await sync();
    await waitFor(() => expect(pendingTitles()).toEqual([]));
  });

  test('follows an attempt that began and ended while the app was closed', async () => {
    await turnOn({ windows: true });
    const attempt = startAttempt();
    await wake();
    expect(pendingTitles()).toContain('Window 1 closes soon');
    put(account, 'attempts', {
      ...attempt,
      state: 'cancelled',
      endedAt: toInstant(Date.now()),
    });
    await wake();
    expect(pendingTitles()).toEqual([]);
  });

  test('reminds of a quest that is behind, until the toggle goes off', async () => {
    await turnOn({ reminders: true });
    const quest = catalogueQuests.find(
      ({ timeLimitDays, sport }) => timeLimitDays === 8 && sport === 'ride',
    );
    const startedAt = toInstant(Date.now() - 2 * DAY_MS);
    put(
      account,
      'enrollments',
      newEnrollment({
        id: crypto.randomUUID(),
        userId: account.profile.id,
        quest,
        startedAt,
        existing: [],
        now: Date.now(),
      }),
    );
    await openApp('Settings');
    await waitFor(() =>
      expect(pendingTitles()[0]).toBe(`Falling behind: ${quest.title}`),
    );
    expect([...centre.pending.values()][0].content.body).toBe(
      '500 km to go, and 6 days left.',
    );
    await press('Reminders', 'switch');
    await waitFor(() => expect(pendingTitles()).toEqual([]));
  });

  test('is cancelled by signing out, but not by closing the window', async () => {
    await turnOn({ windows: true });
    startAttempt();
    await openApp();
    await waitFor(() => expect(centre.backgroundTasks.size).toBe(1));
    await act(async () => screen.unmount());
    await sync();
    expect(centre.pending.size).toBeGreaterThan(0);

    await openApp();
    await act(signOut);
    await waitFor(() => expect(centre.pending.size).toBe(0));
    expect(centre.backgroundTasks.size).toBe(0);
  });
});

test('an entry is raised once across the live connection, the background task and a restart', async () => {
  await turnOn({ friends: true });
  outbox.losesReceipts = true;
  outbox.add(BADGE);
  await openApp();
  await act(() =>
    Promise.all([
      runTask('collect-notifications'),
      runTask('collect-notifications'),
    ]),
  );
  screen.unmount();

  gps.kill();
  jest.isolateModules(() => {
    require('~/lib/i18n');
    require('~/lib/notifications/task');
  });
  outbox.add({
    type: 'friendActivity',
    name: 'Bea',
    title: 'Hills',
    sport: 'run',
    distanceM: 21_100,
  });
  await wake();
  expect(centre.titles()).toEqual(['Bea earned a badge', 'Bea ran 21.1 km']);
});
