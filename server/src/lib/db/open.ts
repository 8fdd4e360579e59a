import { readMigrationFiles } from 'drizzle-orm/migrator';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Logger } from '../logger';
import { MIGRATIONS_DIR } from '../paths';
import { RATE_LIMITS_DDL } from '../rateLimits';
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
