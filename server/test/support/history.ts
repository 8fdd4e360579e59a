import { DAY_MS, toInstant } from '@eqt/core/time';
import { ok, type TestAthlete } from './client';
import {
  join,
  PULL_UPS_1000,
  RIDE_500_KM_IN_8_DAYS,
  RUN_100_KM,
  runAt,
  save,
} from './fixtures';

/** A little of everything. It leaves the second 100 km run at 21,097.5 m. */
export async function liveALittle(
  athlete: TestAthlete,
  now: number,
): Promise<void> {
  const ago = (days: number): string => toInstant(now - days * DAY_MS);
  await join(athlete, RUN_100_KM, ago(90));
  await save(athlete, runAt(ago(80), { distanceM: 100_000, minutes: 720 }));
  await join(athlete, RUN_100_KM, ago(60));
  await join(athlete, RIDE_500_KM_IN_8_DAYS, ago(30));
  await join(athlete, PULL_UPS_1000, ago(30));

  const half = await save(
    athlete,
    runAt(ago(40), { distanceM: 21_097.5, polyline: '_p~iF~ps|U_ulLnnqC\\?' }),
  );
  await ok(athlete.patch(`/activities/${half.id}`, { title: 'Ølløp "½"\n🏃' }));
  await save(athlete, runAt(ago(40), { source: 'strava', externalId: '1' }));
  await save(athlete, runAt(ago(29), { sport: 'ride', distanceM: 0.1 + 0.2 }));
  await save(
    athlete,
    runAt(ago(2), {
      sport: 'strength',
      source: 'manual',
      distanceM: 0,
      sets: [{ exercise: 'Pull-up', reps: 12, loadKg: 2.5 }],
    }),
  );
  const mistake = await save(athlete, runAt(ago(1)));
  await ok(athlete.delete(`/activities/${mistake.id}`));
}
