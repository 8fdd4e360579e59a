import { changeTables } from './changes';
import { dataTables } from './data';
import { goalTables } from './goals';
import { monthTotalsTable } from './monthTotals';
import { originIndex } from './origins';
import { cutTables, logTables, recorderTables } from './recorder';
import { titleTables } from './titles';
import { twinTables } from './twins';

/** One entry per released format, in order. Add an entry; never change one. */
export const MIGRATIONS: readonly string[] = [
  [dataTables, recorderTables],
  [
    logTables,
    changeTables,
    titleTables,
    twinTables,
    goalTables,
    cutTables,
    monthTotalsTable,
    originIndex,
  ],
].map(parts => parts.join('; '));
