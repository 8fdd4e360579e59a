import { expect, test } from 'vitest';
import {
  exerciseId,
  exerciseName,
  suggestExercises,
} from '../src/strength/exercises';
import { formatAmount, formatProgress } from '../src/quests/format';
import { formatLoad } from '../src/strength/format';
import { asStrengthLog, strengthLogSchema } from '../src/strength/log';
import { totalVolumeKg } from '../src/strength/totals';

const read = (sets, name = 'Squat', unit = 'kg') =>
  readLog({
    unit,
    day: new Date(0),
    startTime: '',
    exercises: [{ name, sets }],
  });
const readLog = log =>
  strengthLogSchema(log.unit, { now: Date.now() }).safeParse(log);

test.each([
  ['pull-up', ['Pull-up', 'pullups', ' PULL UPS ', 'pull_up', 'Pull‑Ups']],
  ['push-up', ['press ups', 'Pushup']],
  ['bench-press', ['bench', 'Bench Presses']],
  ['nordic-curl', ['Nordic curl', 'nordic  CURL']],
  ['懸垂', ['懸垂']],
])('every spelling of %s has one id', (id, spellings) => {
  expect(spellings.map(exerciseId)).toEqual(spellings.map(() => id));
});

test('names and suggestions', () => {
  expect(exerciseName('pullups')).toBe('Pull-up');
  expect(exerciseName('Nordic curl')).toBe('Nordic curl');
  expect(suggestExercises('OH').map(({ id }) => id)).toEqual([
    'overhead-press',
  ]);
});

test('Y2: 10 × 100 kg and 10 × 100 lb are 1,453.59 kg of volume', () => {
  const { data } = read([
    { reps: '10', load: '100' },
    { reps: '10', load: '100 lb' },
  ]);
  expect(formatLoad(totalVolumeKg(data.sets), 'km')).toBe('1,453.59 kg');
  expect(data.sets.map(set => formatLoad(set.loadKg, 'mi'))).toEqual([
    '220.46 lb',
    '100 lb',
  ]);
});

test('a typed set becomes a stored one', () => {
  expect(
    read(
      [
        { reps: ' 8 ', load: '62,5' },
        { reps: '8', load: '' },
      ],
      'pullups',
    ).data.sets,
  ).toEqual([
    { exercise: 'pull-up', reps: 8, loadKg: 62.5, loadUnit: 'kg' },
    { exercise: 'pull-up', reps: 8, loadKg: 0 },
  ]);
});

test.each([
  ['', '', /filled in/],
  ['0', '', /at least 1/],
  ['2,5', '', /whole number/],
  ['10001', '', /at most/],
  ['5', '-5', /a number/],
  ['5', '1,000', /two ways/],
  ['5', '2001', /at most/],
])('%j reps of %j are refused', (reps, load, message) => {
  expect(
    read([{ reps, load }]).error.issues.map(issue => issue.message),
  ).toEqual([expect.stringMatching(message)]);
});

test('sets read back as they were typed, each in its own unit', () => {
  const sets = [
    { reps: '5', load: '135' },
    { reps: '5', load: '62.5 kg' },
    { reps: '12', load: '' },
  ];
  const { data } = read(sets, 'Squat', 'lb');
  const log = asStrengthLog(data, 'kg');
  expect(log).toMatchObject({
    unit: 'lb',
    exercises: [{ name: 'Squat', sets }],
  });
  expect(readLog(log).data).toEqual(data);
});

test('an athlete who counts in miles meets pounds in quests and limits too', () => {
  expect(formatAmount('volume', 15_000, 'mi')).toBe('33,069 lb');
  expect(
    formatProgress({ kind: 'volume', target: 100_000, progress: 15_000 }, 'mi'),
  ).toBe('33,069/220,462 lb');
  expect(
    read([{ reps: '1', load: '5000' }], 'Squat', 'lb').error.issues,
  ).toMatchObject([{ message: 'must be at most 4,409 lb' }]);
});
