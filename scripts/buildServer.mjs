// Bundles the server and its worker threads into server/dist/bin.
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './shell.mjs';
import { buildIfChanged } from './stamp.mjs';

const SOURCES = ['server/src', 'core/src', 'scripts/buildServer.mjs'];
// As deep as server/src/lib, so that the paths there hold in the bundle too.
const outdir = 'server/dist/bin';

await buildIfChanged(outdir, SOURCES, async () => {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(
    readFileSync(join(ROOT, 'package.json'), 'utf8'),
  );
  rmSync(join(ROOT, outdir), { recursive: true, force: true });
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
});
