// Holds the track filter to its accuracy targets on real traces, clean and with a phone's noise, and on real phones' rides.
// Usage: node .ci/accuracy.mjs FOLDER [SEED...], where FOLDER/gps holds score.mjs, traces/ and phone/.
import { execFileSync } from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';

const [folder, ...chosenSeeds] = process.argv.slice(2);
const seeds = chosenSeeds.length ? chosenSeeds : ['1', '2', '3', '4', '5'];
const gps = join(folder, 'gps');
const replay = [
  '--import',
  import.meta.resolve('tsx'),
  fileURLToPath(new URL('../utils/src/replay.ts', import.meta.url)),
];

// The column of the score's table, and the most that its median and its worst may be.
const LIMITS = {
  'clean distance %': [0, 0.4, 2],
  'clean ascent %': [1, 4.5, 20],
  'noisy distance %': [3, 0.6, 4],
  'noisy ascent %': [4, 25, 80],
  'noisy moving time %': [5, 0.5, 12],
  'standstill m': [6, 5, 50],
  'standstill ascent m': [7, 5, 5],
};

const PHONE_CLIMB_PER_KM = 5;

function score(seed) {
  const table = execFileSync(
    process.execPath,
    [
      join(gps, 'score.mjs'),
      join(gps, 'traces'),
      '--',
      process.execPath,
      ...replay,
    ],
    { encoding: 'utf8', env: { ...process.env, SEED: seed } },
  );
  const row = name =>
    table
      .match(new RegExp(`^${name} +(.+)`, 'm'))[1]
      .split(/ +/)
      .map(Number);
  return { medians: row('median'), worsts: row('worst') };
}

function phoneClimbPerKm() {
  const temp = mkdtempSync(join(tmpdir(), 'phone-rides-'));
  try {
    const paths = readdirSync(join(gps, 'phone')).map(name => {
      const path = join(temp, `${name}.json`);
      writeFileSync(path, gunzipSync(readFileSync(join(gps, 'phone', name))));
      return path;
    });
    const rides = execFileSync(process.execPath, [...replay, ...paths], {
      encoding: 'utf8',
    })
      .trim()
      .split('\n')
      .map(line => JSON.parse(line));
    const sum = key => rides.reduce((total, ride) => total + ride[key], 0);
    return (1000 * sum('elevGainM')) / sum('distanceM');
  } finally {
    rmSync(temp, { recursive: true });
  }
}

const climb = phoneClimbPerKm();
const isMet = climb <= PHONE_CLIMB_PER_KM;
if (!isMet) process.exitCode = 1;
console.log(
  `phone rides: ${climb.toFixed(1)} m of climb a km${isMet ? '' : ` MISSED (${PHONE_CLIMB_PER_KM})`}`,
);

console.log(['seed', ...Object.keys(LIMITS)].join(' | '));
for (const seed of seeds) {
  const { medians, worsts } = score(seed);
  const cells = Object.values(LIMITS).map(([column, median, worst]) => {
    const figures = `${medians[column]} / ${worsts[column]}`;
    if (medians[column] <= median && worsts[column] <= worst) return figures;
    process.exitCode = 1;
    return `${figures} MISSED (${median} / ${worst})`;
  });
  console.log([seed, ...cells].join(' | '));
}
