import { readMigrationFiles } from 'drizzle-orm/migrator';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Logger } from '../logger';
import { MIGRATIONS_DIR } from '../paths';
import type { Settings } from '../settings';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';
import type { Database } from './types';

export const openDatabase = async (
  { DATABASE_URL, DATABASE_POOL_SIZE, DATA_DIR }: Settings,
  logger: Logger,
): Promise<Database> =>
  DATABASE_URL
    ? openPostgres(DATABASE_URL, DATABASE_POOL_SIZE, logger)
    : openEmbedded(DATA_DIR, logger);

/** Unlogged, so that counting a request waits for no disk; in a schema that backups leave out. */
const RATE_LIMITS_DDL = `
  create schema if not exists limits;
  create unlogged table if not exists limits.counts (
    key varchar(255) primary key, points integer not null, expire bigint
  )`;

const config = { migrationsFolder: MIGRATIONS_DIR };

export const migrationCount = (): number => readMigrationFiles(config).length;

/** Applies the first `count` migrations, or all of them. */
export const migrate = (database: Database, count?: number): Promise<void> =>
  database.exclusively(async () => {
    await new PgDialect().migrate(
      readMigrationFiles(config).slice(0, count),
      database.db._.session as Parameters<PgDialect['migrate']>[1],
      config,
    );
    await database.query({ text: RATE_LIMITS_DDL });
  });
