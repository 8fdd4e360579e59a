import type { StravaRow } from './activity';

const STEP_SEC = 5;

/** Hills that rise by the activity's climb in all. */
const HILLS = { count: 3, baseM: 1035 };

/** An activity's streams as Strava keys them, with a pace that slows uphill. Indoors there are no heights. */
export function streamsOf(row: StravaRow, keys: string[]): object {
  const [seconds, metres, climbM] = [
    row.moving_time,
    row.distance,
    row.total_elevation_gain,
  ].map(Number) as [number, number, number];
  const size = Math.ceil(seconds / STEP_SEC) + 1;
  const shares = Array.from({ length: size }, (_, index) => index / (size - 1));
  const turn = 2 * Math.PI * HILLS.count;
  const along = shares.map(
    share => share - (0.15 * (1 - Math.cos(turn * share))) / turn,
  );
  const tenths = (value: number): number => Math.round(value * 10) / 10;
  const all = {
    time: shares.map(share => Math.round(share * seconds)),
    distance: along.map(share => tenths(share * metres)),
    altitude: row.trainer
      ? null
      : along.map(share =>
          tenths(
            HILLS.baseM +
              ((climbM / HILLS.count) * (1 - Math.cos(turn * share))) / 2,
          ),
        ),
  };
  return Object.fromEntries(
    Object.entries(all).flatMap(([key, data]) =>
      data && keys.includes(key)
        ? [
            [
              key,
              {
                data,
                series_type: 'distance',
                original_size: size,
                resolution: 'high',
              },
            ],
          ]
        : [],
    ),
  );
}
