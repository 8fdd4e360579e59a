import { settleDuplicates } from '../../src/duplicates/settle';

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
  (id, from, to, km, { pauses = [], ...rest } = {}) => ({
    id,
    source,
    sport: 'run',
    startedAt: iso(at(from)),
    endedAt: iso(at(to)),
    movingSec: (at(to) - at(from)) / 1000,
    distanceM: km * 1000,
    pauses: pauses.map(([a, b]) => ({ from: iso(at(a)), to: iso(at(b)) })),
    hiddenStart: false,
    choice: null,
    deletedAt: null,
    duplicateOf: null,
    ...rest,
  });

export const recorded = activity('gps');
export const imported = activity('strava');
export const hidden = (id, km, rest = {}) =>
  imported(id, '00:00:01', '01:00:01', km, { hiddenStart: true, ...rest });

export const twinsOf = (...activities) =>
  Object.fromEntries(
    [...settleDuplicates(activities)].filter(([, twin]) => twin),
  );

export const spanOf = row => ({
  from: Date.parse(row.startedAt),
  to: Date.parse(row.endedAt),
});

/** A table of activities that is read the way the phone and the server read theirs. */
export function history(initial = []) {
  const rows = new Map(initial.map(row => [row.id, row]));
  const loads = [];
  const load = async ({ from, to }) => {
    const found = [...rows.values()].filter(
      row => spanOf(row).from <= to && spanOf(row).to >= from,
    );
    loads.push(found.length);
    return found;
  };
  return { rows, loads, load };
}
