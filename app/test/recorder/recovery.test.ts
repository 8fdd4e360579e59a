import { gps } from '../support/location';
import { disk } from '../support/sqlite';
import { expectWithin, fixAt, line, START, trailFix } from './fixes';
import { app, ATHLETE, phone } from './phone';

const OTHER = '22222222-2222-4222-8222-222222222222';
const secondKm = line({ from: 400, fromM: 1000, seconds: 400 });

beforeEach(async () => {
  await phone.start();
  await phone.move(line({ seconds: 400 }), 50);
});

describe('a new process', () => {
  test('keeps recording when the system restarted the task alone', async () => {
    phone.lock();
    phone.kill();
    await phone.move(secondKm.slice(10));

    expect(await phone.open()).toBe(true);
    expect(phone.live()).toMatchObject({ pausedAt: null, recovered: false });
    expectWithin((await phone.finish()).distanceM, 2000, 10);
  });

  test('is a kill even if a fix arrives just before the first screen', async () => {
    phone.kill();
    await phone.deliver([
      fixAt(1000, 3000),
      fixAt(1001, 3002),
      fixAt(1002, 3004),
    ]);
    await phone.open();

    expect(phone.live().pausedAt).toBe(START + 400_000);
    expectWithin(phone.live().figures.distanceM, 1000, 5);
  });

  test('keeps the fixes that the system still held from before the kill', async () => {
    phone.kill();
    phone.at(1000);
    await phone.deliver(secondKm.slice(0, 41));
    await phone.open();

    expect(phone.live().pausedAt).toBe(START + 440_000);
    expectWithin(phone.live().figures.distanceM, 1100, 5);
  });

  test('does not count the way home when the task comes back the next day', async () => {
    phone.kill();
    await phone.move(line({ from: 50_000, fromM: 30_000, seconds: 60 }));
    expect(gps.taskOptions()).toBeUndefined();

    await phone.open();
    expect(phone.live().recovered).toBe(true);
    expectWithin((await phone.finish()).distanceM, 1000, 5);
  });

  test('bridges the gap for an athlete who kept moving', async () => {
    phone.kill();
    phone.at(800);
    await phone.open();
    await app().resumeRecording({ keptMoving: true });
    await phone.move(line({ from: 800, fromM: 2000, seconds: 400 }), 50);
    const { distanceM, detail, pauses } = await phone.finish();

    expectWithin(distanceM, 3000, 10);
    expectWithin(detail.bridgedM, 1000, 10);
    expect(pauses).toEqual([]);
  });

  test('stops a task that outlived its recording', async () => {
    const options = gps.taskOptions();
    await phone.finish();
    await require('expo-location').startLocationUpdatesAsync(
      'record-location',
      options,
    );
    phone.kill();

    expect(await phone.open()).toBe(false);
    expect(gps.taskOptions()).toBeUndefined();
  });
});

test('coming to the front revives a task that is registered but silent', async () => {
  gps.set({ silenced: true });
  expect(await phone.open()).toBe(false);
  await phone.move(secondKm, 50);
  expectWithin(phone.live().figures.distanceM, 2000, 10);
});

test('an error from iOS, which comes without data, changes nothing', async () => {
  await gps.fail({ code: 0, message: 'kCLErrorDomain' });
  expect(phone.live()).toMatchObject({ pausedAt: null, unsaved: false });
  expect(await phone.storedTimes()).toHaveLength(401);
});

test('a batch that arrives after Pause still counts', async () => {
  phone.at(800);
  await app().pauseRecording();
  await phone.deliver(secondKm);
  expectWithin(phone.live().figures.distanceM, 2000, 10);
});

test('a batch that is an hour late replaces the straight line with the real path', async () => {
  const trail = Array.from({ length: 4200 }, (_, second) => trailFix(second));
  phone.install();
  await phone.start();
  await phone.move([...trail.slice(0, 350), ...trail.slice(650)], 200);
  expect(phone.live().figures.bridgedM).toBeGreaterThan(100);

  await phone.deliver(trail.slice(350, 650));
  const { liveFigures, replayTrack } = require('@eqt/core/track/track');
  expect(phone.live().figures.bridgedM).toBe(0);
  expectWithin(
    phone.live().figures.distanceM,
    liveFigures(replayTrack('run', trail, [])).distanceM,
    0.001,
  );
});

describe('a full disk', () => {
  test('is reported, and what waited is saved with the next delivery', async () => {
    disk.fill();
    await phone.move(secondKm.slice(0, 200), 50);
    expect(phone.live().unsaved).toBe(true);

    disk.free();
    await phone.move(secondKm.slice(200), 50);
    expect(phone.live().unsaved).toBe(false);
    expect(await phone.storedTimes()).toHaveLength(801);
    expectWithin(phone.live().figures.distanceM, 2000, 10);
  });

  test('still lets the athlete pause and resume', async () => {
    disk.fill();
    await app().pauseRecording();
    phone.at(500);
    await app().resumeRecording();
    await phone.move(line({ from: 500, fromM: 1400, seconds: 400 }), 50);
    disk.free();
    expectWithin((await phone.finish()).distanceM, 2000, 10);
  });

  test('fails Finish as a whole, so that it can be tried again', async () => {
    disk.fill();
    await expect(app().finishRecording()).rejects.toThrow('full');
    expect(gps.taskOptions()).toBeDefined();
    disk.free();
    expectWithin((await phone.finish()).distanceM, 1000, 5);
  });

  test('does not hide a recovered recording', async () => {
    phone.kill();
    disk.fill();
    await phone.open();
    expect(phone.live()).toMatchObject({ recovered: true, unsaved: true });
    expectWithin(phone.live().figures.distanceM, 1000, 5);
  });

  test('leaves no task running when Start fails', async () => {
    await phone.finish();
    disk.fill();
    await expect(phone.start()).rejects.toThrow('full');
    expect(gps.taskOptions()).toBeUndefined();
  });
});

describe('another account', () => {
  test.each([
    ['in the same process', () => {}],
    ['after a kill', phone.kill],
  ])(
    "%s neither sees the first one's recording nor adds to it",
    async (_, between) => {
      between();
      expect(await phone.open(OTHER)).toBe(false);
      expect(phone.live()).toBeNull();
      await expect(app().finishRecording()).rejects.toThrow();
      await phone.start('ride', OTHER);
      await phone.move(secondKm.slice(1), 50);

      expect(await phone.open(ATHLETE)).toBe(true);
      expect(phone.live()).toMatchObject({
        accountId: ATHLETE,
        recovered: true,
      });
      expectWithin((await phone.finish()).distanceM, 1000, 5);
    },
  );
});

test('a second Start keeps the open recording', async () => {
  const { id } = phone.live();
  await phone.start('ride');
  expect(phone.live()).toMatchObject({ id, sport: 'run' });
});
