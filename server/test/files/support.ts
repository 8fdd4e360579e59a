import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { northward } from '@eqt/utils/files/course';
import { onTestFinished } from 'vitest';
import { readUpload } from '../../src/lib/imports/files/readUpload';

export const START = Date.parse('2026-07-04T06:00:00Z');
export const HOUR = 3_600_000;

/** 1,800 m in ten minutes, unless told otherwise. */
export const line = (course = {}) =>
  northward({ startMs: START, seconds: 600, speed: 3, ...course });

export const row = (n = 0, changes = {}) => ({
  id: 20900000001 + n,
  startMs: START + n * 24 * HOUR,
  title: `Outing ${n}`,
  type: 'Run',
  elapsedSec: 600,
  movingSec: 590,
  distanceM: 1812.4,
  elevGainM: 40.5,
  ...changes,
});

export function upload(name, content) {
  const path = join(tmpdir(), `eqt-file-${crypto.randomUUID()}`);
  onTestFinished(() => rmSync(path));
  writeFileSync(path, content);
  return { path, name };
}

export async function collect(steps) {
  const entries = [];
  for await (const step of steps) entries.push(...step);
  return entries;
}

export const read = (name, content) =>
  collect(readUpload(upload(name, content)));
