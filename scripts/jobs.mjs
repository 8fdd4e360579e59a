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
 * Runs the jobs and those that they need, side by side. A job waits for cores only behind those that
 * come before it. Gives those that failed, or could not start since another did.
 */
export async function runJobs(wanted) {
  const jobs = [...new Set(withNeeds(wanted))];
  const running = new Map();
  const passed = new Map();

  function start(job) {
    const ended = succeeds(job, wanted.length === 1).then(ok => {
      running.delete(job);
      passed.set(job, ok);
    });
    running.set(job, ended);
  }

  for (;;) {
    // More than there are, since every job spends some of its time waiting, and a long one must not start late.
    let free = availableParallelism() * 1.75;
    for (const job of jobs.filter(job => !passed.has(job))) {
      const isReady = (job.needs ?? []).every(need => passed.get(need));
      if (isReady && free > 0 && !running.has(job)) start(job);
      if (running.has(job)) free -= job.cores ?? 1;
    }
    if (running.size === 0) return jobs.filter(job => !passed.get(job));
    await Promise.race(running.values());
  }
}
