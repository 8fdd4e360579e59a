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

const project = (name, isolate) => ({
  extends: true,
  test: {
    name,
    isolate,
    include: files.filter(file => needsOwnProcess(file) === isolate),
  },
});

export default defineConfig({
  resolve: {
    alias: { '~': fileURLToPath(new URL('app/src', import.meta.url)) },
  },
  test: {
    projects: [project('shared', false), project('alone', true)],
    setupFiles: ['core/test/seed.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
