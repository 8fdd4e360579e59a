import type { DistanceSport } from '@eqt/core/api/common';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@eqt/core/time';
import type { Dice } from './dice';
import { backwards, laps, lengthM, loop, oneWay, type Place } from './streets';

/** Where the athlete truly was. `restMs` is how long they had stood still before coming here. */
export interface Step {
  place: Place;
  t: number;
  metres: number;
  restMs: number;
}

export interface Outing {
  habit: string;
  sport: DistanceSport;
  indoors: boolean;
  steps: Step[];
}

/** A stretch, and the rest before it. */
type Leg = [path: Place[], restMs: number];

/** An athlete's training, day after day, on the same few routes. */
export function* training(dice: Dice, firstDay: number): Generator<Outing> {
  const usual = [6, 8, 10, 10, 14].map(km =>
    loop(dice, km * 1000 * dice.around(0.1)),
  );
  const rides = [35, 60, 110].map(km => loop(dice, km * 1000));
  const toWork = oneWay(dice, dice.between(4000, 11_000));
  const speeds = { run: dice.between(2.5, 3.9), ride: dice.between(6, 8.5) };
  let free = firstDay;

  function go(
    habit: string,
    sport: DistanceSport,
    start: number,
    legs: Leg[],
  ): Outing {
    const speed = speeds[sport] * dice.around(0.08);
    const steps: Step[] = [];
    let t = Math.round(Math.max(start, free) / SECOND_MS) * SECOND_MS;
    let metres = 0;
    for (const [path, legRestMs] of legs) {
      const stepM = lengthM(path) / (path.length - 1);
      for (const [index, place] of path.entries()) {
        const atLights = dice.chance(0.04) ? dice.between(10, 90) * 1000 : 0;
        const restMs = index ? atLights : legRestMs;
        const movedM = index ? stepM : 0;
        t += restMs + (movedM / (speed * dice.around(0.2))) * SECOND_MS;
        metres += movedM;
        steps.push({ place, t, metres, restMs });
      }
    }
    free = t + 3 * MINUTE_MS;
    return { habit, sport, indoors: habit === 'treadmill', steps };
  }

  const hours = (low: number, high: number): number =>
    dice.between(low, high) * HOUR_MS;
  const whole = (path: Place[]): Leg[] => [[path, 0]];
  const inStages = (path: Place[], count: number, rest: () => number): Leg[] =>
    Array.from({ length: count }, (_, stage) => {
      const at = (cut: number): number =>
        Math.round(((path.length - 1) * cut) / count);
      return [path.slice(at(stage), at(stage + 1) + 1), stage ? rest() : 0];
    });
  const usualRun = (start: number, habit = 'usual loop'): Outing => {
    const path = dice.pick(usual);
    const taken = dice.chance(0.15) ? backwards(path) : path;
    return go(habit, 'run', start, whole(taken));
  };

  for (let day = firstDay; ; day += DAY_MS) {
    if (free > day + 5 * HOUR_MS) continue;
    const morning = day + hours(5.5, 8.5);
    const anyTime = dice.chance(0.6) ? morning : day + hours(12, 19.5);
    const kind = dice.between(0, 100);
    if (kind < 42) {
      yield usualRun(anyTime);
    } else if (kind < 50) {
      yield usualRun(morning, 'double day');
      yield usualRun(day + hours(16, 19.5), 'double day');
    } else if (kind < 58) {
      yield go('treadmill', 'run', anyTime, whole(dice.pick(usual)));
    } else if (kind < 67) {
      const path = loop(dice, dice.between(18_000, 55_000));
      const legs = inStages(path, 4, () => hours(0, 0.3));
      yield go('long run', 'run', morning, legs);
    } else if (kind < 77) {
      const legs = inStages(dice.pick(rides), 2, () => hours(0, 1.2));
      yield go('ride', 'ride', morning, legs);
      if (dice.chance(0.2)) yield usualRun(free, 'run off the bike');
    } else if (kind < 83) {
      const sport = dice.pick(['run', 'ride'] as const);
      yield go('commute', sport, morning, whole(toWork));
      yield go('commute', sport, day + hours(17, 18), whole(backwards(toWork)));
    } else if (kind < 87) {
      const legs: Leg[] = [
        [toWork, 0],
        [backwards(toWork), hours(8.5, 9.5)],
      ];
      yield go('commute, paused all day', 'run', morning, legs);
      const home = free;
      free = day;
      if (dice.chance(0.5)) yield usualRun(day + hours(11.5, 12.5), 'noon run');
      free = home;
    } else if (kind < 90) {
      const path = laps(loop(dice, 2000), Math.round(dice.between(3, 8)));
      yield go('laps', 'run', anyTime, whole(path));
    } else if (kind < 91) {
      const days = Math.round(dice.between(2, 5));
      const path = oneWay(dice, days * dice.between(50_000, 120_000));
      const legs = inStages(path, days, () => hours(17, 21));
      yield go('tour', 'ride', morning, legs);
    }
  }
}
