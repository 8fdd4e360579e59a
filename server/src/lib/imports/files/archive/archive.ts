import { readActivityFile } from '../activityFile';
import {
  entryFor,
  type Kind,
  kindOf,
  otherSport,
  sportOf,
  TOO_BIG_TO_READ,
  unreadable,
} from '../entries';
import type { Outing } from '../outing';
import { Unreadable } from '../problems';
import { plainWords, stravaTypeOf } from '../sports';
import type { Parts, Reading, Step } from '../upload';
import type { NamedFile } from '../zip';
import { type CsvRow, readTable, type Table } from './csv';
import { mergeRow, startOf, wholeFile } from './merge';
import { type RowReader, rowReader, stravaIdOf } from './rows';

/** A file as the CSV names it, if it is there. */
type FindFile = (name: string) => NamedFile | undefined;

type Archive = Reading &
  Table & { listName: string; find: FindFile; reader: RowReader };

interface RowTrack {
  outings: Outing[];
  missing?: boolean;
  damage?: string;
}

async function trackOf(
  { find, allowance }: Archive,
  { file }: CsvRow,
  oversized: boolean,
): Promise<RowTrack> {
  if (file === '' || file === '#error#') return { outings: [] };
  if (oversized) return { outings: [], damage: TOO_BIG_TO_READ };
  const track = find(file);
  if (!track) return { outings: [], missing: true };
  try {
    return await readActivityFile(track.open(), allowance);
  } catch (error) {
    return { outings: [], damage: unreadable(file, error).reason };
  }
}

/** The athlete's word on Strava outranks the mode that the watch was in. Null if it can't be read. */
function kindInRow({ language }: Archive, { type: name }: CsvRow): Kind | null {
  if (name === '') return null;
  const type = language === 'english' ? plainWords(name) : stravaTypeOf(name);
  if (type === null && language === 'unknown') return null;
  return { type: type ?? 'Other', name };
}

function kindInTrack(track: Outing): Kind {
  if (track.startMs !== null) return kindOf(track);
  throw new Unreadable(
    "Its sport can't be read, and it has no track to tell it. Set Strava to English and request the archive again.",
  );
}

function noteOn(
  row: CsvRow,
  { distanceM, segments }: Outing,
  isTrackMissing = false,
): string | undefined {
  if (distanceM === null && segments.length === 0)
    return 'Its row states no distance, and it has no track to tell one.';
  return isTrackMissing
    ? `No route: ${row.file} is not in the upload.`
    : undefined;
}

async function readRow(
  archive: Archive,
  row: CsvRow,
  oversized: boolean,
): Promise<Step> {
  const { reader, listName } = archive;
  const key = String(row.number);
  const label = row.title || row.file || listName;
  const step: Step = [];
  try {
    if (row.overflows)
      throw new Unreadable('It has more cells than the header.');
    const externalId = stravaIdOf(row);
    const starts = reader.starts(row.date);
    const named = kindInRow(archive, row);
    if (named && !sportOf(named)) {
      const startMs = starts.length === 1 ? (starts[0] ?? null) : null;
      return [{ key, ...otherSport(named, label, startMs) }];
    }
    const totals = reader.totals(row);
    const { outings, missing, damage } = await trackOf(archive, row, oversized);
    if (damage)
      step.push({
        key: `${key}:file`,
        outcome: 'unreadable',
        title: row.file,
        reason: `${damage} Its activity is taken from activities.csv alone, with no route.`,
      });
    const track = wholeFile(outings);
    const { startMs, hiddenStart } = startOf(row, starts, track);
    const outing = mergeRow(row, totals, startMs, track);
    step.push(
      entryFor(outing, named ?? kindInTrack(track), {
        key,
        label,
        origin: 'archive',
        externalId,
        hiddenStart,
        note: noteOn(row, outing, missing),
      }),
    );
  } catch (error) {
    const leftOut = unreadable(label, error);
    const reason = `Row ${row.number} of ${listName}: ${leftOut.reason}`;
    step.push({ key, ...leftOut, reason });
  }
  return step;
}

/** Reads `activities.csv` and, one at a time, the files that its runs and rides name. */
export async function* archiveParts(
  list: NamedFile,
  find: FindFile,
  reading: Reading,
): Parts {
  const table = await readTable(list);
  const archive = {
    ...reading,
    ...table,
    listName: list.name,
    find,
    reader: rowReader(table.rows),
  };
  for (const row of table.rows)
    yield async oversized => {
      const file = find(row.file) ? row.file : undefined;
      const step = await readRow(archive, row, oversized);
      return step.map(entry => ({ ...entry, file }));
    };
}
