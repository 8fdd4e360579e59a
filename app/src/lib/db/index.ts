import { openDatabaseAsync } from 'expo-sqlite';
import { createDatabase } from './database';
import { MIGRATIONS } from './migrations';

export const database = createDatabase(
  () => openDatabaseAsync('endurance-quest.db'),
  MIGRATIONS,
);

export const { read, transact } = database;
