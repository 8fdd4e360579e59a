import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { northward } from '@eqt/utils/files/course';
import { afterAll } from 'vitest';
import { readUpload } from '../../src/lib/imports/files/readUpload';

const folder = mkdtempSync(join(tmpdir(), 'eqt-files-'));
afterAll(() => rmSync(folder, { recursive: true }));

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

export function upload(name, content, includeWalks = false) {
  const path = join(folder, crypto.randomUUID());
  writeFileSync(path, content);
  return { path, name, includeWalks };
}

export async function collect(steps) {
  const entries = [];
  for await (const step of steps) entries.push(...step);
  return entries;
}

export const read = (name, content, includeWalks = false) =>
  collect(readUpload(upload(name, content, includeWalks)));
