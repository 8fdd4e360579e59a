import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

// Every file that the server reads beside its own code. The bundle, in server/dist/bin, lies as deep as this file.
const fromRoot = (path: string): string =>
  fileURLToPath(new URL(`../../../${path}`, import.meta.url));

export const MIGRATIONS_DIR = fromRoot('server/drizzle');
export const FILE_READER_PATH = fromRoot(
  import.meta.url.endsWith('.js')
    ? 'server/dist/bin/worker.js'
    : 'server/src/lib/imports/files/workerFromSource.mjs',
);
export const WEB_DIR = fromRoot('app/dist');

export const { version: VERSION } = JSON.parse(
  readFileSync(fromRoot('package.json'), 'utf8'),
) as { version: string };
