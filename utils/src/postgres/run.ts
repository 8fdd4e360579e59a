// Usage: tsx utils/src/postgres/run.ts COMMAND...
// Runs the command with TEST_DATABASE_URL pointing at a throw-away PostgreSQL.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startCluster } from './cluster';

const [command, ...args] = process.argv.slice(2);
if (!command) throw new Error('Name the command to run.');

const cluster = await startCluster();
try {
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: cluster.url },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => child.kill(signal));
  }
  const [code] = await once(child, 'exit');
  process.exitCode = code ?? 1;
} finally {
  await cluster.remove();
}
