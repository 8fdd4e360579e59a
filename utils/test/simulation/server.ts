import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { operate } from '../../../server/src/commands/operate';
import { bundled } from '@eqt/server/lib/paths';
import { readSettings } from '../../../server/src/lib/settings';
import { freshStorage } from '../../../server/test/support/storage';

/** The real server in a process of its own, which can be killed mid-request. */
export async function startMortalServer() {
  let storage = await freshStorage();
  let child;

  async function start(PORT) {
    const env = {
      PATH: process.env.PATH,
      ...storage.env,
      PORT,
      RATE_LIMIT_FACTOR: '1000',
      LOG_LEVEL: 'error',
    };
    child = spawn(process.execPath, [await bundled('index'), '--api-only'], {
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const [output] = await once(child.stdout, 'data');
    child.stdout.pipe(process.stdout);
    return /http:\S+/.exec(String(output))[0];
  }

  async function kill() {
    child.kill('SIGKILL');
    await once(child, 'exit');
  }

  const command = (...args) => operate(readSettings(storage.env), args);
  const backupIn = ({ env }) => join(env.DATA_DIR, 'backup');

  const url = await start('0');
  const server = {
    url,
    ready: Promise.resolve(),
    killAndRestart(meanwhile = async () => {}) {
      return (server.ready = server.ready
        .then(kill)
        .then(meanwhile)
        .then(() => start(new URL(url).port)));
    },
    backUp: () =>
      server.killAndRestart(() => command('backup', backupIn(storage))),
    restore: () =>
      server.killAndRestart(async () => {
        const lost = storage;
        storage = await freshStorage();
        await command('restore', backupIn(lost));
        await lost.remove();
      }),
    async close() {
      await server.ready.then(kill);
      await storage.remove();
    },
  };
  return server;
}
