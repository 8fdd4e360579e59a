import { MINUTE_MS } from '@eqt/core/time';
import { haversineM } from '@eqt/core/geo/distance';
import { type Fix, isUsableFix, secondsBetween } from '@eqt/core/track/fix';
import anyAscii from 'any-ascii';
import type { Outing } from './outing';

/** Devices and translations word sports freely, so words decide. The first match wins. */
const WORDS: [RegExp, string][] = [
  [
    /\be ?(bike|mtb|mountain|bik)|elect|elek|elet|motor|hand ?(cycl|bike)|velomobil|wheelchair|horse|ski\b|skiing|skilauf|langlauf|eislauf|schuh|nordi(c|que) ?ski|raquet|silla|fauteuil/,
    'Other',
  ],
  [
    /cycl|bik|ride\b|\bmtb\b|radfahr|rennrad|fahrt$|\bvelo\b|\bvtt\b|gravel|bici|cicl/,
    'Ride',
  ],
  [
    /walk|hik|spazier|wander|\bgehen|\bmarche|randonnee$|caminata|senderismo|excursion/,
    'Walk',
  ],
  [
    /run|jog|treadmill|lauf|course a pied|course virtuelle|^course$|^trail$|carrera|correr/,
    'Run',
  ],
];

export const plainWords = (name: string): string =>
  anyAscii(name)
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

/** Strava's English type for a sport's name in a file or a translated export; null if no word is known. */
export function stravaTypeOf(name: string): string | null {
  const words = plainWords(name);
  return WORDS.find(([pattern]) => pattern.test(words))?.[1] ?? null;
}

export const statesSport = (name: string | null): name is string =>
  !/^(|generic|unknown|undefined|null)$/i.test(name?.trim() ?? '');

/** In m/s. Few runners hold 3:00 /km for a fifth of an outing, and few riders stay under it. */
const RIDING_SPEED = 5.5;
const STANDING_SPEED = 0.5;

function minuteSpeeds(fixes: Fix[]): number[] {
  const speeds: number[] = [];
  let from: Fix | undefined;
  for (const fix of fixes.filter(isUsableFix)) {
    from ??= fix;
    if (fix.t - from.t < MINUTE_MS) continue;
    speeds.push(haversineM(from, fix) / secondsBetween(from, fix));
    from = fix;
  }
  return speeds;
}

/** Judged by the faster minutes, since climbs and stops bring a rider's average down to a runner's. */
export function typeFromSpeed(outing: Outing): 'Run' | 'Ride' {
  const speeds = outing.segments
    .flatMap(minuteSpeeds)
    .filter(speed => speed > STANDING_SPEED)
    .sort((a, b) => a - b);
  const speed =
    speeds[Math.floor(speeds.length * 0.8)] ??
    (outing.distanceM ?? 0) / (outing.movingSec || Infinity);
  return speed > RIDING_SPEED ? 'Ride' : 'Run';
}
