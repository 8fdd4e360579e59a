import { expect, test } from 'vitest';
import { manualEntrySchema } from '../src/activities/manualEntry';

const local = (day, hour, minute = 0) => new Date(2026, 4, day, hour, minute);
const NOW = local(10, 18);

const read = (fields, units = 'km') =>
  manualEntrySchema(units, NOW.getTime()).safeParse({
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
  ['startTime', '25:00', /look like/],
  ['title', 'x'.repeat(256), /at most/],
])('a %s of %j is refused beside its field', (field, typed, message) => {
  expect(read({ [field]: typed }).error.issues).toMatchObject([
    { path: [field], message: expect.stringMatching(message) },
  ]);
});
