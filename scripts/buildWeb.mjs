// Builds the browser app into app/dist.
import { join } from 'node:path';
import { EXPO_ENV, ROOT, run } from './shell.mjs';
import { buildIfChanged } from './stamp.mjs';

const SOURCES = [
  'app/src',
  'app/assets',
  'app/public',
  'app/index.ts',
  'app/app.config.ts',
  'app/metro.config.js',
  'app/minifier.js',
  'core/src',
];

await buildIfChanged('app/dist', SOURCES, () => {
  console.error('Building the app…');
  run(
    'node ../node_modules/expo/bin/cli export --platform web --output-dir dist',
    {
      cwd: join(ROOT, 'app'),
      env: { ...EXPO_ENV, EXPO_PUBLIC_SERVER_URL: '' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
});
