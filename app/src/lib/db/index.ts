import { createDatabase } from './database';
import { MIGRATIONS } from './migrations';
import { openConnection } from './open';

export const database = createDatabase(
  () => openConnection('endurance-quest.db'),
  MIGRATIONS,
);

export const { read, transact } = database;
