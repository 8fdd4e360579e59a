import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { startServer } from '../express/server';
import { WEB_DIR } from '../lib/paths';
import type { Settings } from '../lib/settings';

export async function serve(
  settings: Settings,
  apiOnly: boolean,
): Promise<void> {
  if (!apiOnly && !existsSync(join(WEB_DIR, 'index.html'))) {
    throw new Error(
      'The app has not been built. Run `npm start`, or pass --api-only.',
    );
  }
  // Not `once`: npm passes on a Ctrl-C that the terminal has already delivered.
  const asked = new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  const { url, close } = await startServer({
    settings,
    webDir: apiOnly ? undefined : WEB_DIR,
  });
  console.log(`Endurance Quest Tracker is listening at ${url}`);
  await asked;
  await close();
  process.exit(0);
}
