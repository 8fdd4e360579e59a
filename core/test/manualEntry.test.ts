import { expect, test } from 'vitest';
import {
  asManualEntry,
  correctionOf,
  hasTypedFigures,
} from '../src/activities/correction';
import { doubtsAbout } from '../src/activities/doubts';
import { manualEntrySchema } from '../src/activities/manualEntry';

const local = (day, hour, minute = 0) => new Date(2026, 4, day, hour, minute);
const NOW = local(10, 18);

const read = (fields, units = 'km', questStarts = []) =>
  manualEntrySchema(units, { now: NOW.getTime(), questStarts }).safeParse({
    sport: 'run',
    title: ' ',
    distance: '10,5',
    duration: '1:05:00',
    climb: '',
    day: NOW,
    startTime: '',
    ...fields,
  });

test('an entry with no start time has just ended', () => {
  expect(read({}).data).toEqual({
    sport: 'run',
    title: '',
    startedAt: local(10, 16, 55).toISOString(),
    endedAt: NOW.toISOString(),
    movingSec: 3900,
    distanceM: 10_500,
    elevGainM: 0,
  });
});

test.each([
  ['', 12, 0],
  ['6:30', 6, 30],
  ['0630', 6, 30],
  ['18.45', 18, 45],
  ['6:30 PM', 18, 30],
  ['12am', 0, 0],
])('the start time %j on an earlier day', (startTime, hour, minute) => {
  expect(read({ day: local(8, 0), startTime }).data.startedAt).toBe(
    local(8, hour, minute).toISOString(),
  );
});

test('miles go with feet', () => {
  expect(read({ distance: '6', climb: '1,000' }, 'mi').data).toMatchObject({
    distanceM: 9656.064,
    elevGainM: 304.8,
  });
});

test.each([
  ['distance', '', /filled in/],
  ['distance', '0', /more than 0/],
  ['distance', '1,000', /two ways/],
  ['distance', '99999', /too long/],
  ['duration', '1:05', /too short/],
  ['duration', '45.30', /two ways/],
  ['duration', '9999h', /30 days/],
  ['startTime', '19:00', /future/],
  ['startTime', '17:00', /end in the future/],
  ['startTime', '25:00', /look like/],
  ['title', 'x'.repeat(256), /at most/],
])('a %s of %j is refused beside its field', (field, typed, message) => {
  expect(read({ [field]: typed }).error.issues).toMatchObject([
    { path: [field], message: expect.stringMatching(message) },
  ]);
});

test('with no time, an entry counts for a quest that was joined later that day', () => {
  const starts = [local(8, 18), local(9, 20)].map(at => at.toISOString());
  expect(read({ day: local(8, 0) }, 'km', starts).data.startedAt).toBe(
    starts[0],
  );
});

const stored = {
  ...{ sport: 'run', source: 'manual', title: 'Run', editedAt: {} },
  startedAt: new Date(2026, 4, 8, 6, 30, 17).toISOString(),
  endedAt: new Date(2026, 4, 8, 7, 30, 17).toISOString(),
  ...{ movingSec: 3600, distanceM: 8368.5888, elevGainM: 30.48 },
};

function correct(activity, changes, units = 'mi') {
  const before = asManualEntry(activity, units);
  const after = { ...before, ...changes };
  return correctionOf(activity, { before, after }, read(after, units).data);
}

test('an entry reads back as it was typed, and a correction holds only what changed', () => {
  expect(asManualEntry(stored, 'mi')).toMatchObject({
    ...{
      distance: '5.2',
      duration: '1:00:00',
      climb: '100',
      startTime: '06:30',
    },
  });
  expect(correct(stored, {}, 'km')).toEqual({});
  expect(correct(stored, { distance: '6', day: local(7, 0) })).toEqual({
    distanceM: 9656.064,
    startedAt: local(7, 6, 30).toISOString(),
  });
});

test('a treadmill recording takes its distance with its whole time, and loses its splits', () => {
  const lying = { ...stored, source: 'gps', distanceM: 50, movingSec: 20 };
  expect(hasTypedFigures({ ...lying, polyline: '_ibE_ibEgE?' })).toBe(false);
  expect(hasTypedFigures({ ...lying, polyline: '_ibE_ibES?' })).toBe(true);
  expect(correct(lying, { distance: '12' }, 'km')).toMatchObject({
    distanceM: 12_000,
    movingSec: 3600,
    track: { detail: null },
  });
});

test.each([
  ['run', 6500, [], []],
  ['run', 6501, [], ['speed']],
  ['ride', 19_000, [], []],
  ['ride', 19_001, [], ['speed']],
  ['strength', 0, [{ reps: 200, loadKg: 400 }], []],
  ['strength', 0, [{ reps: 1010, loadKg: 612 }], ['reps', 'loadKg']],
])(
  'a %s of %i m in 1,000 s with %j raises %j',
  (sport, distanceM, sets, doubts) => {
    expect(
      doubtsAbout({ sport, distanceM, movingSec: 1000, sets }).map(
        ({ about }) => about,
      ),
    ).toEqual(doubts);
  },
);
