import { parseArgs } from 'node:util';
import { DrizzleQueryError } from 'drizzle-orm';
import { VERSION } from './lib/paths';
import { readSettings } from './lib/settings';

const HELP = `Usage: endurance-quest-tracker [command] [options]

With no command, serves the API and the app until it is stopped.

Commands:
  backup FILE           Write the whole database to a new file
  restore FILE          Load a backup into an empty database, embedded or PostgreSQL
  mark-restored         Tell phones to sync afresh, after a restore made with other tools
  reset-password EMAIL  Give an athlete a new password, and print it
  strava-webhook [status|subscribe|unsubscribe]
                        Manage the subscription to Strava's events

Options:
  --api-only     Serve the API without the app
  -h, --help     Print this text
  -v, --version  Print the version

Settings are environment variables. The main ones:
  PORT, HOST    Where to listen (3000, 127.0.0.1)
  PUBLIC_URL    The address at which athletes reach the server
  DATA_DIR      The folder of the embedded database (${readSettings({}).DATA_DIR})
  DATABASE_URL  Use PostgreSQL instead
  SMTP_URL      The mail server, for password reset
  STRAVA_CLIENT_ID, STRAVA_CLIENT_SECRET
docs/server.md has them all.`;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'api-only': { type: 'boolean', default: false },
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean', short: 'v' },
    },
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(VERSION);

  // The server's code is loaded only when it is needed, so that --help is quick.
  const settings = readSettings(process.env);
  if (positionals.length > 0) {
    const { operate } = await import('./commands/operate');
    return console.log(await operate(settings, positionals));
  }
  const { serve } = await import('./commands/serve');
  await serve(settings, values['api-only']);
}

main().catch(failure => {
  // A failed query's own message lists its parameters.
  const error = failure instanceof DrizzleQueryError ? failure.cause : failure;
  console.error(error.message || error.code);
  process.exit(1);
});
