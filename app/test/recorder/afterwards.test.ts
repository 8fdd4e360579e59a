import { toInstant } from '@eqt/core/time';
import { gps } from '../support/location';
import { expectWithin, fixAt, line, START } from './fixes';
import { app, ATHLETE, phone } from './phone';

const at = second => START + second * 1000;

const runBetween = (from, to) =>
  phone.query(require('~/lib/recorder/recordedDistance').recordedDistanceM, {
    sport: 'run',
    from: at(from),
    to: at(to),
  });

const rowsLeft = () =>
  app().read(sql =>
    sql.getAllAsync(`SELECT 1 FROM recordings UNION ALL SELECT 1 FROM recording_fixes
      UNION ALL SELECT 1 FROM recording_legs UNION ALL SELECT 1 FROM recording_snapshots
      UNION ALL SELECT 1 FROM recording_log UNION ALL SELECT 1 FROM recording_outlines`),
  );

beforeEach(async () => {
  await phone.start();
  await phone.move(line({ seconds: 400 }), 50);
});

describe('the distance between two instants', () => {
  test('covers finished and open recordings, up to the newest fix', async () => {
    await phone.finish();
    phone.at(1000);
    await phone.start();
    await phone.move(line({ from: 1000, seconds: 200 }), 50);

    expectWithin(await runBetween(200, 1100), 750, 10);
    expectWithin(
      await runBetween(1000, 9000),
      phone.live().figures.distanceM,
      0.001,
    );
    expect(await runBetween(500, 900)).toBe(0);
  });

  test('splits a bridged leg by time', async () => {
    await phone.move(line({ from: 1600, fromM: 4000, seconds: 50 }), 50);
    expectWithin(await runBetween(700, 1000), 750, 10);
  });

  test('follows a change of sport', async () => {
    const { id } = await phone.finish();
    await phone.query(require('~/lib/data/activityWrites').changeActivity, id, {
      sport: 'ride',
    });
    expect(await runBetween(0, 400)).toBe(0);
  });
});

describe('silence before Finish', () => {
  test.each([
    [430, 0],
    [462, 62],
  ])('at second %i is %i s without GPS', async (second, noGpsSec) => {
    phone.at(second);
    expect(await phone.finish()).toMatchObject({
      endedAt: toInstant(at(400)),
      detail: { noGpsSec },
    });
  });

  test('leaves pauses out', async () => {
    phone.at(440);
    await app().pauseRecording();
    phone.at(600);
    await app().resumeRecording();
    phone.at(650);
    await app().pauseRecording();
    phone.at(900);
    expect((await phone.finish()).detail.noGpsSec).toBe(90);
  });
});

test('the points for export come by segment, without outliers, and only to their owner', async () => {
  const { recordedSegments } = require('~/lib/recorder/segments');
  await app().pauseRecording();
  phone.at(500);
  await app().resumeRecording();
  const long = line({ from: 500, fromM: 1000, seconds: 2500 });
  long[50] = fixAt(550, 0, { eastM: 50_000 });
  await phone.deliver(long);
  const { id } = await phone.finish();

  expect(
    (await recordedSegments(ATHLETE, id)).map(fixes => fixes.length),
  ).toEqual([401, 2500]);
  expect(await recordedSegments('someone else', id)).toEqual([]);
});

test('discarding leaves no points and no task', async () => {
  await app().discardRecording();
  expect(await rowsLeft()).toEqual([]);
  expect(gps.taskOptions()).toBeUndefined();
});

test("erasing an account's recordings ends the one that runs", async () => {
  await phone.query(require('~/lib/recorder/erase').eraseRecordings);
  await phone.deliver([fixAt(401, 1002)]);
  expect(await rowsLeft()).toEqual([]);
  expect(gps.taskOptions()).toBeUndefined();
});
