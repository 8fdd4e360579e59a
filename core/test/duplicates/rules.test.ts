import { describe, expect, test } from 'vitest';
import { applyChoice } from '../../src/duplicates/choice';
import { duplicateReason } from '../../src/duplicates/reason';
import { hidden, history, imported, recorded, twinsOf } from './support';

describe('overlap', () => {
  test('S1: an import of a recorded run is its duplicate', () => {
    const phone = recorded('phone', '06:00', '07:00', 10);
    const watch = imported('watch', '06:00:20', '07:00:20', 10.2);
    expect(twinsOf(phone, watch)).toEqual({ watch: 'phone' });
  });

  test('S2: a short recording gives way to the long import around it', () => {
    const watch = imported('watch', '08:00', '12:00', 40);
    expect(twinsOf(watch, recorded('phone', '09:00', '09:20', 3))).toEqual({
      phone: 'watch',
    });
    expect(twinsOf(watch, recorded('phone', '08:00', '10:01', 20))).toEqual({
      watch: 'phone',
    });
  });

  test('exactly half is not covered', () => {
    expect(
      twinsOf(
        recorded('a', '08:00', '10:00', 20),
        imported('b', '09:00', '11:00', 20),
      ),
    ).toEqual({});
  });

  test('S3: of two imports the longer counts, then the lower id', () => {
    const watch = imported('a', '08:00:00', '09:00:00', 30);
    const computer = imported('b', '08:00:04', '09:00:04', 30.1);
    expect(twinsOf(watch, computer)).toEqual({ a: 'b' });
    expect(twinsOf(computer, watch)).toEqual({ a: 'b' });
    expect(twinsOf({ ...computer, distanceM: 30_000 }, watch)).toEqual({
      b: 'a',
    });
  });

  test('two phones count once, whatever the sport of each', () => {
    const ride = recorded('b', '08:01', '09:00', 9, { sport: 'ride' });
    expect(twinsOf(recorded('a', '08:00', '09:00', 10), ride)).toEqual({
      b: 'a',
    });
  });

  test('recordings cover an import together, and the larger is its twin', () => {
    expect(
      twinsOf(
        recorded('first', '08:00', '09:00', 10),
        recorded('second', '09:30', '11:00', 9),
        imported('watch', '08:00', '12:00', 30),
      ),
    ).toEqual({ watch: 'second' });
  });

  test('D1: imports come back when the recording that covered them is set aside', () => {
    expect(
      twinsOf(
        recorded('phone', '08:00', '10:00', 20),
        imported('warmUp', '08:00', '08:45', 7),
        imported('race', '08:50', '14:00', 50),
      ),
    ).toEqual({ phone: 'race' });
  });

  test('a second phone counts again when nothing that counts overlaps it', () => {
    expect(
      twinsOf(
        recorded('phone', '08:00', '10:00', 20),
        recorded('spare', '08:00', '08:45', 7),
        imported('race', '08:50', '14:00', 50),
      ),
    ).toEqual({ phone: 'race' });
  });

  test('D2: a run during a paused commute counts, whichever is the import', () => {
    const commute = ['commute', '08:00', '17:30', 24] as const;
    const run = ['run', '12:00', '13:00', 10] as const;
    const pauses = [['08:30', '17:00']];
    expect(twinsOf(recorded(...commute, { pauses }), imported(...run))).toEqual(
      {},
    );
    expect(
      twinsOf(imported(...commute, { movingSec: 3600 }), recorded(...run)),
    ).toEqual({});
  });

  test.each([
    ['manual entry', { source: 'manual' }],
    ['strength session', { sport: 'strength' }],
    ['deleted recording', { deletedAt: '2026-05-05T00:00:00.000Z' }],
    ['recording with no distance', { distanceM: 0 }],
    ['recording with no length', { endedAt: '2026-05-04T08:00:00.000Z' }],
  ])('a %s matches nothing', (_name, fields) => {
    expect(
      twinsOf(
        recorded('a', '08:00', '09:00', 10, fields),
        imported('b', '08:00', '09:00', 10),
      ),
    ).toEqual({});
  });
});

describe('an import with no distance', () => {
  const empty = imported('empty', '08:00', '09:30', 0);

  test('covers nothing, alone or with others', () => {
    expect(twinsOf(empty, recorded('run', '08:00', '08:40', 10))).toEqual({});
    expect(
      twinsOf(
        { ...empty, endedAt: '2026-05-04T08:30:00.000Z' },
        imported('ride', '08:45', '11:00', 40),
        recorded('run', '08:10', '09:00', 10),
      ),
    ).toEqual({ empty: 'run' });
  });

  test('can be a duplicate', () => {
    expect(twinsOf(empty, recorded('run', '08:00', '09:00', 10))).toEqual({
      empty: 'run',
    });
  });
});

describe('an import with long pauses', () => {
  const runaway = imported('runaway', 480, 480 + 4_208_365 / 60, 9, {
    movingSec: 3000,
  });

  test('S16: covers none of the runs of the next 48 days', () => {
    const runs = Array.from({ length: 20 }, (_, n) =>
      (n % 2 ? imported : recorded)(
        `run${n}`,
        2000 + n * 3000,
        2060 + n * 3000,
        8,
      ),
    );
    expect(twinsOf(runaway, ...runs)).toEqual({});
  });

  test('covers what starts or ends with it', () => {
    const commute = imported('commute', '08:00', '17:30', 24, {
      movingSec: 3600,
    });
    expect(
      twinsOf(
        commute,
        recorded('there', '08:10', '08:40', 12),
        recorded('lunch', '08:41', '09:00', 3),
        recorded('back', '16:50', '17:20', 12),
      ),
    ).toEqual({ there: 'commute', back: 'commute' });
  });

  test('counts once beside a second device that measured a little further', () => {
    expect(twinsOf(runaway, imported('tidy', 481, 531, 9.1))).toEqual({
      runaway: 'tidy',
    });
  });
});

describe('a hidden start time', () => {
  const evening = recorded('evening', '19:00', '20:00', 10);

  test('matches by day, sport and distance within 5%', () => {
    expect(twinsOf(evening, hidden('hidden', 10.4))).toEqual({
      hidden: 'evening',
    });
    expect(twinsOf(evening, hidden('further', 10.6))).toEqual({});
    expect(twinsOf(evening, hidden('ride', 10, { sport: 'ride' }))).toEqual({});
    expect(
      twinsOf(recorded('nextDay', '24:00', '25:00', 10), hidden('hidden', 10)),
    ).toEqual({});
  });

  test('never matches by overlap', () => {
    expect(
      twinsOf(recorded('midnight', '00:00', '01:00', 6), hidden('hidden', 10)),
    ).toEqual({});
  });

  test('names the activity that counts, when its match is a duplicate too', () => {
    const watch = imported('watch', '19:00', '20:00', 11);
    expect(twinsOf(evening, watch, hidden('hidden', 11))).toEqual({
      watch: 'evening',
      hidden: 'evening',
    });
  });

  test('can be chosen instead', () => {
    expect(
      twinsOf(evening, hidden('hidden', 10, { choice: 'instead' })),
    ).toEqual({ evening: 'hidden' });
  });
});

describe("the athlete's choice", () => {
  const phone = recorded('phone', '09:00', '09:20', 3);
  const watch = imported('watch', '08:00', '12:00', 40);

  test('"instead" sets aside a twin that it does not cover, and later copies of that twin', () => {
    const copy = imported('copy', '08:00', '12:00', 41);
    expect(twinsOf({ ...phone, choice: 'instead' }, watch, copy)).toEqual({
      watch: 'phone',
      copy: 'phone',
    });
  });

  test('"both" lets the two count', () => {
    expect(twinsOf({ ...phone, choice: 'both' }, watch)).toEqual({});
  });

  test('a new "instead" withdraws the one before, and no other', async () => {
    const { load } = history([
      { ...watch, choice: 'instead' },
      imported('evening', '18:00', '19:00', 5, { choice: 'instead' }),
    ]);
    const writes = await applyChoice(
      { ...phone, duplicateOf: 'watch' },
      'instead',
      load,
    );
    expect(writes.map(row => [row.id, row.choice])).toEqual([
      ['phone', 'instead'],
      ['watch', null],
    ]);
  });
});

test('each kind of pair has its reason', () => {
  const [phone, watch] = [recorded('a', 0, 60, 10), imported('b', 0, 60, 10)];
  expect([
    duplicateReason(phone, phone),
    duplicateReason(watch, phone),
    duplicateReason(watch, watch),
    duplicateReason(phone, watch),
    duplicateReason(hidden('c', 10), phone),
    duplicateReason(phone, { ...watch, choice: 'instead' }),
  ]).toEqual([
    'twoRecordings',
    'coveredByRecording',
    'twoImports',
    'coveredByImport',
    'sameDay',
    'chosen',
  ]);
});
