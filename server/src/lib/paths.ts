import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

// Every file that the server reads beside its own code. The bundle, in server/dist/bin, lies as deep as this file.
const fromRoot = (path: string): string =>
  fileURLToPath(new URL(`../../../${path}`, import.meta.url));

export const MIGRATIONS_DIR = fromRoot('server/drizzle');
/** A worker thread doesn't inherit the TypeScript loader, so a checkout starts it through a file that brings one. */
export const workerPath = (entry: string): string =>
  fromRoot(
    import.meta.url.endsWith('.js')
      ? `server/dist/bin/${basename(entry)}.js`
      : `server/src/lib/${entry}FromSource.mjs`,
  );
export const WEB_DIR = fromRoot('app/dist');

export const { version: VERSION } = JSON.parse(
  readFileSync(fromRoot('package.json'), 'utf8'),
) as { version: string };
