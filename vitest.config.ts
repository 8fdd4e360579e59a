import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: { '~': fileURLToPath(new URL('app/src', import.meta.url)) },
  },
  test: {
    include: ['{core,server,utils}/test/**/*.test.ts'],
    setupFiles: ['core/test/seed.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
