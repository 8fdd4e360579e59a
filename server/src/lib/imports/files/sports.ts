import { MINUTE_MS } from '@eqt/core/time';
import { haversineM } from '@eqt/core/geo/distance';
import { type Fix, isUsableFix, secondsBetween } from '@eqt/core/track/fix';
import anyAscii from 'any-ascii';
import type { Outing } from './outing';

/**
 * Devices and translations word sports freely, so words decide. The first match wins.
 * Each list runs through English, German, French, Spanish, Portuguese, Italian, Dutch, Indonesian, Russian, Japanese and Chinese.
 */
const WORDS: [string, RegExp[]][] = [
  [
    'Other',
    [
      /\be ?(bike|mtb|mountain|bik|fiets)|elect|elek|elet|listrik|электро|e ?バイク|[电電][动動助]/,
      /motor|hand ?(cycl|bike)|velomobi|wheelchair|silla|fauteuil|cadeira|rolstoel|horse/,
      /ski\b|skiing|skilauf|langlauf|eislauf|schuh|nordi(c|que) ?ski|raquet|sneeuwschoen|лыж|スキー|滑雪/,
    ],
  ],
  [
    'Ride',
    [
      /cycl|bik|ride\b|\bmtb\b|radfahr|rennrad|fahrt$|\bvelo\b|\b[vb]tt\b|gravel|bici|cicl|pedal|fiets|wielren|sepeda/,
      /вело|заезд|ライド|サイクリング|[骑騎][行乘]|自行[车車]/,
    ],
  ],
  [
    'Walk',
    [
      /walk|hik|spazier|wander|\bgehen|\bmarche|randonnee$|caminata|senderismo|excursion/,
      /caminhada|^trilha$|camminata|passeggiata|escursion|wandel|jalan|mendaki/,
      /ходьба|прогулка|поход|хайкинг|ウォー[キク]|ハイキング|[步健][行走]|徒步|[远遠]足/,
    ],
  ],
  [
    'Run',
    [
      /run|jog|treadmill|lauf|course a pied|course virtuelle|^course$|^trail$|carrera|correr/,
      /corrida|corsa|hardlo|\b(ber)?lari\b|бег|ラン(ニング)?$|跑/,
    ],
  ],
  [
    'Other',
    [
      /swim|schwimm|natat|natac|nuoto|zwem|renang|плав|水泳|スイム|游泳/,
      /ka[yj]ak|canoe|kanu|\brow|ruder|paddl|surf|sail|segel|boat|skat|snow|climbing|golf|tennis|ball|soccer/,
      /yoga|pilates|weight|strength|workout|crossfit|cardio|elliptical|stair|transition/,
      /driv|\b(car|bus|train|other)\b|flying|flight|plane|glid|^\d+$/,
    ],
  ],
];

export const plainWords = (name: string): string =>
  anyAscii(name)
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

/** Strava's English type for a sport's name in a file or a translated export; null if no word is known. */
export function stravaTypeOf(name: string): string | null {
  const spellings = [plainWords(name), name.trim().toLowerCase()];
  const isNamedBy = (pattern: RegExp): boolean =>
    spellings.some(words => pattern.test(words));
  return WORDS.find(([, patterns]) => patterns.some(isNamedBy))?.[0] ?? null;
}

export const statesSport = (name: string | null): name is string =>
  !/^(|generic|unknown|undefined|null)$/i.test(name?.trim() ?? '');

/** In m/s, for the fastest fifth of an outing. Between the outer two it could be a quick run or a slow ride. */
const SPEED = { clearlyRun: 3.2, likelierRide: 4.9, clearlyRide: 6.5 };
/** No rider is this fast for a fifth of an outing, or for half of it. */
const DRIVING = { fastestFifth: 17, median: 12.5 };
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
export function typeFromSpeed(outing: Outing): {
  type: 'Run' | 'Ride' | 'Drive';
  isClear: boolean;
} {
  const speeds = outing.segments
    .flatMap(minuteSpeeds)
    .filter(speed => speed > STANDING_SPEED)
    .sort((a, b) => a - b);
  const speed =
    speeds[Math.floor(speeds.length * 0.8)] ??
    (outing.distanceM ?? 0) / (outing.movingSec || Infinity);
  const median = speeds[Math.floor(speeds.length / 2)] ?? speed;
  if (speed > DRIVING.fastestFifth || median > DRIVING.median)
    return { type: 'Drive', isClear: true };
  return {
    type: speed > SPEED.likelierRide ? 'Ride' : 'Run',
    isClear: speed < SPEED.clearlyRun || speed > SPEED.clearlyRide,
  };
}
