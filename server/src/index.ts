import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { VERSION, WEB_DIR } from './lib/paths';
import { readSettings } from './lib/settings';

const { values } = parseArgs({
  options: {
    'api-only': { type: 'boolean' },
    help: { type: 'boolean' },
    version: { type: 'boolean' },
  },
});
if (values.version || values.help) console.log(VERSION);
else {
  const { startServer } = await import('./express/server');
  const server = await startServer({
    settings: readSettings(process.env),
    webDir:
      values['api-only'] || !existsSync(join(WEB_DIR, 'index.html'))
        ? undefined
        : WEB_DIR,
  });
  console.log(`Endurance Quest Tracker is at ${server.url}`);
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => server.close());
}
