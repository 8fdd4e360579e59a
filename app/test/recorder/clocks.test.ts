import { HOUR_MS, MINUTE_MS } from '@eqt/core/time';
import { Platform } from 'react-native';
import { clock } from '../support/clock';
import { expectWithin, fixAt, line, START } from './fixes';
import { app, phone } from './phone';

const first = line({ seconds: 200 });
const second = line({ from: 201, fromM: 502.5, seconds: 199 });

async function expectKilometre() {
  phone.unlock();
  const { distanceM, movingSec, detail, startedAt, endedAt } =
    await phone.finish();
  expectWithin(distanceM, 1000, 1);
  expectWithin(movingSec, 400, 1);
  expect(detail.noGpsSec).toBe(0);
  expectWithin(Date.parse(endedAt) - Date.parse(startedAt), 400_000, 1000);
}

describe.each([HOUR_MS, -HOUR_MS, 40_000, -40_000, -400 * 24 * HOUR_MS])(
  'a clock that is %i ms ahead of the satellites',
  errorMs => {
    beforeEach(async () => {
      clock.errorMs = errorMs;
      await phone.start();
    });

    test('costs nothing with the phone locked', async () => {
      phone.lock();
      await phone.carry([...first, ...second]);
      await expectKilometre();
    });

    test('pauses and resumes where the athlete did', async () => {
      await phone.carry(first);
      await app().pauseRecording();
      await phone.carry(line({ from: 201, fromM: 505, seconds: 98, speed: 5 }));
      phone.at(300);
      await app().resumeRecording();
      await phone.carry(line({ from: 300, fromM: 1000, seconds: 200 }));
      expectWithin((await phone.finish()).distanceM, 1000, 1);
    });
  },
);

test.each([HOUR_MS, -HOUR_MS])(
  'the first batch alone shows a clock that is %i ms ahead',
  async errorMs => {
    clock.errorMs = errorMs;
    await phone.start();
    await phone.deliver([...first, ...second]);
    await expectKilometre();
  },
);

test('a wrong clock is remembered across a kill', async () => {
  clock.errorMs = HOUR_MS;
  await phone.start();
  await phone.carry(first);
  phone.kill();
  await phone.open();
  await app().resumeRecording({ keptMoving: true });
  await phone.carry(second);
  await expectKilometre();
});

test.each([-HOUR_MS, -MINUTE_MS, -3000, HOUR_MS])(
  'a clock that steps by %i ms beside true fixes costs nothing',
  async stepMs => {
    await phone.start();
    phone.lock();
    await phone.carry(first);
    clock.errorMs = stepMs;
    await phone.carry(second);
    await expectKilometre();
  },
);

test.each([-HOUR_MS, -MINUTE_MS, -3000])(
  'fixes that step by %i ms with the clock cost nothing',
  async stepMs => {
    await phone.start();
    await phone.move(first);
    clock.errorMs = stepMs;
    const { gps } = require('../support/location');
    for (const fix of second) {
      phone.at((fix.t - START) / 1000);
      await gps.deliver([{ ...fix, t: fix.t + stepMs }]);
    }
    await expectKilometre();
  },
);

test('after a step back in the pocket, iOS holds the fixes and Android drops them, and the distance stands', async () => {
  await phone.start();
  phone.lock();
  await phone.carry([...first, ...second.slice(0, 2)]);
  clock.errorMs = -2 * MINUTE_MS;
  await phone.carry(second.slice(2), { datedByPhone: true });
  phone.unlock();
  const { distanceM, detail } = await phone.finish();

  expectWithin(distanceM, 1000, 1);
  expectWithin(detail.bridgedM, Platform.OS === 'android' ? 305 : 0, 10);
});

test('a clock that is put forward during a long pause costs nothing after Resume', async () => {
  await phone.start();
  await phone.carry(first);
  await app().pauseRecording();
  clock.errorMs = HOUR_MS;
  phone.at(2000);
  await app().resumeRecording();
  await phone.carry(line({ from: 2000, fromM: 900, seconds: 200 }));
  expectWithin((await phone.finish()).distanceM, 1000, 1);
});

test('stale fixes at Start, and one from next week, are not taken for a wrong clock', async () => {
  await phone.start();
  const { gps } = require('../support/location');
  await gps.deliver([fixAt(-3600, -80), fixAt(-3599, -78)]);
  await gps.deliver([fixAt(-3598, -76)]);
  await phone.carry(first);
  await gps.deliver([fixAt(7 * 86_400, 9000)]);
  await phone.carry(second);
  await expectKilometre();
});

test('a backlog that arrives in a burst keeps its own times', async () => {
  await phone.start();
  await phone.move(first);
  phone.at(400);
  await phone.move(second);
  await expectKilometre();
});

test("a challenge window is measured by the phone's clock as it is now set", async () => {
  clock.errorMs = HOUR_MS;
  await phone.start();
  await phone.carry(first);
  clock.errorMs = 0;
  await phone.carry(second);
  const metres = await phone.query(
    require('~/lib/recorder/recordedDistance').recordedDistanceM,
    { sport: 'run', from: START + 100_000, to: START + 300_000 },
  );
  expectWithin(metres, 500, 2);
});
