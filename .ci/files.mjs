// Checks the readers against real files and the totals that they state.
// Usage: npx tsx .ci/files.mjs FOLDER, where FOLDER/files holds expected.json and the files.
import assert from 'node:assert/strict';
import { createReadStream, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readActivityFile } from '../server/src/lib/imports/files/activityFile.ts';
import { readUpload } from '../server/src/lib/imports/files/readUpload.ts';

const folder = join(process.argv[2], 'files');
const SPORTS = { running: 'run', cycling: 'ride' };

const near = (actual, expected, within, what) =>
  assert.ok(
    Math.abs(actual - expected) <= within,
    `${what} is ${actual}, not ${expected}`,
  );

function checkEntry(entry, sport, stated) {
  if (!sport) {
    assert.equal(entry.outcome, 'unsupported');
    assert.match(entry.reason, new RegExp(stated.statedSport.split('/')[0]));
    assert.equal(entry.startedAt, stated.start);
    return;
  }
  const { activity } = entry;
  assert.ok(activity, entry.reason);
  assert.equal(activity.sport, sport);
  assert.equal(activity.startedAt, stated.start);
  const elapsedMs = Date.parse(activity.endedAt) - Date.parse(stated.start);
  near(elapsedMs / 1000, stated.elapsedSec, 0.01, 'elapsed time');
  if (stated.timerSec !== null)
    near(activity.movingSec, stated.timerSec, 0.01, 'moving time');
  if (stated.distanceM === null) assert.ok(activity.distanceM > 0);
  else near(activity.distanceM, stated.distanceM, 0.01, 'distance');
}

async function check(name, expected) {
  const path = join(folder, name);
  const entries = [];
  for await (const step of readUpload({ path, name })) entries.push(...step);

  const sessions = expected.sessions ?? [expected];
  assert.equal(entries.length, sessions.length);
  if (expected.sport === 'route only') {
    assert.equal(entries[0].outcome, 'unsupported');
    assert.match(entries[0].reason, /a route, not an activity/);
    return;
  }
  const single = { run: 'run', ride: 'ride', unstated: 'run' }[expected.sport];
  sessions.forEach((stated, index) =>
    checkEntry(entries[index], single ?? SPORTS[stated.statedSport], stated),
  );
  if (expected.sport === 'unstated') assert.match(entries[0].note, /speed/);
  for (const { activity } of entries.filter(entry => entry.activity))
    assert.equal(activity.polyline !== null, expected.gpsPoints > 0);

  const { outings } = await readActivityFile(createReadStream(path), () => {});
  const fixes = outings.flatMap(outing => outing.segments.flat());
  assert.equal(fixes.length, expected.gpsPoints);
}

const files = Object.entries(
  JSON.parse(readFileSync(join(folder, 'expected.json'), 'utf8')),
);
let failed = 0;
for (const [name, expected] of files) {
  try {
    await check(name, expected);
    console.log(`ok    ${name}`);
  } catch (error) {
    failed++;
    console.log(`FAIL  ${name}: ${error.message}`);
  }
}
console.log(`files: ${files.length - failed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
