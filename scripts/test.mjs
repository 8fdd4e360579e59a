// Every check. `npm test -- lint unit` runs only the steps named, and `npm test -- ci` adds those of CI.
import { availableParallelism } from 'node:os';
import { runJobs } from './jobs.mjs';
import { chromium, ROOMY, serverBuild, sqlite, webBuild } from './tools.mjs';

const names = process.argv.slice(2);
const inCi = names.includes('ci');

/** A test runner's share of the cores. */
const cores = Math.ceil(
  availableParallelism() / (inCi || !names.length ? 4 : 2),
);

const CYCLES =
  'npx dpdm --no-tree --no-warning --no-progress --exit-code circular:1';
const ON_POSTGRES = 'npx tsx utils/src/postgres/run.ts';

// The longest come first, so that the cores stay busy to the end.
const STEPS = {
  // Apart, so that no two workers compile the same files.
  phone: ['ios', 'android'].map(platform => ({
    run: `npm exec -w app -- jest --selectProjects ${platform} --maxWorkers ${cores}`,
    env: ROOMY,
    needs: [sqlite, serverBuild],
    cores,
  })),
  browser: [
    {
      // PostgreSQL gives each test its empty database sooner than the embedded one does.
      run: `${inCi ? `${ON_POSTGRES} ` : ''}npx playwright test -c e2e --workers ${cores + 1}`,
      needs: [webBuild, serverBuild, chromium],
      cores: cores + 1,
    },
  ],
  unit: [
    {
      run: `npx vitest run${inCi ? ' --mode embedded' : ''} --maxWorkers ${cores}`,
      needs: [sqlite, serverBuild],
      cores,
    },
  ],
  postgres: [
    {
      run: `${ON_POSTGRES} npx vitest run --mode postgres --maxWorkers ${cores}`,
      needs: [sqlite, serverBuild],
      cores,
    },
  ],
  bundles: [{ run: 'npx tsx utils/src/checkBundles.ts', env: ROOMY }],
  install: [{ run: 'node .ci/package.mjs', needs: [webBuild, serverBuild] }],
  real: [
    { run: 'node .ci/accuracy.mjs "$SHARED_DIR"' },
    { run: 'npx tsx .ci/files.mjs "$SHARED_DIR"', needs: [serverBuild] },
  ],
  lint: [
    { run: 'npx eslint --max-warnings 0 .', env: ROOMY },
    { run: 'npx prettier --check --log-level warn .', env: ROOMY },
    { run: 'node scripts/strings.mjs --check' },
  ],
  types: [
    { run: 'npx tsc -p app', env: ROOMY },
    { run: 'npx tsc', env: ROOMY },
  ],
  cycles: [
    { run: `${CYCLES} "{core,server,utils}/src/**/*.ts"` },
    { run: `${CYCLES} --tsconfig app/tsconfig.json "app/src/**/*.{ts,tsx}"` },
  ],
};

/** Whether a step runs without being named. */
const isUsual = name =>
  ({
    postgres: inCi,
    install: inCi,
    real: inCi && 'SHARED_DIR' in process.env,
  })[name] ?? true;

const unknown = names.find(
  name => name !== 'ci' && !Object.hasOwn(STEPS, name),
);
if (unknown) {
  console.error(
    `There is no step "${unknown}". The steps are: ${Object.keys(STEPS).join(', ')}.`,
  );
  process.exit(2);
}

const chosen = Object.keys(STEPS).filter(name =>
  inCi || !names.length ? isUsual(name) : names.includes(name),
);
const failed = await runJobs(chosen.flatMap(name => STEPS[name]));
console.log(
  failed.length
    ? `Failed, or not run:\n${failed.map(job => job.run).join('\n')}`
    : 'Every step passed.',
);
process.exitCode = failed.length ? 1 : 0;
