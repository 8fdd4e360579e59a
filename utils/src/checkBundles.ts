// Exports the release bundles for iOS and Android, and checks what went into them.
import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from './expoCli';

const SERVER_URL = 'https://quests.example';
const HERMES_MAGIC = 'c61fbc03c103191f';
/** Hermes ships no compiler for Linux on Arm. There, the same modules are checked as JavaScript. */
const BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

const SHIPPED =
  /^\/(app\/(index\.ts|package\.json|src\/|assets\/)|core\/src\/)/;
const NOT_FOR_PHONES =
  /\.(web|test|bench)\.|demo|simulat|stand-?ins?\b|mock|fake/i;
/** Our own code must not look for these, even if nothing on a phone defines them. */
const TEST_HOOKS = /\bsimulator\b|globalThis\b|\bjest\b|NODE_ENV/;
const TEST_PACKAGES =
  /node_modules\/(jest[^/]*|@jest|@testing-library|better-sqlite3|fast-check|react-native-web)\//;
/** The date picker's Jalali plugin reads dayjs's Persian as it loads. */
const UNUSED_LANGUAGES =
  /\/(zod\/.*locales\/(?!en\.)|dayjs\/locale\/(?!(en|fa)\.))/;
/** Metro leaves nothing out, so this index would bring every function of the library along. */
const WHOLE_LIBRARY = /\/date-fns\/index\./;
const REQUIRED = [
  '/app/src/lib/locationTask.ts',
  '/app/src/lib/notifications/task.ts',
  '/app/src/lib/notifications/gateway.ts',
];

const isOurs = (source: string): boolean =>
  source.startsWith('/') && !source.includes('node_modules/');

async function check(platform: string, path: string): Promise<void> {
  const bundle = await readFile(path);
  const {
    sources,
    sourcesContent,
  }: Record<'sources' | 'sourcesContent', string[]> = JSON.parse(
    await readFile(`${path}.map`, 'utf8'),
  );
  const strays = sources.filter(source =>
    isOurs(source)
      ? !SHIPPED.test(source) || NOT_FOR_PHONES.test(source)
      : TEST_PACKAGES.test(source),
  );

  assert.deepEqual(strays, [], `${platform}: holds demo, test or browser code`);
  assert.deepEqual(
    sources.filter(
      (source, index) =>
        isOurs(source) && TEST_HOOKS.test(sourcesContent[index]!),
    ),
    [],
    `${platform}: holds a test hook`,
  );
  assert.deepEqual(
    REQUIRED.filter(source => !sources.includes(source)),
    [],
    `${platform}: lacks a background part`,
  );
  assert.deepEqual(
    sources.filter(source => UNUSED_LANGUAGES.test(source)),
    [],
    `${platform}: holds unused languages`,
  );
  assert.ok(
    !sources.some(source => WHOLE_LIBRARY.test(source)),
    `${platform}: holds all of date-fns`,
  );
  assert.ok(
    bundle.includes(SERVER_URL),
    `${platform}: ignores EXPO_PUBLIC_SERVER_URL`,
  );
  if (BYTECODE)
    assert.equal(
      bundle.toString('hex', 0, 8),
      HERMES_MAGIC,
      `${platform}: is not Hermes bytecode`,
    );

  const size = `${(bundle.length / 1e6).toFixed(1)} MB of ${BYTECODE ? 'Hermes bytecode' : 'JavaScript'}`;
  process.stdout.write(
    `${platform}: ${size} from ${sources.length} modules, with no demo or test code\n`,
  );
}

const folder = await mkdtemp(join(tmpdir(), 'endurance-quest-bundles-'));
try {
  const platforms = ['ios', 'android'];
  await runExpo(
    [
      'export',
      '--source-maps',
      // Each further worker has to warm Babel up again, on cores that the other checks need.
      '--max-workers=1',
      '--output-dir',
      folder,
      ...platforms.flatMap(platform => ['--platform', platform]),
      ...(BYTECODE ? [] : ['--no-bytecode']),
    ],
    { EXPO_PUBLIC_SERVER_URL: SERVER_URL },
  );
  const { fileMetadata } = JSON.parse(
    await readFile(join(folder, 'metadata.json'), 'utf8'),
  );
  for (const platform of platforms)
    await check(platform, join(folder, fileMetadata[platform].bundle));
} finally {
  await rm(folder, { recursive: true });
}
