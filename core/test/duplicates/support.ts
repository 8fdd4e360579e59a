import { expect } from 'vitest';
import { overruledBy } from '../../src/duplicates/choice';
import { bearingOf, spanOf } from '../../src/duplicates/copy';
import { resettle, settleAll } from '../../src/duplicates/settle';

const MINUTE = 60_000;
const DAY_ONE = Date.UTC(2026, 4, 4);

const iso = ms => new Date(ms).toISOString();

/** "08:30" on the first day; hours may run past 24. A number is minutes since its midnight. */
function at(time) {
  if (typeof time === 'number') return DAY_ONE + time * MINUTE;
  const [hours, minutes, seconds = 0] = time.split(':').map(Number);
  return DAY_ONE + ((hours * 60 + minutes) * 60 + seconds) * 1000;
}

const activity =
  source =>
  (id, from, to, km, { pauses = [], moving, ...rest } = {}) => ({
    id,
    source,
    sport: 'run',
    title: 'Morning Run',
    startedAt: iso(at(from)),
    endedAt: iso(at(to)),
    movingSec: moving ? moving * 60 : (at(to) - at(from)) / 1000,
    distanceM: km * 1000,
    pauses: pauses.map(([a, b]) => ({ from: iso(at(a)), to: iso(at(b)) })),
    polyline: null,
    hiddenStart: false,
    choice: null,
    sameAs: null,
    deletedAt: null,
    duplicateOf: null,
    twins: null,
    ...rest,
  });

export const recorded = activity('gps');
export const imported = activity('strava');
export const filed = activity('file');
export const typed = activity('manual');
export const hidden = (id, km, rest = {}) =>
  imported(id, '00:00:01', '01:00:01', km, { hiddenStart: true, ...rest });

/** A table of activities that is read the way the phone and the server read theirs. */
export function history(initial = []) {
  const rows = new Map(initial.map(row => [row.id, row]));
  const [loads, routesRead] = [[], []];
  const table = {
    rows,
    loads,
    routesRead,
    async outlines({ from, to }) {
      const found = [...rows.values()].filter(
        row => spanOf(row).from <= to && spanOf(row).to >= from,
      );
      loads.push(found.length);
      return found;
    },
    async activities(ids) {
      routesRead.push(...ids);
      return ids.map(id => rows.get(id));
    },
    settleAll: () => settleAll([...rows.values()], table.activities),
    async rule(rulings) {
      for (const ruling of rulings) {
        const row = { ...rows.get(ruling.id), ...ruling };
        const overruled =
          ruling.choice === 'instead' ? await overruledBy(row, table) : [];
        for (const id of overruled)
          await table.write({ ...rows.get(id), choice: null });
        await table.write(row);
      }
    },
    async write(row) {
      const before = rows.get(row.id) ?? row;
      const { duplicateOf = null, twins = null } = row.deletedAt ? {} : before;
      rows.set(row.id, { ...row, duplicateOf, twins });
      const spans = [row, before].map(bearingOf);
      const changed = {
        from: Math.min(...spans.map(span => span.from)),
        to: Math.max(...spans.map(span => span.to)),
      };
      for (const settled of await resettle(changed, table))
        rows.set(settled.id, settled);
    },
  };
  return table;
}

/** Stores the activities one by one, forwards and backwards, which must come to the same. */
export async function settled(...activities) {
  const [forwards, backwards] = [history(), history()];
  for (const row of activities) await forwards.write(row);
  for (const row of activities.toReversed()) await backwards.write(row);
  expect(backwards.rows).toEqual(forwards.rows);
  return Object.fromEntries(forwards.rows);
}

const pick = (rows, valueOf) =>
  Object.fromEntries(
    Object.values(rows).flatMap(row =>
      valueOf(row) ? [[row.id, valueOf(row)]] : [],
    ),
  );

export const twinsOf = async (...activities) =>
  pick(await settled(...activities), row => row.duplicateOf);

/** The kilometres that count, and the kind of each question by the activity that holds it. */
export async function outcome(...activities) {
  const rows = await settled(...activities);
  const counting = Object.values(rows).filter(row => !row.duplicateOf);
  return {
    km: counting.reduce((sum, row) => sum + row.distanceM, 0) / 1000,
    ...pick(rows, row => row.twins?.question?.kind),
  };
}
