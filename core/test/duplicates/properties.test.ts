import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyChoice } from '../../src/duplicates/choice';
import { resettle, settleDuplicates } from '../../src/duplicates/settle';
import { history, imported, recorded, spanOf } from './support';

async function write(table, row) {
  const spans = [row, table.rows.get(row.id) ?? row].map(spanOf);
  const duplicateOf = row.deletedAt
    ? null
    : (table.rows.get(row.id)?.duplicateOf ?? null);
  table.rows.set(row.id, { ...row, duplicateOf });
  const changed = {
    from: Math.min(...spans.map(span => span.from)),
    to: Math.max(...spans.map(span => span.to)),
  };
  for (const settled of await resettle(changed, table.load)) {
    table.rows.set(settled.id, settled);
  }
}

const stored = table =>
  new Map([...table.rows].map(([id, row]) => [id, row.duplicateOf]));

// Few distinct values, so that rows overlap, touch and tie far more often than in life.
const anyRow = fc
  .record({
    id: fc.nat(13),
    day: fc.constantFrom(0, 0, 0, 1, 2, 5, 9, 48),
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
    km: fc.constantFrom(0, 10, 10.2, 30),
    kind: fc.constantFrom(
      'phone',
      'paused',
      'watch',
      'watch',
      'loose',
      'hidden',
    ),
    choice: fc.constantFrom(null, null, null, null, 'instead', 'both'),
    deleted: fc.constantFrom(false, false, false, false, true),
  })
  .map(({ id, day, minute, length, km, kind, choice, deleted }) => {
    const from = day * 1440 + (kind === 'hidden' ? 1 / 60 : minute);
    const make = ['phone', 'paused'].includes(kind) ? recorded : imported;
    return make(`id${id}`, from, from + length, km, {
      choice,
      deletedAt: deleted ? '2026-09-01T00:00:00.000Z' : null,
      hiddenStart: kind === 'hidden',
      ...(kind === 'loose' && { movingSec: 600 }),
      ...(kind === 'paused' && {
        pauses: [[from + length / 4, from + length * 0.9]],
      }),
    });
  });

const anyRows = fc.array(anyRow, { maxLength: 30, size: 'max' });

test('resettling after each write gives what settling the whole history gives', () =>
  fc.assert(
    fc.asyncProperty(anyRows, async writes => {
      const table = history();
      for (const row of writes) {
        await write(table, row);
        expect(stored(table)).toEqual(
          settleDuplicates([...table.rows.values()]),
        );
      }
    }),
    { numRuns: 400 },
  ));

test('in any order, every duplicate names the same twin, and that twin counts', () =>
  fc.assert(
    fc.property(anyRows, writes => {
      const { rows } = history(writes);
      const twins = settleDuplicates([...rows.values()]);
      expect(settleDuplicates([...rows.values()].reverse())).toEqual(twins);
      for (const twin of [...twins.values()].filter(Boolean)) {
        expect([twins.get(twin), rows.get(twin).deletedAt]).toEqual([
          null,
          null,
        ]);
      }
    }),
    { numRuns: 1000 },
  ));

test('imports with no distance change nothing for the others, unless chosen', () =>
  fc.assert(
    fc.property(anyRows, writes => {
      const rows = [...history(writes).rows.values()].filter(
        row => row.distanceM > 0 || row.choice !== 'instead',
      );
      const twins = settleDuplicates(rows);
      const others = rows.filter(row => row.distanceM > 0);
      expect(new Map(others.map(({ id }) => [id, twins.get(id)]))).toEqual(
        settleDuplicates(others),
      );
    }),
    { numRuns: 1000 },
  ));

test('a duplicate counts as soon as the athlete chooses it', () =>
  fc.assert(
    fc.asyncProperty(
      anyRows,
      fc.constantFrom('instead', 'both'),
      async (writes, choice) => {
        const table = history();
        for (const row of writes) await write(table, row);
        const duplicate = [...table.rows.values()].find(row => row.duplicateOf);
        fc.pre(Boolean(duplicate));
        for (const row of await applyChoice(duplicate, choice, table.load)) {
          await write(table, row);
        }
        expect(table.rows.get(duplicate.id).duplicateOf).toBeNull();
      },
    ),
    { numRuns: 400 },
  ));

const dailyRuns = (days: number) =>
  Array.from({ length: days }, (_, day) =>
    imported(`day${day}`, day * 1440 + 420, day * 1440 + 480, 10),
  );

test('a write reads one week once, even within a 48-day activity', async () => {
  const runaway = imported('runaway', 100 * 1440, 148 * 1440, 9, {
    movingSec: 3000,
  });
  const table = history([...dailyRuns(400), runaway]);
  await write(table, recorded('phone', 120 * 1440 + 421, 120 * 1440 + 480, 10));
  expect(table.rows.get('day120').duplicateOf).toBe('phone');
  expect(table.loads).toHaveLength(1);
  expect(table.loads[0]).toBeLessThan(12);
});

test('50,000 rows settle, even when they all overlap', () => {
  const rows = Array.from({ length: 50_000 }, (_, n) =>
    imported(`id${n}`, 0, 60, 10 + n / 1e6),
  );
  const counting = [...settleDuplicates(rows)].filter(([, twin]) => !twin);
  expect(counting).toEqual([['id49999', null]]);
});
