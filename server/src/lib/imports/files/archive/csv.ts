import { isUtf8 } from 'node:buffer';
import { buffer } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { atMost } from '../bytes';
import { FILE_LIMITS } from '../limits';
import { asProblem, Unreadable } from '../problems';
import type { NamedFile } from '../zip';
import { type Cells, type Layout, layoutOf, notStravas } from './columns';

export interface CsvRow extends Cells {
  /** As a spreadsheet numbers it. */
  number: number;
  /** It has more cells than the header, so its columns can't be trusted. */
  overflows: boolean;
}

export interface Table {
  language: Layout['language'];
  rows: CsvRow[];
}

/** Fewer cells than this above the header make a title or a note. */
const MIN_HEADINGS = 4;

/** Spreadsheets save with the separator of their language. The header has no other use for any of them. */
function separatorOf(bytes: Buffer): string {
  for (const line of bytes.toString('utf8', 0, 20_000).split(/[\r\n]+/)) {
    const found = [';', '\t', ',', '|'].find(
      separator =>
        line.split(separator).filter(cell => /\p{L}/u.test(cell)).length >=
        MIN_HEADINGS,
    );
    if (found) return found;
  }
  return ',';
}

const looksLikeActivity = ({ id, date }: Cells): boolean =>
  /^\d/.test(id) && /\d\d[:.]\d\d/.test(date);

/** Two columns are headed "Distance". Where they have changed places, their values show it. */
function withMetresLast(rows: CsvRow[]): CsvRow[] {
  const roughly = (cell: string): number => Number(cell.replace(',', '.'));
  const ratios = rows
    .map(row => roughly(row.shownKm) / roughly(row.metres))
    .filter(ratio => ratio > 0 && ratio < Infinity);
  const swapped = ratios.filter(ratio => ratio > 500 && ratio < 2000);
  return swapped.length > Math.max(1, ratios.length / 2)
    ? rows.map(row => ({ ...row, shownKm: row.metres, metres: row.shownKm }))
    : rows;
}

function tableOf(bytes: Buffer): Table {
  if (!isUtf8(bytes) || bytes.subarray(0, 2).includes(0))
    throw new Unreadable('It is not UTF-8 text. Save it as "CSV UTF-8".');
  const rows: CsvRow[] = [];
  let layout: Layout | undefined;
  let number = 0;
  parse(bytes, {
    bom: true,
    delimiter: separatorOf(bytes),
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    max_record_size: FILE_LIMITS.csvRowBytes,
    on_record(cells: string[]) {
      number++;
      const record = cells.map(cell => cell.trim());
      const filled = record.filter(Boolean).length;
      if (!layout)
        layout = filled < MIN_HEADINGS ? undefined : layoutOf(record);
      else if (filled > 0) {
        const overflows = record.slice(layout.width).some(Boolean);
        const row = { ...layout.pick(record), number, overflows };
        if (rows.push(row) > FILE_LIMITS.rows)
          throw new Unreadable(
            `It has more than ${FILE_LIMITS.rows.toLocaleString('en')} rows of activities. Split it and import the parts.`,
          );
      }
      return null;
    },
  });
  if (!layout) throw notStravas('it has no header row');
  // Columns that were placed by position alone must hold what Strava puts there.
  if (layout.language === 'unknown' && !rows.some(looksLikeActivity))
    throw notStravas("its rows don't begin with an id and a date");
  return { language: layout.language, rows: withMetresLast(rows) };
}

export async function readTable({ name, open }: NamedFile): Promise<Table> {
  try {
    return tableOf(await buffer(atMost(open(), FILE_LIMITS.csvBytes)));
  } catch (error) {
    const { message } = asProblem(error, 'It is damaged');
    throw new Unreadable(`${name} can't be read. ${message}`);
  }
}
