import { haversineM } from '@eqt/core/geo/distance';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@eqt/core/time';
import { encodeRoute } from '@eqt/core/track/line';
import type { Upload } from './activity';
import type { StravaAthlete } from './athlete';

const HOME = { lat: 45.9237, lon: 6.8694 };
const LOOP_POINTS = 90;

interface Session {
  name: string;
  sport: string;
  hour: number;
  km: number;
  kmPerHour: number;
  climbPerKm: number;
}

const session = (
  ...[name, sport, hour, km, kmPerHour, climbPerKm]: [
    string,
    string,
    number,
    number,
    number,
    number,
  ]
): Session => ({ name, sport, hour, km, kmPerHour, climbPerKm });

/** A training week from Sunday, as `getUTCDay` counts. */
const WEEK = [
  session('Sunday ride', 'Ride', 8, 72, 26, 12),
  session('Mobility', 'Yoga', 18, 0, 0, 0),
  session('Hill repeats', 'TrailRun', 17, 12, 9, 45),
  session('Easy run', 'Run', 6, 10, 11, 6),
  session('Treadmill tempo', 'VirtualRun', 18, 8, 13, 0),
  session('Evening hike', 'Hike', 16, 7, 4.5, 60),
  session('Long run', 'TrailRun', 6, 28, 8.5, 40),
];

/** A wobbly loop from home, of the given length. */
export function loopPolyline(metres: number, seed: number): string {
  const shape = Array.from({ length: LOOP_POINTS + 1 }, (_, index) => {
    const angle = seed + (2 * Math.PI * index) / LOOP_POINTS;
    const radius =
      1 + 0.3 * Math.sin(3 * angle + seed) + 0.08 * Math.sin(11 * angle);
    return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
  });
  const at = (degrees: number): (typeof HOME)[] =>
    shape.map(({ x, y }) => ({
      lat: HOME.lat + (y - shape[0]!.y) * degrees,
      lon: HOME.lon + (x - shape[0]!.x) * degrees * 1.4,
    }));
  const trialM = at(0.01).reduce(
    (sum, point, index, all) =>
      sum + haversineM(all[index - 1] ?? point, point),
    0,
  );
  const points = at((0.01 * metres) / trialM);
  return encodeRoute(points.map(point => ({ ...point, kind: 'step' })))
    .polyline!;
}

function outing(
  day: number,
): Upload & { distance: number; elapsed_time: number } {
  const { name, sport, hour, km, kmPerHour, climbPerKm } =
    WEEK[new Date(day * DAY_MS).getUTCDay()]!;
  const distance = Math.round(km * 1000 * (1 + 0.2 * Math.sin(day * 12.9)));
  const speed = (kmPerHour / 3.6) * (1 + 0.05 * Math.sin(day * 5.3));
  const movingSec = distance ? Math.round(distance / speed) : 1800;
  return {
    start: day * DAY_MS + hour * HOUR_MS + ((day * 17) % 50) * MINUTE_MS,
    name,
    sport_type: sport,
    distance,
    moving_time: movingSec,
    elapsed_time: Math.round(movingSec * 1.07),
    total_elevation_gain: Math.round((distance / 1000) * climbPerKm),
    trainer: !climbPerKm,
    polyline: climbPerKm ? loopPolyline(distance, day) : '',
  };
}

/** Fills the days before `now` with an ultra runner's training. Every other ride is there twice. */
export function fillHistory(
  athlete: StravaAthlete,
  now: number,
  days = 420,
): void {
  const today = Math.floor(now / DAY_MS);
  for (let day = today - days; day < today; day++) {
    const upload = outing(day);
    athlete.upload(upload);
    if (upload.sport_type === 'Ride' && day % 2 === 0) {
      athlete.upload({
        ...upload,
        start: upload.start + 4000,
        name: 'Morning Ride',
        distance: Math.round(upload.distance * 0.994),
        device_name: 'Wahoo ELEMNT BOLT',
      });
    }
  }
}
