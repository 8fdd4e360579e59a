import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setPriority } from 'node:os';
import { EXPO_ENV, ROOT } from './shell.mjs';

/** A command behind the scenes gives way to the tests, and prints only when it has ended. */
async function succeeds(command, behind) {
  const started = Date.now();
  if (!behind) console.log(`\n$ ${command}`);
  const child = spawn(command, {
    shell: true,
    cwd: ROOT,
    env: { ...process.env, ...EXPO_ENV },
    stdio: ['ignore', ...Array(2).fill(behind ? 'pipe' : 'inherit')],
  });
  const output = [];
  if (behind) {
    setPriority(child.pid, 15);
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', chunk => output.push(chunk));
  }
  const [status] = await once(child, 'close');
  if (behind) console.log(`\n$ ${command}\n${Buffer.concat(output)}`);
  console.log(`(${Math.round((Date.now() - started) / 1000)} s: ${command})`);
  return status === 0;
}

async function failuresOf(commands, behind) {
  const failed = [];
  for (const command of commands)
    if (!(await succeeds(command, behind))) failed.push(command);
  return failed;
}

/** Runs the `front` commands in turn, and the `behind` ones on the cores that those leave idle. Gives those that failed. */
export const runSideBySide = async ({ front, behind }) =>
  (
    await Promise.all([failuresOf(front, false), failuresOf(behind, true)])
  ).flat();
