import { catalogueQuests } from '@eqt/core/catalogue/quests';
import { toInstant } from '@eqt/core/time';
import { decodeRoute } from '@eqt/core/track/line';
import { formatRate } from '@eqt/core/units/format';
import { gps } from '../support/location';
import { expectWithin, fixAt, line, START } from './fixes';
import { app, phone } from './phone';

const routeOf = activity => decodeRoute(activity.polyline, activity.detail);

async function record(fixes) {
  await phone.start();
  await phone.move(fixes, 25);
  return phone.finish();
}

test('Check 2: a kilometre walked with the phone locked has its distance, route and pace', async () => {
  await phone.start();
  expect(gps.taskOptions()).toMatchObject({
    accuracy: 6,
    timeInterval: 1000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { killServiceOnDestroy: false },
  });
  phone.lock();
  await phone.carry(line({ seconds: 625, speed: 1.6 }));
  await phone.open();
  const activity = await phone.finish();

  expectWithin(activity.distanceM, 1000, 5);
  expectWithin(activity.distanceM / activity.movingSec, 1.6, 0.01);
  expect(routeOf(activity)).toHaveLength(1);
  expect(activity.endedAt).toBe(toInstant(START + 625_000));
  expect(gps.taskOptions()).toBeUndefined();
});

test('Check 3, R1: after a kill the recording reopens paused, with every point', async () => {
  await phone.start();
  await phone.move(line({ seconds: 600, speed: 3 }));
  const before = phone.live().figures;
  phone.kill();
  phone.at(900);

  expect(await phone.open()).toBe(true);
  expect(phone.live()).toMatchObject({
    pausedAt: START + 600_000,
    recovered: true,
    cutOff: true,
  });
  expectWithin(phone.live().figures.distanceM, before.distanceM, 0.001);
  expect(await phone.storedTimes()).toHaveLength(601);
  expect(gps.taskOptions()).toBeUndefined();
});

test('R2: a pause that outlasts the process is not moving time', async () => {
  await phone.start();
  await phone.move(line({ seconds: 800 }), 25);
  await app().pauseRecording();
  phone.kill();
  phone.at(800 + 3 * 3600);
  await phone.open();
  await app().resumeRecording();
  await phone.move(
    line({ from: 800 + 3 * 3600, fromM: 2000, seconds: 400 }),
    25,
  );
  const activity = await phone.finish();

  expectWithin(activity.distanceM, 3000, 10);
  expectWithin(activity.movingSec, 1200, 5);
  expect(activity.pauses).toHaveLength(1);
});

test('R3: twenty silent minutes are bridged, and reported', async () => {
  const { distanceM, detail } = await record([
    ...line({ seconds: 400 }),
    ...line({ from: 1600, fromM: 4000, seconds: 400 }),
  ]);
  expectWithin(distanceM, 5000, 15);
  expectWithin(detail.bridgedM, 3000, 15);
  expectWithin(detail.noGpsSec, 1200, 2);
});

test('R4: a wrong first fix costs nothing', async () => {
  const activity = await record([
    fixAt(0, 0, { eastM: 2000, accuracyM: 10 }),
    ...line({ from: 1, seconds: 400 }),
  ]);
  expectWithin(activity.distanceM, 1000, 5);
});

test('R5: three fixes 50 km away leave a 100 km quest at 5%, with no badge', async () => {
  const quest = catalogueQuests.find(
    ({ sport, target, timeLimitDays }) =>
      sport === 'run' && target === 100_000 && !timeLimitDays,
  );
  const { storeEnrollment } = require('~/lib/data/enrollmentWrites');
  const { listRecords } = require('~/lib/data/records');
  await phone.query(storeEnrollment, {
    id: crypto.randomUUID(),
    quest,
    startedAt: toInstant(START),
  });
  const fixes = line({ seconds: 2000 });
  for (const second of [900, 901, 902])
    fixes[second] = fixAt(second, second * 2.5, { eastM: 50_000 });
  await record(fixes);

  const [enrollment] = await phone.query(listRecords, 'enrollment');
  expectWithin(enrollment.progress, 5000, 15);
  expect(enrollment.state).toBe('active');
  expect(await phone.query(listRecords, 'badge')).toEqual([]);
});

test('R6: a fix at (0, 0) three days later changes neither the distance nor the end', async () => {
  const activity = await record([
    ...line({ seconds: 400 }),
    fixAt(3 * 86_400, 0, { lat: 0, lon: 0, accuracyM: 0 }),
  ]);
  expectWithin(activity.distanceM, 1000, 5);
  expect(activity.endedAt).toBe(toInstant(START + 400_000));
});

test('R7: a ferry taken while paused is neither counted nor stored', async () => {
  await phone.start();
  await phone.move(line({ seconds: 400 }), 25);
  await app().pauseRecording();
  await phone.move(
    line({ from: 401, fromM: 1005, seconds: 998, speed: 5 }),
    25,
  );
  expect(gps.taskOptions()).toBeUndefined();
  phone.at(1400);
  await app().resumeRecording();
  await phone.move(line({ from: 1400, fromM: 6000, seconds: 400 }), 25);
  const activity = await phone.finish();

  expectWithin(activity.distanceM, 2000, 10);
  expect(routeOf(activity)).toHaveLength(2);
  expect(await phone.storedTimes()).toHaveLength(802);
});

test('R8: a fix every 15 s is all moving time', async () => {
  const activity = await record(line({ seconds: 600, speed: 3, every: 15 }));
  expectWithin(activity.distanceM, 1800, 5);
  expect(activity.movingSec).toBe(600);
});

test('R9: a slow climb keeps its distance, height and pace', async () => {
  const { distanceM, elevGainM, movingSec } = await record(
    line({ seconds: 1000, speed: 0.4 }).map((fix, i) => ({
      ...fix,
      altM: 500 + 0.12 * i,
    })),
  );
  expectWithin(distanceM, 400, 12);
  expectWithin(elevGainM, 120, 5);
  expect(formatRate('run', distanceM, movingSec, 'km')).toMatch(/^4[12]:/);
});

test('R10: batches that overlap and run backwards give each point once', async () => {
  await phone.start();
  for (const seconds of [
    [0, 1, 2, 3, 4, 5],
    [8, 7, 6],
    [5, 9, 10],
  ])
    await phone.deliver(seconds.map(second => fixAt(second, 3 * second)));
  expect(await phone.storedTimes()).toHaveLength(11);
  expectWithin((await phone.finish()).distanceM, 30, 0.5);
});

test("R11: the platform's way of saying 'no altitude' makes no climb and no dip", async () => {
  const { elevGainM, detail } = await record(
    line({ seconds: 400 }).map((fix, i) => ({
      ...fix,
      altM: i % 10 ? 1500 : null,
    })),
  );
  expect(elevGainM).toBe(0);
  expect(new Set(detail.heights.map(([, altM]) => altM))).toEqual(
    new Set([1500]),
  );
});

test('R12: jitter is no climb, a slow rise is, and the saved figure is the last live one', async () => {
  await phone.start();
  await phone.move(
    line({ seconds: 400 }).map((fix, i) => ({
      ...fix,
      altM: 500 + 2 * Math.sin(i * i),
    })),
    25,
  );
  expect(phone.live().figures.elevGainM).toBe(0);
  await phone.move(
    line({ from: 401, fromM: 1002.5, seconds: 1000 }).map((fix, i) => ({
      ...fix,
      altM: 500 + 0.1 * i,
    })),
    25,
  );
  const { elevGainM, distanceM } = phone.live().figures;

  expectWithin(elevGainM, 100, 5);
  expect(await phone.finish()).toMatchObject({ elevGainM, distanceM });
});
