// The server on the local network, and the bundler for a development build that points at it.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { ROOT } from './shell.mjs';

const address = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
const {
  PORT = '3000',
  HOST = '0.0.0.0',
  PUBLIC_URL = address && `http://${address}:${PORT}`,
} = process.env;
if (!PUBLIC_URL) {
  console.error(
    'This computer is on no network that a phone could reach. Connect it, or set PUBLIC_URL.',
  );
  process.exit(1);
}

const start = (args, cwd, env, input) =>
  spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: [input, 'inherit', 'inherit'],
  });

const children = [
  start(
    ['--import', 'tsx', 'server/src/index.ts', '--api-only'],
    ROOT,
    { PORT, HOST, PUBLIC_URL },
    'ignore',
  ),
  start(
    [join(ROOT, 'node_modules/expo/bin/cli'), 'start', '--dev-client'],
    join(ROOT, 'app'),
    {
      APP_VARIANT: 'development',
      EXPO_PUBLIC_SERVER_URL: PUBLIC_URL,
      EXPO_NO_TELEMETRY: '1',
    },
    'inherit',
  ),
];

const stopAll = () => children.forEach(child => child.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopAll);
for (const child of children) {
  child.on('exit', code => {
    process.exitCode ||= code ?? 0;
    stopAll();
  });
}
