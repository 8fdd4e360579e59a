import { gzipSync, strToU8, zipSync } from 'fflate';
import { type Language, LANGUAGES } from './languages';

export type FileContent = string | Uint8Array;

export interface ArchiveRow {
  id: number;
  startMs: number;
  title: string;
  /** Strava's English name. */
  type: string;
  description?: string;
  elapsedSec: number;
  movingSec: number;
  distanceM: number;
  elevGainM: number;
  /** Gzipped here if its name says so. Without content, it is named but missing. */
  file?: { name: string; content?: FileContent };
}

export interface CsvOptions {
  language?: keyof typeof LANGUAGES;
  /** 10 in the exports of 2019; later ones have from 86 to 104. */
  columns?: number;
}

const FIELDS = [
  'id',
  'date',
  'title',
  'type',
  'description',
  'elapsed',
  'distance',
  'file',
  'moving',
  'gain',
] as const;

/** Which heading stands over which column. */
function headingsAt(columns: number): Map<number, (typeof FIELDS)[number]> {
  const leading = [...FIELDS.slice(0, 7).entries()];
  if (columns === 10) return new Map([...leading, [9, 'file']]);
  return new Map([
    ...leading,
    [12, 'file'],
    [15, 'elapsed'],
    [16, 'moving'],
    [17, 'distance'],
    [20, 'gain'],
  ]);
}

/** The cells of `activities.csv`, header first. */
export function activitiesTable(
  rows: ArchiveRow[],
  { language = 'en', columns = 103 }: CsvOptions = {},
): string[][] {
  const { locale, headings, types }: Language = LANGUAGES[language];
  const dates = new Intl.DateTimeFormat(locale, {
    dateStyle: 'medium',
    timeStyle: 'medium',
    timeZone: 'UTC',
  });
  const km = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const fields = headingsAt(columns);
  const line = (cell: (at: number) => string): string[] =>
    Array.from({ length: columns }, (_, at) => cell(at));
  const header = line(at => {
    const field = fields.get(at);
    return (
      (field && headings.split('|')[FIELDS.indexOf(field)]) ??
      `Column ${at + 1}`
    );
  });
  const cellsOf = (row: ArchiveRow): string[] =>
    line(at => {
      const field = fields.get(at);
      if (!field) return '';
      const isExact = at > 12;
      return {
        id: () => String(row.id),
        date: () => dates.format(row.startMs),
        title: () => row.title,
        type: () => types[row.type] ?? row.type,
        description: () => row.description ?? '',
        elapsed: () => row.elapsedSec.toFixed(isExact ? 1 : 0),
        distance: () =>
          isExact ? row.distanceM.toFixed(1) : km.format(row.distanceM / 1000),
        file: () => row.file?.name ?? '',
        moving: () => row.movingSec.toFixed(1),
        gain: () => row.elevGainM.toFixed(1),
      }[field]();
    });
  return [header, ...rows.map(cellsOf)];
}

export function toCsv(table: string[][], separator = ','): string {
  const quote = (cell: string): string =>
    cell.includes(separator) || /["\n]/.test(cell)
      ? `"${cell.replaceAll('"', '""')}"`
      : cell;
  return table.map(cells => `${cells.map(quote).join(separator)}\n`).join('');
}

const toBytes = (content: FileContent): Uint8Array =>
  typeof content === 'string' ? strToU8(content) : content;

export const zipOf = (files: Record<string, FileContent>): Uint8Array =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, content]) => [name, toBytes(content)]),
    ),
    { level: 1 },
  );

/** An archive as Strava sends it, with a few of the files that must never be read. */
export function stravaArchive(
  rows: ArchiveRow[],
  {
    folder = '',
    csv,
    ...options
  }: CsvOptions & { folder?: string; csv?: FileContent } = {},
): Uint8Array {
  const files: Record<string, FileContent> = {
    [`${folder}activities.csv`]: csv ?? toCsv(activitiesTable(rows, options)),
    [`${folder}profile.csv`]:
      'Athlete ID,Email Address\n7001,athlete@example.com\n',
    [`${folder}routes/1.gpx`]: 'A planned route, which is not an activity.',
    [`${folder}media/1.jpg`]: new Uint8Array(2000),
  };
  for (const { file } of rows)
    if (file?.content !== undefined)
      files[folder + file.name] = /\.gz$/i.test(file.name)
        ? gzipSync(toBytes(file.content), { level: 1 })
        : file.content;
  return zipOf(files);
}
