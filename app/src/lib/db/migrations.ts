import { changeTables } from '../data/changeTables';
import { dataTables } from '../data/tables';
import { titleTables } from '../history/tables';
import { monthTotalsTable } from '../quests/monthTotals';
import { goalTables } from '../quests/tables';
import { cutTables, recorderTables } from '../recorder/tables';
import { twinTables } from '../twins/tables';

/** One entry per released format, in order. Add an entry; never change one. */
export const MIGRATIONS: readonly string[] = [
  `${dataTables}; ${recorderTables}`,
  `ALTER TABLE recordings ADD COLUMN memory TEXT;
   CREATE TABLE recording_log (
     recording INTEGER NOT NULL REFERENCES recordings (key) ON DELETE CASCADE,
     entry TEXT NOT NULL
   );
   CREATE INDEX recording_log_by_recording ON recording_log (recording)`,
  changeTables,
  titleTables,
  twinTables,
  goalTables,
  cutTables,
  monthTotalsTable,
];
