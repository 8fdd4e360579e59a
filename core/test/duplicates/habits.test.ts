import { describe, expect, test } from 'vitest';
import { A, along, B, ROAD } from './routes';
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

const on = (way, from, to, rest = {}) => ({
  polyline: along(way, from, to),
  ...rest,
});

describe('a watch that was saved late', () => {
  const watch = imported(
    'watch',
    '07:00',
    '09:00',
    10,
    on(A, 0, 10, { moving: 45 }),
  );

  test('H1: counts over a phone that was started late', async () => {
    const phone = recorded('phone', '07:12', '07:48', 8, on(A, 2, 10));
    expect(await outcome(watch, phone)).toEqual({ km: 10 });
  });

  test('H1 with no route is a guess', async () => {
    const phone = recorded('phone', '07:12', '07:48', 8);
    expect(await outcome(watch, phone)).toEqual({ km: 10, phone: 'guess' });
  });

  test('H2: gives way to a phone that was started early', async () => {
    const phone = recorded('phone', '06:45', '07:45', 10.6, on(A, -0.6, 10));
    expect(await outcome(watch, phone)).toEqual({ km: 10.6 });
  });

  test('H3: counts over the same run in two parts', async () => {
    expect(
      await outcome(
        imported(
          'watch',
          '07:00',
          '12:00',
          20,
          on(ROAD, 0, 20, { moving: 100 }),
        ),
        recorded('first', '07:00', '07:50', 10, on(ROAD, 0, 10)),
        recorded('second', '08:05', '08:55', 10.1, on(ROAD, 10, 20)),
      ),
    ).toEqual({ km: 20 });
  });

  test('hides no run on another route, nor a second lap', async () => {
    const other = recorded('other', '07:55', '08:40', 10, on(B, 0, 10));
    expect(await outcome(watch, other)).toEqual({ km: 20 });
    expect(await outcome(watch, { ...other, ...on(A, 0, 10) })).toEqual({
      km: 20,
    });
  });

  test('hides no run off the bike', async () => {
    const ride = imported('ride', '07:00', '09:50', 60, {
      sport: 'ride',
      moving: 120,
    });
    expect(await outcome(ride, recorded('run', '09:05', '09:45', 8))).toEqual({
      km: 68,
    });
  });

  test('hides no run that follows the ride home', async () => {
    const ride = imported(
      'ride',
      '05:00',
      '22:00',
      60,
      on(A, 0, 60, { sport: 'ride', moving: 140 }),
    );
    const run = recorded('run', '07:25', '07:45', 4, on(A, 6, 10));
    expect(await outcome(ride, run)).toEqual({ km: 64 });
  });

  test('H8: hides no run on the same route the next morning', async () => {
    const saved = imported(
      'watch',
      '07:00',
      '37:00',
      10,
      on(A, 0, 10, { moving: 45 }),
    );
    const next = recorded('next', '31:00', '31:45', 10, on(A, 0, 10));
    expect(await outcome(saved, next)).toEqual({ km: 20 });
    expect(await outcome(saved, { ...next, polyline: null })).toEqual({
      km: 20,
      watch: 'close',
    });
    const lateStart = recorded('next', '31:10', '31:45', 8, on(A, 2, 10));
    expect(await outcome(saved, lateStart)).toEqual({ km: 18 });
  });

  test('H15: hides none of 48 days of runs on its route', async () => {
    const runaway = imported(
      'runaway',
      480,
      480 + 4_208_365 / 60,
      10,
      on(A, 0, 10, { moving: 50 }),
    );
    const runs = Array.from({ length: 20 }, (_, n) =>
      (n % 2 ? imported : recorded)(
        `run${n}`,
        1900 + n * 3400,
        1950 + n * 3400,
        10,
        on(A, 0, 10),
      ),
    );
    expect(await outcome(runaway, ...runs)).toEqual({ km: 210 });
  });

  test('is matched across the date line', async () => {
    const fiji = (from, to) => ({
      polyline: along(A, from, to, [-16.8, 179.99]),
    });
    expect(
      await outcome(
        { ...watch, ...fiji(0, 10) },
        recorded('phone', '07:12', '07:48', 8, fiji(2, 10)),
      ),
    ).toEqual({ km: 10 });
  });
});

describe('a hidden start', () => {
  const watch = hidden('watch', 10, on(A, 0, 10));
  const phone = (km, rest) => recorded('phone', '18:00', '19:00', km, rest);

  test('H4: matches the same ground that day, though measured differently', async () => {
    expect(await outcome(watch, phone(9.3, on(A, 0, 10)))).toEqual({ km: 9.3 });
  });

  test('matches when Strava leaves the ends off its route', async () => {
    const trimmed = { ...watch, ...on(A, 1, 9) };
    expect(await outcome(trimmed, phone(10, on(A, 0, 10)))).toEqual({ km: 10 });
  });

  test('H5: to work and home again are two', async () => {
    expect(await outcome(watch, hidden('home', 10, on(A, 10, 0)))).toEqual({
      km: 20,
    });
    expect(
      await outcome(
        hidden('there', 10, on(ROAD, 0, 10)),
        hidden('back', 10, on(ROAD, 10, 0)),
      ),
    ).toEqual({ km: 20 });
  });

  test('H6: another route is another run', async () => {
    expect(await outcome(watch, phone(10, on(B, 0, 10)))).toEqual({ km: 20 });
  });

  test('another day is another run', async () => {
    const next = recorded('next', '24:00', '25:00', 10, on(A, 0, 10));
    expect(await outcome(watch, next)).toEqual({ km: 20 });
  });

  test('stands for only one of two runs on a loop', async () => {
    const morning = imported('morning', '07:00', '08:00', 9.9, on(A, 0, 10));
    const evening = imported('evening', '18:00', '19:01', 9.8, on(A, 0, 10));
    expect((await outcome(watch, morning, evening)).km).toBe(19.7);
  });

  test('twice on one loop at different paces counts twice, and asks', async () => {
    const slower = hidden('slower', 9.9, on(A, 0, 10, { moving: 54 }));
    expect(await outcome(watch, slower)).toEqual({ km: 19.9, slower: 'close' });
  });

  test('twice on a loop that the phone saw once asks, and one tap settles it', async () => {
    const again = hidden('again', 10.1, on(A, 0, 10, { moving: 61 }));
    const seen = phone(10, on(A, 0, 10));
    expect(await outcome(watch, again, seen)).toEqual({
      km: 10,
      watch: 'guess',
      again: 'guess',
    });
    expect(await outcome(watch, { ...again, choice: 'both' }, seen)).toEqual({
      km: 20.1,
    });
    expect(await outcome(watch, { ...watch, id: 'resent' }, seen)).toEqual({
      km: 10,
    });
  });

  test('twice on a loop is the copy of each recording with its time', async () => {
    expect(
      await twinsOf(
        hidden('quick', 10.1, on(A, 0, 10, { moving: 57 })),
        hidden('slow', 10, on(A, 0, 10, { moving: 60 })),
        recorded('evening', '18:00', '19:00', 10.2, on(A, 0, 10)),
        recorded('morning', '07:00', '07:57', 10, on(A, 0, 10)),
      ),
    ).toEqual({ quick: 'morning', slow: 'evening' });
  });

  test('with no route asks if it may be a part of another', async () => {
    const part = hidden('part', 4, { moving: 24 });
    expect(await outcome(part, typed('entry', '18:00', '19:00', 10))).toEqual({
      km: 14,
      part: 'close',
    });
    expect(await outcome(part, hidden('rest', 10))).toEqual({ km: 14 });
  });

  test('with no route is matched by its figures, as a guess', async () => {
    expect(await outcome(hidden('watch', 10.4), phone(10))).toEqual({
      km: 10,
      watch: 'guess',
    });
    expect(await outcome(hidden('watch', 12), phone(10))).toEqual({ km: 22 });
    expect(
      await outcome(hidden('watch', 10, { sport: 'ride' }), phone(10)),
    ).toEqual({ km: 20 });
  });

  test('never matches by the time that it shows', async () => {
    expect(
      await outcome(
        hidden('watch', 10),
        recorded('night', '00:00', '01:00', 6),
      ),
    ).toEqual({ km: 16 });
  });
});

describe('long pauses', () => {
  const commute = imported(
    'commute',
    '08:00',
    '17:30',
    10,
    on(A, 0, 10, { moving: 60 }),
  );

  test('H7: a run at noon is no part of a commute', async () => {
    const noon = recorded('noon', '12:00', '13:00', 10, on(B, 0, 10));
    expect(await outcome(commute, noon)).toEqual({ km: 20 });
  });

  test('the way there and the way home are', async () => {
    expect(
      await outcome(
        commute,
        recorded('there', '08:00', '08:30', 5, on(A, 0, 5)),
        recorded('home', '17:00', '17:30', 5, on(A, 5, 10)),
      ),
    ).toEqual({ km: 10 });
  });

  const ride = (make, id, from, to, km, rest) =>
    make(id, from, to, km, { sport: 'ride', ...rest });
  const tour = [
    ride(
      imported,
      'whole',
      '08:00',
      '57:00',
      177,
      on(ROAD, 0, 177, { moving: 564 }),
    ),
    ride(imported, 'day1', '08:20', '11:20', 55, on(ROAD, 4, 59)),
    ride(imported, 'day2', '33:00', '36:00', 55, on(ROAD, 62, 117)),
    ride(imported, 'day3', '53:30', '56:30', 55, on(ROAD, 119, 174)),
  ];

  test('H11: a tour and its days count once', async () => {
    expect(await outcome(...tour)).toEqual({ km: 177 });
  });

  test('H11: with no routes they add up, which is a guess', async () => {
    const { km, day2 } = await outcome(
      ...tour.map(row => ({ ...row, polyline: null })),
    );
    expect([km, day2]).toEqual([177, 'guess']);
  });

  test('H11: so do they when the tour and one of its days were saved late', async () => {
    const [whole, day1, day2, day3] = tour;
    const savedAt = (row, time) => ({
      ...row,
      endedAt: imported('', time, time, 0).endedAt,
    });
    const { km } = await outcome(
      savedAt(whole, '72:00'),
      day1,
      savedAt(day2, '70:00'),
      day3,
    );
    expect(km).toBe(177);
  });

  test('one loop every four hours, kept as one activity, counts once', async () => {
    const whole = imported(
      'whole',
      0,
      20 * 60 + 50,
      60,
      on(A, 0, 60, { moving: 300 }),
    );
    const loops = [0, 4, 8, 12, 16, 20].map(hour =>
      recorded(`at${hour}`, hour * 60, hour * 60 + 50, 10, on(A, 0, 10)),
    );
    expect((await outcome(whole, ...loops)).km).toBe(60);
  });
});

describe('which copy counts', () => {
  test('H9: a phone left lying hides nothing', async () => {
    const watch = imported('watch', '07:00', '08:00', 12);
    for (const [from, moving] of [
      ['07:00', 0.5],
      ['07:00', 60],
      ['06:40', 1],
    ]) {
      const phone = recorded('phone', from, '08:00', 0.05, { moving });
      expect(await outcome(watch, phone)).toEqual({ km: 12 });
    }
  });

  test('H9: nor a warm-up that is as short as its drift', async () => {
    expect(
      await outcome(
        recorded('phone', '07:00', '07:40', 0.2, { moving: 5 }),
        imported('warmUp', '07:00', '07:08', 1.25),
        imported('main', '07:09', '07:40', 6),
      ),
    ).toEqual({ km: 7.25 });
  });

  test('H10: a measured copy, over a hand entry', async () => {
    const entry = typed('entry', '07:00', '08:00', 12);
    const watch = imported('watch', '07:00', '08:01', 12.05);
    expect(await outcome(entry, watch)).toEqual({ km: 12.05 });
    expect(await outcome({ ...entry, choice: 'both' }, watch)).toEqual({
      km: 24.05,
    });
    expect(await outcome(entry, { ...watch, sport: 'ride' })).toEqual({
      km: 12.05,
      entry: 'guess',
    });
  });

  test('a hand entry, over what a phone saw of it before it died', async () => {
    expect(
      await outcome(
        typed('entry', '07:00', '08:00', 12),
        recorded('phone', '07:02', '07:17', 3),
      ),
    ).toEqual({ km: 12, phone: 'guess' });
  });

  test('a hand entry at another hour counts, and asks if it looks the same', async () => {
    const watch = imported('watch', '07:00', '08:00', 12.05);
    expect(await outcome(watch, typed('entry', '12:00', '13:00', 12))).toEqual({
      km: 24.05,
      entry: 'close',
    });
    expect(await outcome(watch, typed('entry', '12:00', '13:00', 8))).toEqual({
      km: 20.05,
    });
  });

  test('a hand entry at noon asks about a recording at its pace that stopped early', async () => {
    const entry = typed('entry', '12:00', '13:00', 12);
    expect(
      await outcome(entry, recorded('phone', '07:00', '07:30', 6)),
    ).toEqual({ km: 18, entry: 'close' });
    expect(
      await outcome(entry, recorded('phone', '07:00', '07:40', 6)),
    ).toEqual({ km: 18 });
  });

  test('a short outing asks about a tenth of itself', async () => {
    expect(
      await outcome(
        typed('entry', '07:00', '07:30', 6),
        imported('watch', '07:04', '07:30', 5.1),
      ),
    ).toEqual({ km: 5.1, entry: 'longer' });
  });

  test('a ride before it hides no question about a run', async () => {
    expect(
      await outcome(
        imported('ride', '07:00', '09:20', 60, { sport: 'ride' }),
        recorded('phone', '09:25', '09:55', 5),
        imported('watch', '09:15', '10:10', 8),
      ),
    ).toEqual({ km: 65, watch: 'longer' });
  });

  test('a pause that only the phone shows raises no question', async () => {
    expect(
      await outcome(
        recorded('phone', '07:00', '09:40', 23.5, {
          moving: 140,
          pauses: [['08:00', '08:15:40']],
        }),
        imported('watch', '07:00', '09:40', 24.4, { moving: 140 }),
      ),
    ).toEqual({ km: 23.5 });
  });

  test("H12: Strava's cropped row, over its raw file", async () => {
    const row = imported('row', '07:00', '07:30', 10.8, { sport: 'ride' });
    const file = filed('file', '07:00', '08:20', 31);
    expect(await outcome(row, file)).toEqual({ km: 10.8 });
    expect(
      await outcome(row, file, recorded('phone', '07:00', '07:30', 10.7)),
    ).toEqual({ km: 10.7 });
  });

  test('a much longer file from another device asks', async () => {
    expect(
      await outcome(
        imported('row', '07:01', '09:00', 20),
        filed('file', '07:00', '17:00', 90),
      ),
    ).toEqual({ km: 20, file: 'longer' });
  });

  test('H14: a recording, over an import that it covers, with a question', async () => {
    expect(
      await outcome(
        recorded('phone', '08:00', '10:01', 21),
        imported('watch', '08:00', '12:00', 40),
      ),
    ).toEqual({ km: 21, watch: 'longer' });
  });

  test('two copies that each saw a different part ask', async () => {
    expect(
      await outcome(
        imported('early', '08:00', '09:00', 10),
        imported('late', '08:20', '09:30', 12),
      ),
    ).toEqual({ km: 12, early: 'close' });
    expect(
      await outcome(
        imported('early', '08:00', '09:00', 10),
        imported('late', '08:40', '09:50', 12),
      ),
    ).toEqual({ km: 22, early: 'close' });
  });
});

test.each([
  ['Morning run', 'Club hills with Sam', 'Club hills with Sam'],
  ['Evening ride', 'Rundfahrt am See', 'Rundfahrt am See'],
  ['Tempo', 'Club hills with Sam', null],
  ['Morning run', 'Lunch Trail Run', null],
  ['Morning run', 'Lauf am Morgen', null],
  ['Morning run', 'Chamonix Running', null],
])('"%s" beside "%s" borrows the title %s', async (own, other, title) => {
  const { phone } = await settled(
    recorded('phone', '07:00', '08:00', 10, { title: own }),
    imported('watch', '07:00', '08:00', 10, { title: other }),
  );
  expect(phone.twins).toMatchObject({ copies: 1, title });
});

test('routes are read only where the times leave doubt', async () => {
  const table = history([
    recorded('phone', '07:00', '08:00', 10),
    imported('watch', '07:01', '08:01', 10),
    imported('late', '31:00', '34:00', 10, { moving: 50 }),
    recorded('doubt', '31:15', '31:50', 7),
  ]);
  await table.settleAll();
  expect(table.routesRead.sort()).toEqual(['doubt', 'late']);
});

test('a day with a crowd of activities is settled without its routes', async () => {
  const table = history(
    Array.from({ length: 60 }, (_, n) =>
      hidden(`id${n}`, 10 + n, on(A, 0, 10)),
    ),
  );
  await table.settleAll();
  expect(table.routesRead).toEqual([]);
});
