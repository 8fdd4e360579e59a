import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

// Every file that the server reads beside its own code. The bundle, in server/dist/bin, lies as deep as this file.
const fromRoot = (path: string): string =>
  fileURLToPath(new URL(`../../../${path}`, import.meta.url));

export const MIGRATIONS_DIR = fromRoot('server/drizzle');

let built: Promise<unknown> | undefined;

/** A worker thread doesn't inherit the TypeScript loader, so a server that runs from source builds the bundle for it. */
export async function bundled(
  entry: 'index' | 'worker' | 'finder',
): Promise<string> {
  if (!import.meta.url.endsWith('.js'))
    await (built ??= promisify(execFile)(process.execPath, [
      fromRoot('scripts/buildServer.mjs'),
    ]));
  return fromRoot(`server/dist/bin/${entry}.js`);
}

export const WEB_DIR = fromRoot('app/dist');

export const { version: VERSION } = JSON.parse(
  readFileSync(fromRoot('package.json'), 'utf8'),
) as { version: string };
