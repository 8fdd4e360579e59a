import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SAME_AS_REACH_MS } from '../../src/duplicates/copy';
import { answersFor, partnersOf } from '../../src/duplicates/answers';
import { A, along, B } from './routes';
import { filed, hidden, history, imported, recorded, typed } from './support';

const MAKERS = {
  phone: recorded,
  paused: recorded,
  watch: imported,
  hidden: imported,
  file: filed,
  typed,
};
const ROUTES = [
  null,
  along(A, 0, 10),
  along(A, 4, 10),
  along(A, 0, 30),
  along(B, 0, 10),
];

// Few distinct values, so that rows overlap, touch and tie far more often than in life.
const anyRow = fc
  .record({
    id: fc.nat(13),
    day: fc.constantFrom(0, 0, 0, 1, 2, 3, 5, 9, 48),
    minute: fc.constantFrom(0, 5, 10, 30, 60, 90, 700, 1400, 1435),
    length: fc.constantFrom(
      0,
      5,
      30,
      60,
      120,
      600,
      3000,
      9 * 1440 + 30,
      48 * 1440 + 60,
    ),
    moving: fc.constantFrom(undefined, undefined, 10, 60),
    km: fc.constantFrom(0, 6, 10, 10.2, 30),
    kind: fc.constantFrom('watch', ...Object.keys(MAKERS)),
    polyline: fc.constantFrom(...ROUTES),
    title: fc.constantFrom('Morning Run', 'Hills', 'Club night'),
    choice: fc.constantFrom(
      null,
      null,
      null,
      null,
      null,
      'instead',
      'both',
      'checked',
    ),
    sameAs: fc.constantFrom(...Array(12).fill(null), 'id1', 'id2'),
    deletedAt: fc.constantFrom(
      null,
      null,
      null,
      null,
      '2026-09-01T00:00:00.000Z',
    ),
  })
  .map(({ id, day, minute, length, km, kind, ...rest }) => {
    const from = day * 1440 + (kind === 'hidden' ? 1 / 60 : minute);
    return MAKERS[kind](`id${id}`, from, from + length, km, {
      ...rest,
      hiddenStart: kind === 'hidden',
      pauses:
        kind === 'paused' ? [[from + length / 4, from + length * 0.9]] : [],
    });
  });

const anyRows = fc.array(anyRow, { maxLength: 24, size: 'max' });

const RUNS = Number(process.env.RUNS ?? 100);

const holdsForAnyRows = check =>
  fc.assert(fc.asyncProperty(anyRows, check), {
    numRuns: RUNS,
  });

test('resettling after each write gives what settling the whole history gives', () =>
  holdsForAnyRows(async writes => {
    const table = history();
    for (const row of writes) {
      await table.write(row);
      expect([...table.rows.values()]).toEqual(await table.settleAll());
    }
  }));

test('in any order, every duplicate names the same twin, and that twin counts', () =>
  holdsForAnyRows(async writes => {
    const rows = await history(writes).settleAll();
    expect((await history(rows.toReversed()).settleAll()).reverse()).toEqual(
      rows,
    );
    for (const { duplicateOf } of rows.filter(row => row.duplicateOf)) {
      expect(rows.find(({ id }) => id === duplicateOf)).toMatchObject({
        duplicateOf: null,
        deletedAt: null,
      });
    }
  }));

test('copies with no distance change no total, unless the athlete says so', () =>
  holdsForAnyRows(async writes => {
    const rows = [...history(writes).rows.values()]
      .filter(row => row.distanceM > 0 || row.choice !== 'instead')
      .map(row => ({ ...row, sameAs: null }));
    const counting = async some =>
      (await history(some).settleAll())
        .filter(row => row.distanceM > 0 && !row.duplicateOf)
        .map(row => row.id);
    expect(await counting(rows)).toEqual(
      await counting(rows.filter(row => row.distanceM > 0)),
    );
  }));

test('each answer about a pair brings about what it names, whatever was answered before', () =>
  fc.assert(
    fc.asyncProperty(
      anyRows,
      fc.array(fc.nat(2), { minLength: 1, maxLength: 3 }),
      async (writes, picks) => {
        const table = history(await history(writes).settleAll());
        const own = [...table.rows.values()].find(
          row => row.duplicateOf ?? row.twins?.question,
        );
        fc.pre(Boolean(own));
        const ids = [own.id, (await partnersOf(own, table))[0]];
        const pair = () => ids.map(id => table.rows.get(id));
        const [start, otherStart] = pair().map(row =>
          Date.parse(row.startedAt),
        );
        fc.pre(Math.abs(start - otherStart) < SAME_AS_REACH_MS);
        for (const pick of picks) {
          const { only, both } = await answersFor(pair(), table);
          await table.rule([...only, both][pick]);
          expect(pair().map(row => !row.duplicateOf)).toEqual([
            pick !== 1,
            pick !== 0,
          ]);
        }
      },
    ),
    { numRuns: RUNS },
  ));

test.each([
  [
    'imports',
    day => imported(`day${day}`, day * 1440 + 420, day * 1440 + 480, 10),
  ],
  [
    'hand entries',
    day => typed(`day${day}`, day * 1440 + 420, day * 1440 + 480, 10),
  ],
  [
    'hidden starts',
    day =>
      imported(`day${day}`, day * 1440 + 1 / 60, day * 1440 + 60, 10, {
        hiddenStart: true,
      }),
  ],
])(
  'a write reads two weeks of %s once, even within a 48-day activity',
  async (_name, onDay) => {
    const runaway = imported('runaway', 100 * 1440, 148 * 1440, 9, {
      moving: 50,
    });
    const table = history([
      ...Array.from({ length: 400 }, (_, day) => onDay(day)),
      runaway,
    ]);
    await table.write(
      recorded('phone', 120 * 1440 + 421, 120 * 1440 + 480, 10),
    );
    expect(table.rows.get('day120').duplicateOf).toBe('phone');
    expect(table.loads).toHaveLength(1);
    expect(table.loads[0]).toBeLessThan(18);
  },
);

test('20,000 rows settle, even when they all overlap', async () => {
  const rows = Array.from({ length: 20_000 }, (_, n) =>
    imported(`id${n}`, 0, 60, 10 + n / 1e6),
  );
  const counting = (await history(rows).settleAll()).filter(
    row => !row.duplicateOf,
  );
  expect(counting.map(row => row.id)).toEqual(['id19999']);
});

test('so do 5,000 uploads of one hidden start', async () => {
  const rows = Array.from({ length: 5000 }, (_, n) => hidden(`id${n}`, 10));
  const settled = await history(rows).settleAll();
  expect(settled.filter(row => !row.duplicateOf)).toHaveLength(1);
});
