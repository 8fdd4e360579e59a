import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { bundled } from '../../src/lib/paths';

const COMMAND = await bundled('index');

type Env = Record<string, string | undefined>;

type Ending = { code: number | null; output: string };

export type ServerProcess = {
  url: string;
  stop(signal?: NodeJS.Signals): Promise<Ending>;
};

function launch(
  script: string,
  args: string[],
  env: Env,
): { child: ChildProcess; ended: Promise<Ending> } {
  const loader = script.endsWith('.ts') ? ['--import=tsx'] : [];
  const child = spawn(process.execPath, [...loader, script, ...args], {
    // Only the given settings reach it, whatever the shell has set.
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  let output = '';
  child.stdout.on('data', text => (output += text));
  child.stderr.on('data', text => (output += text));
  const orphaned = (): boolean => child.kill('SIGKILL');
  process.once('exit', orphaned);
  const ended = once(child, 'close').then(([code]) => {
    process.off('exit', orphaned);
    return { code, output };
  });
  return { child, ended };
}

/** Runs the `endurance-quest-tracker` command to its end. */
export const runCommand = (args: string[], env: Env = {}): Promise<Ending> =>
  launch(COMMAND, args, env).ended;

/** A server in a process of its own: the real command, or a script that prints its address likewise. */
export async function spawnServer(
  env: Env,
  script = COMMAND,
): Promise<ServerProcess> {
  const { child, ended } = launch(script, ['--api-only'], env);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout!.on('data', text => {
      const [, address] = /listening at (\S+)/.exec(String(text)) ?? [];
      if (address) resolve(address);
    });
    ended.then(({ output }) => reject(new Error(output)));
  });
  return {
    url,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
