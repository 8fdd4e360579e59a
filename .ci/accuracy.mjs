// Holds the track filter to its accuracy targets on real traces, clean and with a phone's noise.
// Usage: node .ci/accuracy.mjs FOLDER [SEED...], where FOLDER/gps holds score.mjs and traces/.
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const [folder, ...chosenSeeds] = process.argv.slice(2);
const seeds = chosenSeeds.length ? chosenSeeds : ['1', '2', '3', '4', '5'];
const replay = fileURLToPath(
  new URL('../utils/src/replay.ts', import.meta.url),
);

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

function score(seed) {
  const gps = join(folder, 'gps');
  const table = execFileSync(
    process.execPath,
    [
      join(gps, 'score.mjs'),
      join(gps, 'traces'),
      '--',
      process.execPath,
      '--import',
      import.meta.resolve('tsx'),
      replay,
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
