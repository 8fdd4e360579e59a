import { randomUUID } from 'node:crypto';
import { challengeTemplates } from '@eqt/core/catalogue/challenges';
import { DAY_MS, toInstant } from '@eqt/core/time';
import { replayTrack, summariseTrack } from '@eqt/core/track/track';
import { takeInActivities } from '@eqt/server/lib/changes/imports';
import { takeTurn } from '@eqt/server/lib/turns';
import { ok } from '@eqt/server/testing/client';
import { dailyHistory } from '@eqt/utils/bench/support/questHistory';
import type { Page } from '@playwright/test';
import { coveredDaysAgo, joinedDaysAgo, questNamed } from './quests';

/** An hour and a half around a hill. */
export function hillLoop(start) {
  const fixes = Array.from({ length: 5400 }, (_, second) => {
    const turn = (2 * Math.PI * second) / 5400;
    const radius = 0.02 + 0.003 * Math.sin(5 * turn);
    return {
      t: start + second * 1000,
      lat: 45.92 + 0.8 * radius * Math.sin(turn),
      lon: 6.87 + 1.4 * radius * Math.cos(turn),
      altM: 1200 - 180 * Math.cos(turn) + 25 * Math.sin(4 * turn),
      accuracyM: 5,
    };
  });
  const { lastFixAt, ...track } = summariseTrack(replayTrack('run', fixes, []));
  return {
    ...track,
    source: 'gps',
    startedAt: toInstant(start),
    endedAt: toInstant(lastFixAt),
  };
}

/** An athlete with something on every screen, behind whom lie `olderActivities` more. Returns each screen's address. */
export async function livedInAccount(server, olderActivities = 0) {
  const athlete = await server.signUp('Maximiliane Featherstonehaugh');
  const history = dailyHistory(
    athlete.id,
    olderActivities,
    Date.now() - 30 * DAY_MS,
  );
  await takeTurn(server.services, athlete.id, (tx, turn) =>
    takeInActivities(tx, turn, history),
  );

  const badgeId = await joinedDaysAgo(athlete, 'Two Oceans Marathon', 20);
  const enrollmentId = await joinedDaysAgo(athlete, 'Western States 100', 20);
  for (const [km, days] of [
    [21.1, 18],
    [32, 13],
    [12.4, 9],
    [18, 5],
  ])
    await coveredDaysAgo(athlete, 'run', km, days);
  const title = 'Lac Blanc and back the long way, with the whole club';
  const activityId = await coveredDaysAgo(athlete, 'run', 15, 1, {
    title,
    ...hillLoop(Date.now() - DAY_MS),
  });

  const attemptId = randomUUID();
  await ok(
    athlete.put(`/attempts/${attemptId}`, {
      templateId: challengeTemplates[0].id,
      startAt: server.clock.at(),
    }),
  );
  const friend = await server.signUp('Bo');
  const friendship = `/friendships/${randomUUID()}`;
  await ok(friend.put(friendship, { addresseeId: athlete.id }));
  await ok(athlete.put(friendship, { state: 'accepted' }));
  await coveredDaysAgo(friend, 'ride', 84, 2);

  const course = `courses/${questNamed('Western States 100').id}`;
  const screens = {
    quests: 'quests',
    join: `join/${questNamed('Race Across America').id}`,
    quest: `quests/${enrollmentId}`,
    course: `${course}?enrollmentId=${enrollmentId}`,
    checkpoint: `${course}/6?enrollmentId=${enrollmentId}`,
    share: `share/${badgeId}`,
    dates: `quests/${enrollmentId}/dates`,
    'new-goal': 'new-goal',
    activity: `activities/${activityId}`,
    history: 'history',
    profile: 'profile',
    badge: `badges/${badgeId}`,
    record: 'record',
    'log-strength': 'log-strength',
    'add-activity': 'add-activity',
    'new-expedition': 'new-expedition',
    challenges: 'challenges',
    'live-challenge': `challenges/${attemptId}`,
    import: 'import',
    'add-friend': 'add-friend',
    feed: 'feed',
    settings: 'settings',
    password: 'password',
    sync: 'sync',
    home: 'home',
  };
  return { athlete, screens };
}

/** Follows a link inside the running app, which works offline too. Resolves with the time until nothing is loading. */
export const openScreen = (page: Page, path: string): Promise<number> =>
  page.evaluate(async address => {
    const frame = () => new Promise(requestAnimationFrame);
    const loading = () =>
      [...document.querySelectorAll('[aria-label="Loading"]')].some(element =>
        element.checkVisibility(),
      );
    const start = performance.now();
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
    await frame();
    do await frame();
    while (loading());
    return performance.now() - start;
  }, `/app/${path}`);
