import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { EXPO_ENV, ROOT } from './shell.mjs';

/** Beside others, a job prints only when it has ended. */
async function succeeds({ run, env }, isAlone) {
  const started = Date.now();
  const child = spawn(run, {
    shell: true,
    cwd: ROOT,
    env: { ...process.env, ...EXPO_ENV, ...env },
    stdio: ['ignore', ...Array(2).fill(isAlone ? 'inherit' : 'pipe')],
  });
  const output = [];
  for (const stream of [child.stdout, child.stderr])
    stream?.on('data', chunk => output.push(chunk));
  const [status] = await once(child, 'close');
  const seconds = Math.round((Date.now() - started) / 1000);
  console.log(
    `${Buffer.concat(output)}${status === 0 ? 'Passed' : 'FAILED'} in ${seconds} s: ${run}\n`,
  );
  return status === 0;
}

const withNeeds = jobs =>
  jobs.flatMap(job => [...withNeeds(job.needs ?? []), job]);

/**
 * Runs the jobs and those that they need, side by side, as cores come free and in the order given.
 * Gives those that failed, or could not start since another did.
 */
export async function runJobs(wanted) {
  const waiting = new Set(withNeeds(wanted));
  const running = new Map();
  const passed = new Set();
  const failed = [];
  const coresOf = job => job.cores ?? 1;

  for (;;) {
    // One more, since every job spends some of its time waiting.
    let free = availableParallelism() + 1;
    for (const job of running.keys()) free -= coresOf(job);
    for (const job of waiting) {
      if (free <= 0 || job.needs?.some(need => !passed.has(need))) continue;
      waiting.delete(job);
      free -= coresOf(job);
      const ended = succeeds(job, wanted.length === 1).then(ok => {
        running.delete(job);
        return ok ? passed.add(job) : failed.push(job);
      });
      running.set(job, ended);
    }
    if (running.size === 0) return [...failed, ...waiting];
    await Promise.race(running.values());
  }
}
