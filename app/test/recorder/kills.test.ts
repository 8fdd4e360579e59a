import { liveFigures, replayTrack } from '@eqt/core/track/track';
import fc from 'fast-check';
import { disk } from '../support/sqlite';
import { expectWithin, START, trailFix } from './fixes';
import { app, ATHLETE, phone } from './phone';

const step = fc.record({
  seconds: fc.integer({ min: 1, max: 400 }),
  /** Its first seconds arrive only with the next batch. */
  lateSeconds: fc.oneof(fc.constant(0), fc.nat(300)),
  repeated: fc.boolean(),
  /** The process dies after this many database calls of the delivery. */
  killAfter: fc.option(fc.nat(16), { freq: 2 }),
  restart: fc.constantFrom('task', 'app'),
  pause: fc.constantFrom(false, false, true),
});

const storedPauses = async () => {
  const row = await app().read(sql =>
    sql.getFirstAsync('SELECT pauses FROM recordings'),
  );
  return JSON.parse(row.pauses).map(({ from, to }) => [from, to]);
};

async function cleanReplay() {
  const fixes = (await phone.storedTimes()).map(t =>
    trailFix((t - START) / 1000),
  );
  return liveFigures(replayTrack('run', fixes, await storedPauses(), START));
}

/** Resolves to whether the task reported the delivery finished before the process died. */
async function deliverAndDie(batch, calls) {
  const finished = await Promise.race([
    disk.killAfter(calls).then(() => false),
    phone.deliver(batch).then(() => true),
  ]);
  phone.kill();
  return finished;
}

test('killed and reopened at random, the recorder loses no stored fix and agrees with one clean replay', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 4, maxLength: 10 }),
      async steps => {
        phone.install();
        await phone.start();
        const promised = new Set();
        let second = 0;
        let held = [];

        for (const {
          seconds,
          lateSeconds,
          repeated,
          killAfter,
          restart,
          pause,
        } of steps) {
          const fresh = Array.from({ length: seconds }, () =>
            trailFix(++second),
          );
          phone.at(second);
          const isLate = fix =>
            fix.t < fresh[0].t + Math.min(lateSeconds, seconds - 1) * 1000;
          const batch = [...held, ...fresh.filter(fix => !isLate(fix))];
          held = fresh.filter(isLate);
          if (repeated) batch.push(...[...batch].reverse());
          const pauses = await storedPauses();

          if (killAfter === null) {
            await phone.deliver(batch);
            expectWithin(
              phone.live().figures.distanceM,
              (await cleanReplay()).distanceM,
              0.001,
            );
          }
          if (killAfter === null || (await deliverAndDie(batch, killAfter)))
            for (const { t } of batch)
              if (!pauses.some(([from, to]) => from < t && t < to))
                promised.add(t);

          if (killAfter !== null && restart === 'app') {
            await phone.open();
            expect(phone.live().pausedAt).not.toBeNull();
            await app().resumeRecording();
          } else if (pause && killAfter === null) {
            await app().pauseRecording();
            phone.at((second += 20));
            await app().resumeRecording();
          }
        }

        phone.kill();
        await phone.open();
        const stored = await phone.storedTimes();
        expect(stored.filter(t => promised.has(t))).toHaveLength(promised.size);

        const clean = await cleanReplay();
        const {
          recordedDistanceM,
        } = require('~/lib/recorder/recordedDistance');
        const span = { sport: 'run', from: START, to: START + 1e9 };
        expectWithin(
          await app().read(sql => recordedDistanceM(sql, ATHLETE, span)),
          clean.distanceM,
          0.001,
        );
        const activity = await phone.finish();
        expectWithin(activity.distanceM, clean.distanceM, 0.001);
        expectWithin(activity.elevGainM, clean.elevGainM, 0.001);
        expectWithin(activity.movingSec, clean.movingSec, 0.5);
      },
    ),
    {
      seed: Number(process.env.SEED ?? 1),
      numRuns: Number(process.env.RUNS ?? 15),
    },
  );
}, 120_000);

test('killed at any call of Finish, there is either the recording or its activity, never both or neither', async () => {
  for (let calls = 0, finished = false; !finished; calls += 3) {
    phone.install();
    await phone.start();
    await phone.deliver(
      Array.from({ length: 60 }, (_, second) => trailFix(second)),
    );
    const { id } = phone.live();
    finished = await Promise.race([
      disk.killAfter(calls).then(() => false),
      app()
        .finishRecording()
        .then(() => true),
    ]);
    phone.kill();

    const recovered = await phone.open();
    const saved = (await phone.query(app().getActivity, id)) !== null;
    expect(saved).toBe(!recovered);
    if (finished) expect(saved).toBe(true);
  }
}, 120_000);
