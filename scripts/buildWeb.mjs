// Builds the browser app into app/dist, unless that was built from these same sources.
import { createHash } from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { EXPO_ENV, ROOT, run } from './shell.mjs';

const FOLDERS = ['app/src', 'app/assets', 'app/public', 'core/src'];
const FILES = [
  'app/index.ts',
  'app/app.config.ts',
  'app/metro.config.js',
  'package-lock.json',
];
const STAMP = join(ROOT, 'app/dist/.sources');

const paths = FOLDERS.flatMap(folder =>
  readdirSync(join(ROOT, folder), { recursive: true }).map(name =>
    join(folder, name),
  ),
);
const hash = createHash('sha256');
for (const path of [...paths.sort(), ...FILES]) {
  if (statSync(join(ROOT, path)).isFile())
    hash.update(path).update(readFileSync(join(ROOT, path)));
}
const sources = hash.digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sources) {
  console.error('Building the app…');
  run(
    'node ../node_modules/expo/bin/cli export --platform web --output-dir dist',
    {
      cwd: join(ROOT, 'app'),
      env: { ...EXPO_ENV, EXPO_PUBLIC_SERVER_URL: '' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  writeFileSync(STAMP, sources);
}
