import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from './database';

/** Without `useNewConnection`, the library hands back the one that it has, even if that is dead. */
export const openConnection = (name: string): Promise<Sql> =>
  openDatabaseAsync(name, { useNewConnection: true });
