import { dataTables } from '../data/tables';
import { recorderTables } from '../recorder/tables';

/** One entry per released format, in order. Add an entry; never change one. */
export const MIGRATIONS: readonly string[] = [
  `${dataTables}; ${recorderTables}`,
];
