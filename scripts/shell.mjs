import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a fixed command line from the root, and says whether it succeeded. */
export function attempt(command, { env, ...options } = {}) {
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    cwd: ROOT,
    env: { ...process.env, ...env },
    ...options,
  });
  return status === 0;
}

export function run(command, options) {
  if (attempt(command, options)) return;
  console.error(`Failed: ${command}`);
  process.exit(1);
}
