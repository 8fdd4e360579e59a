import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const APP_FOLDER = fileURLToPath(new URL('../../app/', import.meta.url));
const CLI = createRequire(APP_FOLDER).resolve('expo/bin/cli');

/** Runs Expo's command in the app's folder, offline and with no build settings but those given. */
export async function runExpo(
  args: string[],
  settings: Record<string, string> = {},
): Promise<string> {
  const inherited = Object.entries(process.env).filter(
    ([name]) => !/^(APP_|EXPO_|GOOGLE_MAPS_|NODE_ENV$)/.test(name),
  );
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [CLI, ...args],
    {
      cwd: APP_FOLDER,
      maxBuffer: 2 ** 26,
      env: {
        ...Object.fromEntries(inherited),
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ...settings,
      },
    },
  );
  return stdout;
}
