import { Platform } from 'react-native';
import { gps } from '../support/location';
import { disk } from '../support/sqlite';
import { expectWithin, fixAt, line, START } from './fixes';
import { app, phone } from './phone';

const onAndroid = Platform.OS === 'android';

beforeEach(async () => {
  await phone.start();
  phone.lock();
});

test('a locked phone makes one delivery and one commit for five fixes, within a quota that a fix a job would spend', async () => {
  gps.set({ jobsLeft: 150 });
  const commits = disk.commits();
  await phone.carry(line({ seconds: 600 }));

  expect(gps.deliveries()).toBe(120);
  expect(disk.commits() - commits).toBe(120);
  expectWithin(phone.live().figures.distanceM, 1500, 1);
});

test.each([60, 61, 62, 63, 64])(
  'a kill at second %i loses less than five seconds',
  async seconds => {
    await phone.carry(line({ seconds }));
    phone.kill();
    await phone.open();
    expect(START + seconds * 1000 - phone.live().pausedAt).toBeLessThan(5000);
  },
);

describe('after the system ends the process', () => {
  beforeEach(async () => {
    await phone.carry(line({ seconds: 100 }));
    phone.kill();
  });
  const carryOn = (from, seconds) =>
    phone.carry(line({ from, fromM: 2.5 * from, seconds }));

  test('the recording goes on, still in batches, and opening the app does not pause it', async () => {
    await carryOn(110, 20);
    const deliveries = gps.deliveries();
    await carryOn(131, 29);
    expect(gps.deliveries() - deliveries).toBe(6);

    expect(await phone.open()).toBe(true);
    expect(phone.live()).toMatchObject({ pausedAt: null, recovered: false });
    expect(gps.taskOptions().timeInterval).toBe(1000);
    await carryOn(161, 239);
    expectWithin((await phone.finish()).distanceM, 1000, 2);
    expect(gps.showsNotification()).toBe(false);
  });

  test('a later force-stop still reopens paused, at the last fix', async () => {
    await carryOn(110, 20);
    const last = (await phone.storedTimes()).at(-1);
    phone.kill();
    await phone.deliver([fixAt(1000, 2500)]);
    await phone.open();
    expect(phone.live()).toMatchObject({ pausedAt: last, recovered: true });
  });

  test('a recording that reopens paused leaves no "Recording in progress"', async () => {
    expect(gps.showsNotification()).toBe(onAndroid);
    phone.at(500);
    await phone.open();
    expect(phone.live().recovered).toBe(true);
    expect(gps.showsNotification()).toBe(false);
  });

  test('nor does one that the task gave up on', async () => {
    await carryOn(9000, 5);
    expect(gps.taskOptions()).toBeUndefined();
    await phone.open();
    expect(gps.showsNotification()).toBe(false);
  });
});

test('fixes that are all too vague are reported with the first of them', async () => {
  await phone.deliver([fixAt(1, 0, { accuracyM: 65 })]);
  expect(phone.live().weakSignal).toBe(true);
  await phone.deliver([fixAt(2, 0)]);
  expect(phone.live().weakSignal).toBe(false);
});

test('a connection that is closed under the app is opened again, and no fix is lost', async () => {
  await phone.carry(line({ seconds: 200 }));
  disk.closeUnderApp();
  await phone.carry(line({ from: 201, fromM: 502.5, seconds: 4 }));
  expect(phone.live().unsaved).toBe(false);
  expect(await phone.storedTimes()).toHaveLength(206);
});

test("Android's notification follows Pause and Resume", async () => {
  const title = () => gps.taskOptions().foregroundService.notificationTitle;
  phone.unlock();
  await app().pauseRecording();
  expect(title()).toBe('Recording paused');
  await app().resumeRecording();
  expect(title()).toBe('Recording in progress');
});
