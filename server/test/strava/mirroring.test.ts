import { describe, expect, test, beforeAll } from 'vitest';
import { manageWebhook } from '../../src/lib/imports/strava/webhook';
import { ok } from '../support/client';
import { join, RUN_100_KM, runAt, save } from '../support/fixtures';
import { ALL_TIME, DAY, HOUR, useStrava } from './support';

const world = useStrava();
const { clock, athlete, hoursAgo, idle } = world;

async function openApp(ann) {
  await ok(ann.post('/strava/look-back'));
  await idle();
}

describe('what is gone from Strava', () => {
  test('S8: goes with the next whole listing, and not when the listing breaks off', async () => {
    const ann = await athlete();
    await join(ann, RUN_100_KM, clock.at(-10 * DAY));
    ann.onStrava.upload({ start: hoursAgo(24) });
    const second = ann.onStrava.upload({ start: hoursAgo(48), distance: 5000 });
    await ann.runImport();
    ann.onStrava.remove(second);

    world.strava.interruptListing(2, 'outage');
    await ok(ann.post(`/imports/${(await ann.runImport()).id}/cancel`));
    expect(await ann.totalKm()).toBe(15);
    expect(await ann.runImport()).toMatchObject({
      removed: 1,
      quests: [{ before: 15_000, after: 10_000 }],
    });
    expect((await ann.pull()).enrollments[0].progress).toBe(10_000);
  });

  test('D3: frees the recording that it had set aside', async () => {
    const ann = await athlete();
    const phone = await save(
      ann,
      runAt(hoursAgo(24), { minutes: 20, polyline: '_ibE_ibEo}@??o}@' }),
    );
    const watch = ann.onStrava.upload({ start: hoursAgo(24) });
    await ann.runImport();
    expect(await ann.counting()).toMatchObject([{ source: 'strava' }]);
    ann.onStrava.remove(watch);
    await ann.runImport();
    expect(await ann.counting()).toEqual([phone]);
  });

  test('is found at either end of a long history', async () => {
    const ann = await athlete();
    const ids = ann.uploadMany(3100);
    await ann.runImport(ALL_TIME);
    [ids[0], ids[99], ids.at(-1)].forEach(id => ann.onStrava.remove(id));
    expect(await ann.runImport(ALL_TIME)).toMatchObject({
      known: 3097,
      removed: 3,
    });
  });

  test('stays while Strava fails on it', async () => {
    const ann = await athlete();
    const [id] = ann.uploadMany(1);
    await ann.runImport();
    ann.onStrava.remove(id);
    world.strava.interrupt(/activities\/\d/, 'error');
    expect(await ann.runImport()).toMatchObject({ state: 'done', removed: 0 });
    expect((await ann.runImport()).removed).toBe(1);
  });

  test('is not judged under a narrower scope or another Strava account', async () => {
    const ann = await athlete();
    ann.onStrava.upload({ start: hoursAgo(24), private: true });
    await ann.runImport();
    await ann.link({ private: false });
    await ann.runImport();
    await ann.link({ athlete: world.strava.athlete(1) });
    await ann.runImport();
    expect([await ann.totalKm(), ann.onStrava.grants]).toEqual([10, []]);
  });
});

describe('the look-back', () => {
  test('S6: brings a late upload that started before the last import', async () => {
    const ann = await athlete();
    await ann.runImport();
    ann.onStrava.upload({ start: hoursAgo(72) });
    ann.onStrava.upload({ start: hoursAgo(20 * 24) });
    clock.advance(DAY);
    await openApp(ann);
    expect(await ann.totalKm()).toBe(10);
    expect((await ok(ann.get('/imports'))).imports).toHaveLength(1);
  });

  test('covers an absence of more than 14 days', async () => {
    const ann = await athlete();
    await ann.runImport();
    clock.advance(40 * DAY);
    ann.onStrava.upload({ start: hoursAgo(35 * 24) });
    await openApp(ann);
    expect(await ann.totalKm()).toBe(10);
  });

  test('reads nothing before the first import, or twice in a minute', async () => {
    const ann = await athlete();
    const listings = () =>
      world.strava.requests.filter(line => line.includes('page=1')).length;
    await openApp(ann);
    expect(listings()).toBe(0);
    await ann.runImport();
    await openApp(ann);
    await openApp(ann);
    expect(listings()).toBe(2);
  });
});

describe('webhooks', () => {
  const operator = action =>
    manageWebhook(
      { ...world.server.services.settings, PUBLIC_URL: world.server.url },
      action,
    );
  const event = (ann, object_id, aspect_type, object_type = 'activity') =>
    world.strava.sendEvent({
      object_type,
      object_id,
      aspect_type,
      owner_id: ann.onStrava.id,
    });

  beforeAll(() => operator('subscribe'));

  test('the operator can subscribe, look and unsubscribe, and no stranger can', async () => {
    expect(await operator('unsubscribe')).toContain('no longer');
    expect(await operator('status')).toBe('There is no subscription.');
    await operator('subscribe');
    expect(await operator('subscribe')).toBe(
      `Strava sends events to ${world.server.url}/strava/webhook`,
    );
    const reply = await world.server.get(
      '/strava/webhook/guess?hub.mode=subscribe&hub.challenge=x&hub.verify_token=guess',
    );
    expect(reply.status).toBe(403);
  });

  test('create, update and delete arrive with no tap', async () => {
    const ann = await athlete();
    const [id] = ann.uploadMany(1);
    await idle();
    expect(await ann.stored()).toMatchObject([{ title: 'Morning Run' }]);
    ann.onStrava.edit(id, { name: 'Ridge loop' });
    await idle();
    expect(await ann.stored()).toMatchObject([{ title: 'Ridge loop' }]);
    ann.onStrava.remove(id);
    await idle();
    expect(await ann.stored()).toEqual([]);
  });

  test('S17: repeated events and one whose activity is 404 each get 200, and store one activity', async () => {
    const ann = await athlete();
    const [id] = ann.uploadMany(1);
    const statuses = [
      await event(ann, id, 'create'),
      await event(ann, id, 'create'),
      await event(ann, 404, 'create'),
    ];
    await idle();
    expect(statuses).toEqual([[200], [200], [200]]);
    expect(await ann.stored()).toHaveLength(1);
  });

  test('a false delete or deauthorisation changes nothing, and a true one asks to reconnect', async () => {
    const ann = await athlete();
    const [id] = ann.uploadMany(1);
    await event(ann, id, 'delete');
    await event(ann, ann.onStrava.id, 'update', 'athlete');
    await idle();
    expect([await ann.totalKm(), (await ann.stravaLink()).reconnect]).toEqual([
      10,
      null,
    ]);
    ann.onStrava.withdrawAccess();
    await idle();
    expect([await ann.totalKm(), (await ann.stravaLink()).reconnect]).toEqual([
      10,
      'revoked',
    ]);
  });

  test('an event waits out a limit', async () => {
    const ann = await athlete();
    world.strava.interrupt(/activities\/\d/, 'limit');
    ann.uploadMany(1);
    await idle();
    expect(await ann.totalKm()).toBe(0);
    clock.advance(HOUR);
    await idle();
    expect(await ann.totalKm()).toBe(10);
  });

  test('events about strangers, and nonsense, get 200 and cost no read', async () => {
    const statuses = [
      await world.strava.sendEvent({ object_type: 'club' }),
      await event({ onStrava: { id: 2 } }, 5, 'create'),
    ];
    await idle();
    expect([statuses, world.strava.requests]).toEqual([[[200], [200]], []]);
  });

  test('events that Strava did not send cost nothing, and hold up no true one', async () => {
    const ann = await athlete();
    world.strava.requests.length = 0;
    for (let object_id = 1; object_id <= 110; object_id++) {
      const address = `/strava/webhook${object_id % 2 ? '' : '/guess'}`;
      await ok(
        world.server.post(address, {
          object_type: 'activity',
          aspect_type: 'create',
          object_id,
          owner_id: ann.onStrava.id,
          subscription_id: 5001,
        }),
      );
    }
    await idle();
    expect(world.strava.requests).toEqual([]);
    expect(
      world.server.logs.filter(line =>
        line.includes('strava-webhook subscribe'),
      ),
    ).toHaveLength(1);
    ann.uploadMany(1);
    await idle();
    expect(await ann.totalKm()).toBe(10);
  });

  test('subscribing again replaces a subscription that lacks the key', async () => {
    world.strava.conditions.callbackUrl = `${world.server.url}/strava/webhook`;
    expect(await operator('status')).toMatch(/Subscribe again/);
    await operator('subscribe');
    const ann = await athlete();
    ann.uploadMany(1);
    await idle();
    expect(await ann.totalKm()).toBe(10);
  });
});
