// Builds what the installed command needs: the server as one bundle, and the browser app.
import { readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { ROOT, run } from './shell.mjs';

// npm runs this for a pack and for an install from git, but also after an install in a checkout.
const { INIT_CWD = '', npm_command } = process.env;
if (
  ['install', 'ci'].includes(npm_command) &&
  resolve(INIT_CWD).startsWith(resolve(ROOT))
)
  process.exit();

run('node scripts/install.mjs && node scripts/buildWeb.mjs', {
  stdio: ['ignore', 2, 2],
});

const { build } = await import('esbuild');
const { dependencies } = JSON.parse(
  readFileSync(join(ROOT, 'package.json'), 'utf8'),
);
// As deep as server/src/lib, so that the paths there hold in the bundle too.
const outdir = join(ROOT, 'server/dist/bin');

rmSync(outdir, { recursive: true, force: true });
await build({
  absWorkingDir: ROOT,
  entryPoints: {
    index: 'server/src/index.ts',
    worker: 'server/src/lib/imports/files/worker.ts',
    finder: 'server/src/lib/places/finder.ts',
  },
  outdir,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // These bring native code or data files, or are loaded by name at run time, so npm installs them.
  external: Object.keys(dependencies),
  banner: {
    js: "#!/usr/bin/env node\nimport { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
  },
});
