// What `npm test` leaves out: a PostgreSQL server, installs, and the real files in SHARED_DIR.
import { runSideBySide } from '../scripts/lanes.mjs';

// The file readers and the embedded database's own tests can't differ on PostgreSQL.
const ON_POSTGRES = [
  'npx tsx utils/src/postgres/run.ts npx vitest run',
  'server/test utils/test/stores.property utils/test/twoPhones utils/test/upgrade',
  '--exclude "**/{embedded,folderLock,gazetteer,secrets}.test.ts"',
  '--exclude "**/files/{archives,limits,realFaults,singleFiles,spreadsheets}.test.ts"',
].join(' ');

const ON_REAL_FILES = [
  'node .ci/accuracy.mjs "$SHARED_DIR"',
  'npx tsx .ci/files.mjs "$SHARED_DIR"',
];

const failed = await runSideBySide({
  front: [ON_POSTGRES, ...(process.env.SHARED_DIR ? ON_REAL_FILES : [])],
  behind: ['node .ci/package.mjs'],
});
if (failed.length) console.log(`\nFailed:\n${failed.join('\n')}`);
process.exit(failed.length ? 1 : 0);
