// Every check. `npm test -- lint unit` runs only the steps named.
import { runSideBySide } from './lanes.mjs';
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

const TESTS = ['unit', 'phone', 'browser'];

const chosen =
  process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STEPS);
const unknown = chosen.find(name => !Object.hasOwn(STEPS, name));
if (unknown) {
  console.error(
    `There is no step "${unknown}". The steps are: ${Object.keys(STEPS).join(', ')}.`,
  );
  process.exit(2);
}

if (chosen.some(name => TESTS.includes(name))) prepareTestTools();

const commandsOf = names => names.flatMap(name => STEPS[name]);
const failed = await runSideBySide({
  front: commandsOf(chosen.filter(name => TESTS.includes(name))),
  behind: commandsOf(chosen.filter(name => !TESTS.includes(name))),
});
console.log(
  failed.length ? `\nFailed:\n${failed.join('\n')}` : '\nEvery step passed.',
);
process.exit(failed.length ? 1 : 0);
