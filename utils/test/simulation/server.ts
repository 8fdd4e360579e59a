import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { freshStorage } from '../../../server/test/support/storage';

/** The real server in a process of its own, which can be killed mid-request. */
export async function startMortalServer() {
  const storage = await freshStorage();
  let child;

  async function start(PORT) {
    const env = {
      PATH: process.env.PATH,
      ...storage.env,
      PORT,
      RATE_LIMIT_FACTOR: '1000',
      LOG_LEVEL: 'error',
    };
    child = spawn(
      process.execPath,
      ['--import', 'tsx', 'server/src/index.ts', '--api-only'],
      { env, stdio: ['ignore', 'pipe', 'inherit'] },
    );
    const [output] = await once(child.stdout, 'data');
    child.stdout.pipe(process.stdout);
    return /http:\S+/.exec(String(output))[0];
  }

  async function kill() {
    child.kill('SIGKILL');
    await once(child, 'exit');
  }

  const url = await start('0');
  const server = {
    url,
    ready: Promise.resolve(),
    killAndRestart() {
      server.ready = server.ready
        .then(kill)
        .then(() => start(new URL(url).port));
    },
    async close() {
      await server.ready.then(kill);
      await storage.remove();
    },
  };
  return server;
}
