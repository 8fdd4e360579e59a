import { expect, test } from 'vitest';
import { A, along, B, ROAD } from '../../../core/test/duplicates/routes';
import { runAt, save } from '../support/fixtures';
import { HOUR, MINUTE, useStrava } from './support';

const world = useStrava();

test('H4, H5, H6: hidden starts in Auckland are matched by their routes, on the local day', async () => {
  const ann = await world.athlete();
  const start = world.hoursAgo(40);
  const hidden = { hideStart: true, utc_offset: 12 * 3600 };
  ann.onStrava.upload({ ...hidden, start, polyline: along(A, 0, 10) });
  ann.onStrava.upload({
    ...hidden,
    start: start + 10 * HOUR,
    polyline: along(A, 10, 0),
  });
  await save(ann, runAt(start, { distanceM: 9300, polyline: along(A, 0, 10) }));
  await save(ann, runAt(start + 5 * HOUR, { polyline: along(B, 0, 10) }));
  expect(await ann.runImport()).toMatchObject({
    imported: 1,
    duplicates: 1,
    twice: 1,
  });
  expect(await ann.totalKm()).toBe(29.3);
  expect(await ann.runImport()).toMatchObject({
    duplicates: 2,
    known: 2,
    twice: 0,
  });
});

test('H11: a tour takes the place of its days, and they count again when Strava deletes it', async () => {
  const ann = await world.athlete();
  const start = world.hoursAgo(100);
  const ride = (hour, fromKm, toKm, fields) =>
    ann.onStrava.upload({
      sport_type: 'Ride',
      start: start + hour * HOUR,
      distance: (toKm - fromKm) * 1000,
      polyline: along(ROAD, fromKm, toKm),
      moving_time: 3 * 3600,
      elapsed_time: 3.5 * 3600,
      ...fields,
    });
  [0, 1, 2].forEach(day => ride(day * 22.5, 4 + day * 57, 59 + day * 57));
  await ann.runImport();
  const whole = ride(0, 0, 177, {
    start: start - 20 * MINUTE,
    moving_time: 33_840,
    elapsed_time: 49 * 3600,
  });
  await ann.runImport();
  expect(await ann.totalKm()).toBe(177);
  ann.onStrava.remove(whole);
  await ann.runImport();
  expect(await ann.totalKm()).toBe(165);
});
