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

// These run no statement that the others don't, so PostgreSQL would only repeat them.
const SAME_ON_POSTGRES = [
  /^core\//,
  /^utils\/test\/(?!(goals|stores\.property|twins|twoPhones)\.)/,
  /\/(command|embedded|expeditions|folderLock|gazetteer|pacing|routing|secrets)\.test/,
  /\/files\/(?!(databaseRestart|revisions|upload)\.)/,
  /\/strava\/(following|outings|paging|rows|setbacks)\./,
];

const project = (name, isolate, mode) => ({
  extends: true,
  test: {
    name,
    isolate,
    include: files
      .filter(file => needsOwnProcess(file) === isolate)
      .filter(
        file =>
          mode !== 'postgres' ||
          !SAME_ON_POSTGRES.some(same => same.test(file)),
      ),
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
