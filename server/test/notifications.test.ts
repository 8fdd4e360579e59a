import { catalogueQuests } from '@eqt/core/catalogue/quests';
import { DAY_MS, HOUR_MS } from '@eqt/core/time';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { withAthlete } from '../src/lib/turns';
import { notify, notifyImportEnded } from '../src/lib/notifications/notify';
import { ok } from './support/client';
import { join, RUN_100_KM, runAt, save } from './support/fixtures';
import { ask, befriend, collect, turnOn } from './support/friends';
import { startTestServer } from './support/server';

let server, ann, bea;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  [ann, bea] = await Promise.all([server.signUp('Ann'), server.signUp('Bea')]);
});

const hoursAgo = hours => server.clock.at(-hours * HOUR_MS);
const typesFor = async (athlete, token?) =>
  (await collect(athlete, token)).map(({ type }) => type);

async function finishQuest(endedHoursAgo = 1) {
  await join(ann, RUN_100_KM, hoursAgo(200));
  await save(
    ann,
    runAt(hoursAgo(endedHoursAgo + 12), { distanceM: 100_000, minutes: 720 }),
  );
}

it('starts with every toggle off, and changes one at a time', async () => {
  expect(Object.values((await ann.pull()).notificationPrefs)).toEqual([
    false,
    false,
    false,
    false,
  ]);
  await turnOn(ann, { windows: true });
  await turnOn(ann, { friends: true });
  expect((await ann.pull()).notificationPrefs).toEqual({
    friends: true,
    milestones: false,
    reminders: false,
    windows: true,
  });
});

describe('before a friendship', () => {
  it('Check 11: a pending request brings no news of a quest', async () => {
    await ask(ann, bea);
    await turnOn(bea, { friends: true });
    await finishQuest();
    expect(await collect(bea)).toEqual([]);
  });

  it('a request is told each time it is made, up to three times a day, and so is its acceptance', async () => {
    await turnOn(ann, { friends: true });
    await turnOn(bea, { friends: true });
    for (let time = 0; time < 3; time++) {
      const id = await ask(ann, bea);
      expect(await collect(bea)).toEqual([
        { type: 'friendRequest', name: 'Ann' },
      ]);
      await ok(ann.delete(`/friendships/${id}`));
    }
    const id = await ask(ann, bea);
    expect(await collect(bea)).toEqual([]);
    await ok(bea.put(`/friendships/${id}`, { state: 'accepted' }));
    expect(await collect(ann)).toEqual([
      { type: 'friendAccepted', name: 'Bea' },
    ]);
  });
});

describe('between friends', () => {
  let friendshipId;
  beforeEach(async () => {
    friendshipId = await befriend(ann, bea);
    await turnOn(bea, { friends: true });
  });

  it('Check 11: a finished quest is one notification', async () => {
    await finishQuest();
    expect(await collect(bea)).toEqual([
      { type: 'friendBadge', name: 'Ann', title: RUN_100_KM.title },
    ]);
    expect(await collect(bea)).toEqual([]);
  });

  it('Check 11: with the toggle off there is none, even once it is on again', async () => {
    await turnOn(bea, { friends: false, milestones: true });
    await finishQuest();
    await turnOn(bea, { friends: true });
    expect(await collect(bea)).toEqual([]);
  });

  it.each([
    [48, ['friendBadge']],
    [49, []],
  ])('a badge from %i hours ago gives %j', async (hours, types) => {
    await finishQuest(hours);
    expect(await typesFor(bea)).toEqual(types);
  });

  it('a badge that is given back is not told, until it is earned again', async () => {
    await turnOn(ann, { milestones: true });
    await finishQuest();
    const { activities, badges } = await ann.pull();
    await ok(ann.delete(`/activities/${activities[0].id}`));
    await ok(ann.post(`/enrollments/${badges[0].id}/reopen`));
    expect([await collect(ann), await collect(bea)]).toEqual([[], []]);
    await save(ann, runAt(hoursAgo(14), { distanceM: 100_000, minutes: 720 }));
    expect(await typesFor(bea)).toEqual(['friendBadge']);
  });

  it('a recording is told once, and its duplicate never', async () => {
    const run = runAt(hoursAgo(2));
    await save(ann, run, (await save(ann, run)).id);
    await save(ann, { ...run, distanceM: 9000 });
    expect(await collect(bea)).toEqual([
      {
        type: 'friendActivity',
        name: 'Ann',
        title: 'Morning run',
        sport: 'run',
        distanceM: 10_000,
      },
    ]);
  });

  it('an imported activity is not told, but the badge that it earns is', async () => {
    const happenings = {
      athleteId: ann.id,
      now: server.clock.now(),
      bulk: true,
      activities: [runAt(hoursAgo(2), { source: 'strava' })],
    };
    await withAthlete(server.services, ann.id, tx => notify(tx, happenings));
    expect(await collect(bea)).toEqual([]);
    const badges = [{ id: ann.id, title: '100 km', earnedAt: hoursAgo(1) }];
    await withAthlete(server.services, ann.id, tx =>
      notify(tx, { ...happenings, badges }),
    );
    expect(await typesFor(bea)).toEqual(['friendBadge']);
  });

  it.each([
    ['the activity is deleted', id => ann.delete(`/activities/${id}`)],
    ['the friendship ends', () => ann.delete(`/friendships/${friendshipId}`)],
    ['the sender’s account goes', () => ann.delete('/account')],
    [
      'the toggle goes off',
      () => bea.patch('/notification-prefs', { friends: false }),
    ],
  ])('what still waits is withheld when %s', async (_, change) => {
    await ok(change((await save(ann, runAt(hoursAgo(2)))).id));
    expect(await collect(bea)).toEqual([]);
  });

  it('each phone gets an entry until it confirms it, and a new phone no old ones', async () => {
    await turnOn(bea, {}, 'tablet');
    await finishQuest();
    const { entries } = await ok(bea.get('/notifications?token=phone'));
    await turnOn(ann, {});
    await ok(
      ann.post('/notifications/received', {
        token: 'phone',
        ids: [entries[0].id],
      }),
    );
    expect(await typesFor(bea)).toEqual(['friendBadge']);
    expect(await typesFor(bea, 'tablet')).toEqual(['friendBadge']);
    server.clock.advance(HOUR_MS);
    await turnOn(bea, {}, 'new');
    expect(await collect(bea, 'new')).toEqual([]);
  });

  it('news is dropped after a week', async () => {
    await finishQuest();
    server.clock.advance(7 * DAY_MS + 1);
    await server.services.jobs.runSweeps();
    expect(await collect(bea)).toEqual([]);
  });

  it('two who save at the same moment both hear', async () => {
    await turnOn(ann, { friends: true });
    await Promise.all(
      [2, 4, 6, 8].flatMap(hours =>
        [ann, bea].map(friend => save(friend, runAt(hoursAgo(hours)))),
      ),
    );
    expect([(await collect(ann)).length, (await collect(bea)).length]).toEqual([
      4, 4,
    ]);
  });
});

describe('milestones', () => {
  beforeEach(() => turnOn(ann, { milestones: true }));
  const milestonesFor = async athlete =>
    (await collect(athlete)).map(news => news.milestone ?? news.type);
  const pullUps = (reps, hours) =>
    save(
      ann,
      runAt(hoursAgo(hours), {
        sport: 'strength',
        source: 'manual',
        distanceM: 0,
        elevGainM: 0,
        sets: [{ exercise: 'pull-up', reps }],
      }),
    );

  it('are told once, only the furthest, and then the badge', async () => {
    await join(
      ann,
      catalogueQuests.find(
        ({ kind, target }) => kind === 'reps' && target === 1000,
      ),
      hoursAgo(20),
    );
    const { id } = await pullUps(600, 9);
    expect(await milestonesFor(ann)).toEqual(['50%']);
    await ok(ann.delete(`/activities/${id}`));
    await pullUps(300, 8);
    await pullUps(300, 7);
    expect(await milestonesFor(ann)).toEqual([]);
    await pullUps(400, 6);
    expect(await milestonesFor(ann)).toEqual(['badge']);
  });

  it('are a race’s checkpoints', async () => {
    const race = catalogueQuests.find(
      ({ sport, checkpoints }) => sport === 'run' && checkpoints.length > 4,
    );
    await join(ann, race, hoursAgo(20));
    await save(
      ann,
      runAt(hoursAgo(19), {
        distanceM: race.checkpoints[2].km * 1000 + 500,
        minutes: 600,
      }),
    );
    expect(await milestonesFor(ann)).toEqual([race.checkpoints[2].name]);
  });

  it('give way to one summary in an import', async () => {
    const before = await join(ann, RUN_100_KM, hoursAgo(20));
    const turn = { athleteId: ann.id, now: server.clock.now() };
    await withAthlete(server.services, ann.id, async tx => {
      await notify(tx, {
        ...turn,
        bulk: true,
        progress: [{ before, after: { ...before, progress: 80_000 } }],
      });
      for (const [importId, imported] of [
        ['a', 8],
        ['a', 8],
        ['b', 0],
      ])
        await notifyImportEnded(
          tx,
          ann.id,
          { id: importId, imported, stopped: false },
          turn.now,
        );
    });
    expect(await collect(ann)).toEqual([
      { type: 'importFinished', imported: 8 },
    ]);
  });
});
