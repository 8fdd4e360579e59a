import type { Activity } from '@eqt/core/api/activities';
import type { Matchable } from '@eqt/core/duplicates/copy';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  toInstant,
} from '@eqt/core/time';
import { encodeRoute } from '@eqt/core/track/line';
import type { Dice } from './dice';
import type { Outing, Step } from './habits';

/** An activity as it is stored, with the steps of the outing that it saw. */
export type Sighting = Matchable &
  Pick<Activity, 'polyline'> & { saw: Step[]; faults: string[] };

/** How an athlete records. */
export interface Kit {
  watch: number;
  phone: number;
  bikeComputer: boolean;
  hidesStarts: boolean;
  /** Strava leaves this much off each end of a route. */
  privacyM: number;
}

export const kitOf = (dice: Dice): Kit => ({
  ...dice.pick([
    { watch: 0.97, phone: 0.15 },
    { watch: 0.95, phone: 0.4 },
    { watch: 0.9, phone: 0.8 },
    { watch: 0.3, phone: 0.95 },
  ]),
  bikeComputer: dice.chance(0.4),
  hidesStarts: dice.chance(0.1),
  privacyM: dice.chance(0.25) ? dice.between(200, 800) : 0,
});

/** How often each thing goes wrong, for each outing that a device is taken on. */
const FAULTS = {
  gps: { late: 0.05, early: 0.08, dead: 0.025, split: 0.03, savedLate: 0.04 },
  strava: { late: 0.02, early: 0.03, dead: 0.01, split: 0.02, savedLate: 0.12 },
};

const HOME = { lat: 47.4, lon: 8.5 };
const SUMMARY_POINTS = 120;

type Device = keyof typeof FAULTS;

function routeOf(dice: Dice, steps: Step[], most: number): string | null {
  const every = Math.ceil(steps.length / most);
  const offM = (): number => dice.between(-15, 15);
  return encodeRoute(
    steps
      .filter((_, index) => index % every === 0 || index === steps.length - 1)
      .map(({ place: [x, y] }) => ({
        lat: HOME.lat + (y + offM()) / 111_195,
        lon: HOME.lon + (x + offM()) / 75_265,
        kind: 'step',
      })),
  ).polyline;
}

function measure(
  dice: Dice,
  { sport, indoors }: Outing,
  source: Sighting['source'],
  steps: Step[],
): Sighting {
  const [first, last] = [steps[0]!, steps.at(-1)!];
  const rests = steps.slice(1).filter(step => step.restMs > 0);
  const movingMs = rests.reduce((ms, at) => ms - at.restMs, last.t - first.t);
  const seconds = (low: number, high: number): number =>
    dice.between(low, high) * SECOND_MS;
  const pressedPause = (restMs: number): boolean =>
    source !== 'strava' &&
    restMs > 10 * MINUTE_MS &&
    dice.chance(restMs > 2 * HOUR_MS ? 0.9 : 0.5);
  return {
    id: dice.between(0, 1).toString(36),
    sport,
    source,
    title: 'Morning Run',
    startedAt: toInstant(first.t - seconds(0, 45)),
    endedAt: toInstant(last.t + seconds(0, 45)),
    movingSec: Math.round((movingMs / SECOND_MS) * dice.around(0.02)),
    distanceM: (last.metres - first.metres) * dice.around(0.025),
    pauses: rests
      .filter(({ restMs }) => pressedPause(restMs))
      .map(({ t, restMs }) => ({
        from: toInstant(t - restMs),
        to: toInstant(t),
      })),
    polyline: indoors ? null : routeOf(dice, steps, 2000),
    hiddenStart: false,
    choice: null,
    sameAs: null,
    deletedAt: null,
    saw: steps,
    faults: [],
  };
}

const shifted = (instant: string, ms: number): string =>
  toInstant(Date.parse(instant) + ms);

/** Cuts at nights and working days, as an athlete does who saves after each stage. */
const stagesOf = (steps: Step[]): Step[][] =>
  steps.reduce<Step[][]>((stages, step, index) => {
    if (index === 0 || step.restMs > 2 * HOUR_MS) stages.push([]);
    stages.at(-1)!.push(step);
    return stages;
  }, []);

function record(dice: Dice, outing: Outing, device: Device): Sighting[] {
  const stages = dice.chance(0.5) ? [outing.steps] : stagesOf(outing.steps);
  return stages.flatMap(stage => {
    const faults = Object.entries(FAULTS[device]).flatMap(([fault, share]) =>
      dice.chance(share) ? `${device} ${fault}` : [],
    );
    const has = (fault: string): boolean =>
      faults.includes(`${device} ${fault}`);
    const at = (low: number, high: number, steps = stage): number =>
      Math.floor(dice.between(low, high) * steps.length);
    const from = has('late') ? at(0.03, 0.3) : 0;
    const seen = stage.slice(
      from,
      has('dead') ? at(0.35, 0.95) + 1 : undefined,
    );
    const cut = at(0.2, 0.8, seen);
    const parts = (
      has('split') ? [seen.slice(0, cut + 1), seen.slice(cut)] : [seen]
    ).map(steps => ({ ...measure(dice, outing, device, steps), faults }));
    const [first, last] = [parts[0]!, parts.at(-1)!];
    if (has('early') && !has('late'))
      first.startedAt = shifted(
        first.startedAt,
        -dice.between(3, 25) * MINUTE_MS,
      );
    if (has('savedLate') && !has('dead')) {
      const hours = dice.chance(0.1)
        ? dice.between(8, 40)
        : dice.between(0.2, 3);
      last.endedAt = shifted(last.endedAt, hours * HOUR_MS);
    }
    return parts;
  });
}

/** The row that Strava's API gives for a recording. */
function onStrava(dice: Dice, kit: Kit, raw: Sighting): Sighting {
  const [fromM, toM] = [raw.saw[0]!.metres, raw.saw.at(-1)!.metres];
  const shown = raw.saw.filter(
    ({ metres }) =>
      metres >= fromM + kit.privacyM && metres <= toM - kit.privacyM,
  );
  const start = Date.parse(raw.startedAt);
  const hiddenBy = kit.hidesStarts ? (start % DAY_MS) - SECOND_MS : 0;
  return {
    ...raw,
    id: dice.between(0, 1).toString(36),
    polyline: raw.polyline && routeOf(dice, shown, SUMMARY_POINTS),
    hiddenStart: kit.hidesStarts,
    startedAt: shifted(raw.startedAt, -hiddenBy),
    endedAt: shifted(raw.endedAt, -hiddenBy),
    faults: [...raw.faults, ...(kit.hidesStarts ? ['start hidden'] : [])],
  };
}

/** The watch ran on through the drive home, which the athlete then cropped on Strava. */
function withDriveHome(dice: Dice, raw: Sighting): Sighting {
  const driveSec = Math.round(dice.between(600, 1800));
  const last = raw.saw.at(-1)!;
  const [x, y] = last.place;
  const away: Step = { ...last, place: [x + 14 * driveSec, y] };
  return {
    ...raw,
    polyline: routeOf(dice, [...raw.saw, away], 2000),
    endedAt: shifted(raw.endedAt, driveSec * SECOND_MS),
    movingSec: raw.movingSec + driveSec,
    distanceM: raw.distanceM + 14 * driveSec,
    faults: [...raw.faults, 'cropped'],
  };
}

function uploads(dice: Dice, kit: Kit, outing: Outing): Sighting[] {
  return record(dice, outing, 'strava').flatMap(raw => {
    const file: Sighting = { ...raw, source: 'file' };
    return [
      onStrava(dice, kit, raw),
      ...(dice.chance(0.03) ? [onStrava(dice, kit, raw)] : []),
      ...(dice.chance(0.04)
        ? [
            dice.chance(0.25) && !outing.indoors
              ? withDriveHome(dice, file)
              : file,
          ]
        : []),
    ];
  });
}

/** Rounded, and one time in five left at the form's default of noon. */
function typedIn(dice: Dice, outing: Outing): Sighting {
  const exact = measure(dice, outing, 'manual', outing.steps);
  const round = (value: number, to: number): number =>
    Math.round(value / to) * to;
  const began = Date.parse(exact.startedAt);
  const atNoon = dice.chance(0.2);
  const start = atNoon
    ? began - (began % DAY_MS) + 12 * HOUR_MS
    : round(began, 15 * MINUTE_MS);
  const movingSec = round(exact.movingSec, 60);
  return {
    ...exact,
    startedAt: toInstant(start),
    endedAt: toInstant(start + movingSec * SECOND_MS),
    movingSec,
    distanceM: round(exact.distanceM, 100),
    pauses: [],
    polyline: null,
    faults: [atNoon ? 'typed in, at noon' : 'typed in'],
  };
}

/** A phone on the treadmill's shelf measures only its own drift. */
function leftLying(dice: Dice, outing: Outing): Sighting {
  const distanceM = dice.between(0, 250);
  return {
    ...measure(dice, outing, 'gps', outing.steps),
    distanceM,
    movingSec: Math.round(distanceM * dice.between(0.5, 2)),
    saw: [],
    faults: ['left lying'],
  };
}

/** Every activity that one outing leaves behind. There is at least one. */
export function sightingsOf(dice: Dice, kit: Kit, outing: Outing): Sighting[] {
  const hasPhone = dice.chance(kit.phone);
  const hasWatch = dice.chance(kit.watch) || !(hasPhone || outing.indoors);
  const hasComputer = outing.sport === 'ride' && kit.bikeComputer;
  const isTyped = outing.indoors
    ? !hasWatch || dice.chance(0.1)
    : outing.habit === 'usual loop' && dice.chance(0.01);
  const phone = (): Sighting[] =>
    outing.indoors ? [leftLying(dice, outing)] : record(dice, outing, 'gps');
  return [
    ...(hasPhone ? phone() : []),
    ...(hasWatch ? uploads(dice, kit, outing) : []),
    ...(hasComputer ? uploads(dice, kit, outing) : []),
    ...(isTyped ? [typedIn(dice, outing)] : []),
  ];
}
