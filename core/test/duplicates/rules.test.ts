import { describe, expect, test } from 'vitest';
import { answersFor } from '../../src/duplicates/answers';
import { overruledBy } from '../../src/duplicates/choice';
import {
  filed,
  hidden,
  history,
  imported,
  outcome,
  recorded,
  settled,
  twinsOf,
  typed,
} from './support';

describe('overlap', () => {
  test('S1: an import of a recorded run is its duplicate', async () => {
    const phone = recorded('phone', '06:00', '07:00', 10);
    const watch = imported('watch', '06:00:20', '07:00:20', 10.2);
    expect(await twinsOf(phone, watch)).toEqual({ watch: 'phone' });
  });

  test('S2: a short recording gives way to the long import around it', async () => {
    const watch = imported('watch', '08:00', '12:00', 40);
    expect(
      await twinsOf(watch, recorded('phone', '09:00', '09:20', 3)),
    ).toEqual({
      phone: 'watch',
    });
    expect(
      await twinsOf(watch, recorded('phone', '08:00', '10:01', 20)),
    ).toEqual({
      watch: 'phone',
    });
  });

  test('a fragment gives way, even if it claims as much distance', async () => {
    expect(
      await twinsOf(
        imported('watch', '08:00', '09:00', 10),
        recorded('phone', '08:00', '08:20', 10),
      ),
    ).toEqual({ phone: 'watch' });
  });

  test('exactly half is not covered', async () => {
    expect(
      await twinsOf(
        recorded('a', '08:00', '10:00', 20),
        imported('b', '09:00', '11:00', 20),
      ),
    ).toEqual({});
  });

  test('S3: of two imports the longer counts, then the lower id', async () => {
    const watch = imported('a', '08:00:00', '09:00:00', 30);
    const computer = imported('b', '08:00:04', '09:00:04', 30.1);
    expect(await twinsOf(watch, computer)).toEqual({ a: 'b' });
    expect(await twinsOf(computer, watch)).toEqual({ a: 'b' });
    expect(await twinsOf({ ...computer, distanceM: 30_000 }, watch)).toEqual({
      b: 'a',
    });
  });

  test('two phones count once, whatever the sport of each', async () => {
    const ride = recorded('b', '08:01', '09:00', 9, { sport: 'ride' });
    expect(await twinsOf(recorded('a', '08:00', '09:00', 10), ride)).toEqual({
      b: 'a',
    });
  });

  test('recordings cover an import together, and the larger is its twin', async () => {
    expect(
      await twinsOf(
        recorded('first', '08:00', '09:00', 10),
        recorded('second', '09:30', '11:00', 9),
        imported('watch', '08:00', '12:00', 30),
      ),
    ).toEqual({ watch: 'second' });
  });

  test('D1: imports come back when the recording that covered them is set aside', async () => {
    expect(
      await twinsOf(
        recorded('phone', '08:00', '10:00', 20),
        imported('warmUp', '08:00', '08:45', 7),
        imported('race', '08:50', '14:00', 50),
      ),
    ).toEqual({ phone: 'race' });
  });

  test('a second phone counts again when nothing that counts overlaps it', async () => {
    expect(
      await twinsOf(
        recorded('phone', '08:00', '10:00', 20),
        recorded('spare', '08:00', '08:45', 7),
        imported('race', '08:50', '14:00', 50),
      ),
    ).toEqual({ phone: 'race' });
  });

  test('D2: a run during a paused commute counts, whichever is the import', async () => {
    const commute = ['commute', '08:00', '17:30', 24] as const;
    const run = ['run', '12:00', '13:00', 10] as const;
    const pauses = [['08:30', '17:00']];
    expect(
      await twinsOf(recorded(...commute, { pauses }), imported(...run)),
    ).toEqual({});
    expect(
      await twinsOf(
        imported(...commute, { movingSec: 3600 }),
        recorded(...run),
      ),
    ).toEqual({});
  });

  test.each([
    ['strength session', { sport: 'strength' }],
    ['deleted recording', { deletedAt: '2026-05-05T00:00:00.000Z' }],
    ['recording with no length', { endedAt: '2026-05-04T08:00:00.000Z' }],
  ])('a %s matches nothing', async (_name, fields) => {
    expect(
      await twinsOf(
        recorded('a', '08:00', '09:00', 10, fields),
        imported('b', '08:00', '09:00', 10),
      ),
    ).toEqual({});
  });
});

describe('an import with no distance', () => {
  const empty = imported('empty', '08:00', '09:30', 0);

  test('covers nothing, alone or with others', async () => {
    expect(await twinsOf(empty, recorded('run', '08:10', '08:40', 10))).toEqual(
      {},
    );
    expect(
      await twinsOf(
        { ...empty, endedAt: '2026-05-04T08:30:00.000Z' },
        imported('ride', '08:45', '11:00', 40),
        recorded('run', '08:10', '09:00', 10),
      ),
    ).toEqual({ empty: 'run' });
  });

  test('can be a duplicate', async () => {
    expect(await twinsOf(empty, recorded('run', '08:00', '09:00', 10))).toEqual(
      {
        empty: 'run',
      },
    );
  });
});

describe("the athlete's choice", () => {
  const phone = recorded('phone', '09:00', '09:20', 3);
  const watch = imported('watch', '08:00', '12:00', 40);

  test('"instead" sets aside a twin that it does not cover, and later copies of that twin', async () => {
    const copy = imported('copy', '08:00', '12:00', 41);
    expect(await twinsOf({ ...phone, choice: 'instead' }, watch, copy)).toEqual(
      {
        watch: 'phone',
        copy: 'phone',
      },
    );
  });

  test('"both" lets the two count', async () => {
    expect(await twinsOf({ ...phone, choice: 'both' }, watch)).toEqual({});
  });

  test('a hidden start can be chosen', async () => {
    const chosen = hidden('hidden', 10, { choice: 'instead' });
    expect(
      await twinsOf(recorded('evening', '19:00', '20:00', 10), chosen),
    ).toEqual({ evening: 'hidden' });
  });

  test('a new "instead" withdraws the one before, and no other', async () => {
    const table = history([
      { ...watch, choice: 'instead' },
      imported('evening', '18:00', '19:00', 5, { choice: 'instead' }),
    ]);
    expect(await overruledBy({ ...phone, choice: 'instead' }, table)).toEqual([
      'watch',
    ]);
  });

  test('"same outing as" joins two that no rule would, through their other copies', async () => {
    const wrongClock = imported('wrongClock', '32:00', '36:00', 39, {
      sameAs: 'phone',
    });
    expect(await twinsOf(phone, watch, wrongClock)).toEqual({
      phone: 'watch',
      wrongClock: 'watch',
    });
    expect(
      await twinsOf(phone, watch, { ...wrongClock, choice: 'instead' }),
    ).toEqual({
      phone: 'wrongClock',
      watch: 'wrongClock',
    });
  });

  test('two that name each other count once', async () => {
    expect(
      await outcome(
        { ...watch, sameAs: 'entry' },
        typed('entry', '14:00', '18:00', 40, { sameAs: 'watch' }),
      ),
    ).toEqual({ km: 40 });
  });

  test('"checked" closes a question, and a later copy is still found', async () => {
    const entry = typed('entry', '14:00', '18:00', 40, { choice: 'checked' });
    expect(await outcome(watch, entry)).toEqual({ km: 80 });
    expect(
      await outcome(watch, entry, imported('later', '14:00', '18:00', 41)),
    ).toEqual({ km: 81 });
  });
});

test('each duplicate has its reason', async () => {
  const phone = recorded('phone', '08:00', '09:00', 10);
  const watch = imported('other', '08:00', '09:00', 10);
  const reasonOf = async (...rows) =>
    (await settled(...rows)).other.twins.reason;
  expect([
    await reasonOf(phone, watch),
    await reasonOf(phone, hidden('other', 10.3)),
    await reasonOf(
      { ...watch, id: 'row' },
      filed('other', '08:00', '09:00', 10),
    ),
    await reasonOf(
      { ...phone, sameAs: 'other' },
      imported('other', '12:00', '13:00', 10),
    ),
    await reasonOf({ ...phone, choice: 'instead' }, watch),
  ]).toEqual(['time', 'guess', 'rawFile', 'named', 'chosen']);
});

test.each([60, 500_000])(
  'an entry that spans ten years, moving for %d minutes, reads only its first months',
  async moving => {
    const DAY = 1440;
    const table = history(
      Array.from({ length: 3650 }, (_, day) =>
        imported(`day ${day}`, day * DAY + 360, day * DAY + 420, 10),
      ),
    );
    await table.write(typed('years', 0, 3650 * DAY, 10, { moving }));
    expect(Math.max(...table.loads)).toBeLessThan(150);
    expect([...table.rows.values()]).toEqual(await table.settleAll());
  },
);

test.each([null, 'instead'])(
  'choosing a copy whose choice is %s withdraws all that would hide it',
  async choice => {
    const table = history();
    await table.write(imported('longest', '09:00', '20:00', 90));
    await table.write(
      imported('first', '07:00', '08:30', 70, { choice: 'instead' }),
    );
    await table.write(
      imported('second', '07:00', '20:00', 60, { choice: 'instead' }),
    );
    await table.write(imported('own', '07:00', '08:00', 10, { choice }));
    const pair = ['own', 'first'].map(id => table.rows.get(id));
    await table.rule((await answersFor(pair, table)).only[0]);
    expect(table.rows.get('own').duplicateOf).toBeNull();
  },
);

/** Answers that of 'own' and 'other' only the first counts, which must come about. */
async function afterChoosingOwn(...rows) {
  const table = history();
  for (const row of rows) await table.write(row);
  const pair = () => ['own', 'other'].map(id => table.rows.get(id));
  await table.rule((await answersFor(pair(), table)).only[0]);
  expect(pair().map(row => row.duplicateOf)).toEqual([null, 'own']);
  return Object.fromEntries(table.rows);
}

test('choosing a copy sets the other aside, though it also withdraws a third one’s choice', async () => {
  await afterChoosingOwn(
    typed('weeks', '00:00', '1153:00', 10, { choice: 'instead' }),
    typed('own', '216:00', '217:00', 6),
    imported('other', '216:00:01', '266:00:01', 6, {
      moving: 60,
      hiddenStart: true,
    }),
    imported('days', '216:00', '266:00', 10.2),
  );
});

test('a chosen copy counts, though the other lies within an earlier choice, and no other choice is withdrawn', async () => {
  const { watch } = await afterChoosingOwn(
    imported('other', '24:00', '26:00', 10.2, { moving: 10, choice: 'both' }),
    imported('days', '24:00', '74:00', 30, { moving: 60, choice: 'instead' }),
    typed('own', '25:30', '1178:30', 10.2, { moving: 10 }),
    recorded('phone', '08:00', '10:01', 21),
    imported('watch', '08:00', '12:00', 40, {
      choice: 'instead',
      sameAs: 'phone',
    }),
  );
  expect(watch).toMatchObject({ choice: 'instead', duplicateOf: null });
});
