import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, expect, test } from 'vitest';
import { line } from '../../core/test/track/paths';

const REPLAY = fileURLToPath(new URL('../src/replay.ts', import.meta.url));
const folder = mkdtempSync(join(tmpdir(), 'replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

function replay(files) {
  for (const [name, text] of Object.entries(files))
    if (text !== null) writeFileSync(join(folder, name), text);
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', REPLAY, ...Object.keys(files)],
    { encoding: 'utf8', env: { ...process.env, INIT_CWD: folder } },
  );
}

test('prints a line of totals for each file, found from where the command was typed', () => {
  const run = seconds =>
    JSON.stringify({ sport: 'run', fixes: line(seconds, 4) });
  const { status, stdout } = replay({
    'a.json': run(250),
    'b.json': `\ufeff${run(500)}`,
  });
  expect(status).toBe(0);
  expect(
    stdout
      .trim()
      .split('\n')
      .map(text => JSON.parse(text)),
  ).toEqual([
    { distanceM: expect.closeTo(1000, 0), elevGainM: 0, movingSec: 250 },
    { distanceM: expect.closeTo(2000, 0), elevGainM: 0, movingSec: 500 },
  ]);
}, 30_000);

test.each([
  ['missing.json', null, /no such file/],
  ['track.gpx', '<gpx>', /not JSON/],
  [
    'bad.json',
    '{"sport":"run","fixes":[{"t":1,"lat":"46","lon":7}]}',
    /fixes\[0\]\.lat/,
  ],
])(
  'names the fault in %s',
  (name, text, fault) => {
    const { status, stdout, stderr } = replay({ [name]: text });
    expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
    expect(stderr).toContain(`${name}: `);
    expect(stderr).toMatch(fault);
  },
  30_000,
);
