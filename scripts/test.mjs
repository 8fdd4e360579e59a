// Every check. `npm test -- lint unit` runs only the steps named.
import { attempt, EXPO_ENV } from './shell.mjs';
import { prepareTestTools } from './testTools.mjs';

const CYCLES =
  'npx dpdm --no-tree --no-warning --no-progress --exit-code circular:1';

const STEPS = {
  lint: [
    'npx eslint --max-warnings 0 .',
    'npx prettier --check --log-level warn .',
    'node scripts/strings.mjs --check',
  ],
  types: ['npx tsc', 'npx tsc -p app'],
  cycles: [
    `${CYCLES} "{core,server,utils}/src/**/*.ts"`,
    `${CYCLES} --tsconfig app/tsconfig.json "app/src/**/*.{ts,tsx}"`,
  ],
  unit: ['npx vitest run'],
  phone: ['npm exec -w app -- jest'],
  bundles: ['npx tsx utils/src/checkBundles.ts'],
  browser: ['npx playwright test -c e2e'],
};

const chosen =
  process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STEPS);
const unknown = chosen.find(name => !Object.hasOwn(STEPS, name));
if (unknown) {
  console.error(
    `There is no step "${unknown}". The steps are: ${Object.keys(STEPS).join(', ')}.`,
  );
  process.exit(2);
}

if (chosen.some(name => ['unit', 'phone', 'browser'].includes(name)))
  prepareTestTools();

const failed = chosen
  .flatMap(name => STEPS[name])
  .filter(command => {
    console.log(`\n$ ${command}`);
    return !attempt(command, { env: EXPO_ENV });
  });
console.log(
  failed.length ? `\nFailed:\n${failed.join('\n')}` : '\nEvery step passed.',
);
process.exit(failed.length ? 1 : 0);
