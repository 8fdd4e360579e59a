import { existsSync } from 'node:fs';
import { emailSchema } from '@eqt/core/api/accounts';
import { findByEmail } from '../lib/accounts/email';
import { hashPassword, storePassword } from '../lib/accounts/passwords';
import { restoreBackup } from '../lib/backup/restore';
import { writeBackup } from '../lib/backup/write';
import { embeddedFolder } from '../lib/db/embedded';
import { openDatabase } from '../lib/db/open';
import type { Database } from '../lib/db/types';
import { beginNewEpoch } from '../lib/installation';
import { createLogger } from '../lib/logger';
import { randomToken } from '../lib/secrets';
import type { Settings } from '../lib/settings';
import { manageWebhook } from '../lib/imports/strava/webhook';

type Command = {
  operand?: string;
  run(database: Database, settings: Settings, operand: string): Promise<string>;
};

const COMMANDS: Record<string, Command> = {
  backup: {
    operand: 'FILE',
    run: async (database, settings, file) =>
      `Wrote ${await writeBackup(database, settings, file)} rows to ${file}`,
  },
  restore: {
    operand: 'FILE',
    run: async (database, settings, file) =>
      `Restored ${await restoreBackup(database, settings, file)} rows from ${file}`,
  },
  'mark-restored': {
    async run({ db }) {
      await beginNewEpoch(db);
      return 'Each phone will sync afresh, and send what it holds again.';
    },
  },
  'reset-password': {
    operand: 'EMAIL',
    async run({ db, transaction }, _settings, typed) {
      const email = emailSchema.safeParse(typed).data ?? '';
      const athlete = await findByEmail(db, email);
      if (!athlete) throw new Error(`No account has the address ${typed}.`);
      const password = randomToken().slice(0, 16);
      const passwordHash = await hashPassword(password);
      await transaction(tx => storePassword(tx, athlete.id, passwordHash));
      return `The new password of ${email} is ${password}`;
    },
  },
};

/** Runs one of the operator's commands, and gives the line to print. */
export async function operate(
  settings: Settings,
  [name = '', ...operands]: string[],
): Promise<string> {
  // The one command that needs no database, and so can run beside an embedded server.
  if (name === 'strava-webhook') return manageWebhook(settings, operands[0]);
  if (!Object.hasOwn(COMMANDS, name)) {
    throw new Error(`There is no command "${name}". Try --help.`);
  }
  const { operand, run } = COMMANDS[name]!;
  if (operands.length !== (operand ? 1 : 0)) {
    throw new Error(`Usage: endurance-quest-tracker ${name} ${operand ?? ''}`);
  }
  const { DATABASE_URL, DATA_DIR } = settings;
  const exists = DATABASE_URL || existsSync(embeddedFolder(DATA_DIR));
  if (!exists && name !== 'restore') {
    throw new Error(`There is no database in ${DATA_DIR}. Check DATA_DIR.`);
  }
  const database = await openDatabase(settings, createLogger(settings));
  return run(database, settings, operands[0]!).finally(database.close);
}
