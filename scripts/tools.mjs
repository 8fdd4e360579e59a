// Jobs that get ready what the tests and benchmarks need beyond the packages.

/** Compilers and jest make much garbage, and run a tenth faster with more room for it. */
export const ROOMY = { NODE_OPTIONS: '--max-semi-space-size=128' };

export const sqlite = {
  run: `node -e "try { require('better-sqlite3')(':memory:') } catch { process.exit(1) }" || npm rebuild better-sqlite3`,
  // Where it has to be compiled, this takes half as long as the default, and runs nearly as fast.
  env: { CFLAGS: process.env.CFLAGS ?? '-O1' },
};

export const chromium = { run: 'node scripts/installChromium.mjs', cores: 0 };

export const webBuild = { run: 'node scripts/buildWeb.mjs', env: ROOMY };

export const serverBuild = { run: 'node scripts/buildServer.mjs' };
