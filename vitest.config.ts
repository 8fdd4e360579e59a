import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const files = ['core', 'server', 'utils'].flatMap(folder =>
  readdirSync(new URL(`${folder}/test`, import.meta.url), { recursive: true })
    .filter(name => name.endsWith('.test.ts'))
    .map(name => `${folder}/test/${name.replaceAll('\\', '/')}`),
);

// Loading the server and PGlite takes seconds, so files share a process unless they replace modules or the clock.
const needsOwnProcess = file =>
  /\bvi\.(mock|useFakeTimers|stub|spyOn)/.test(
    readFileSync(new URL(file, import.meta.url), 'utf8'),
  );

// CI runs the tests on both databases. These run no statement that the others don't, so one database is enough:
// PostgreSQL where it matters that it is quicker.
const LEFT_OUT = {
  postgres: [
    /^core\//,
    /^server\/test\/(command|embedded|expeditions|folderLock|gazetteer|pacing|routing|secrets)\.test/,
  ],
  embedded: [
    /^utils\/test\/(?!(goals|stores\.property|twins|twoPhones)\.)/,
    /^server\/test\/files\/(?!(revisions|upload)\.)/,
    /^server\/test\/strava\/(following|outings|paging|rows|setbacks)\./,
  ],
};

const project = (name, isolate, mode) => ({
  extends: true,
  test: {
    name,
    isolate,
    // A process for one file ends before optimising PGlite has paid.
    execArgv: isolate ? ['--liftoff-only'] : [],
    include: files
      .filter(file => needsOwnProcess(file) === isolate)
      .filter(file => !LEFT_OUT[mode]?.some(names => names.test(file))),
  },
});

export default defineConfig(({ mode }) => ({
  resolve: {
    alias: { '~': fileURLToPath(new URL('app/src', import.meta.url)) },
  },
  test: {
    projects: [project('shared', false, mode), project('alone', true, mode)],
    globalSetup: 'server/test/support/buildFirst.ts',
    setupFiles: ['core/test/seed.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
}));
