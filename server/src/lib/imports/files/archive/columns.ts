import anyAscii from 'any-ascii';
import { UploadRefused } from '../problems';

/** The headings in English, German, French and Spanish, without accents, spaces or punctuation. */
const HEADINGS = {
  id: /^(activityid|aktivitatsid|iddelactivite|idde(la)?actividad)$/,
  date: /^(activitydate|aktivitatsdatum|datedelactivite|fechade(la)?actividad)$/,
  title:
    /^(activityname|namederaktivitat|aktivitatsname|nomdelactivite|nombrede(la)?actividad)$/,
  type: /^(activitytype|aktivitats(art|typ)|typed(el)?activite|tipode(la)?actividad)$/,
  file: /^(filename|dateiname|nomd[ue]fichier|nombredel?archivo)$/,
  elapsed: /^(elapsedtime|verstrichenezeit|tempsecoule|tiempotranscurrido)$/,
  moving:
    /^(movingtime|bewegungszeit|dureededeplacement|tiempo(en|de)movimiento)$/,
  distance: /^(distance|distanz|distancia)$/,
  gain: /^(elevationgain|hohenzunahme|denivelepositif|desnivelpositivo)$/,
};

const FIELDS = [
  'id',
  'date',
  'title',
  'type',
  'file',
  'shownElapsed',
  'shownKm',
  'elapsed',
  'moving',
  'metres',
  'gain',
] as const;
type Field = (typeof FIELDS)[number];

/** A row's cells. The `shown` pair is rounded for display, and is all that old exports have. */
export type Cells = Record<Field, string>;

export interface Layout {
  language: 'english' | 'translated' | 'unknown';
  width: number;
  pick(record: string[]): Cells;
}

type Positions = Partial<Record<Field, number>>;

/** Every export repeats its elapsed time and distance headings, which places the rest in any language. */
function byPosition(headings: string[]): Positions {
  const first = { id: 0, date: 1, title: 2, type: 3 };
  const shown = { shownElapsed: 5, shownKm: 6 };
  if (headings.length === 10) return { ...first, ...shown, file: 9 };
  const elapsed = headings[5] ? headings.indexOf(headings[5], 6) : -1;
  const repeats = elapsed > 0 && headings[elapsed + 2] === headings[6];
  if (!repeats && headings.length < 86) return {};
  const at = repeats ? elapsed : 15;
  const totals = { elapsed: at, moving: at + 1, metres: at + 2, gain: at + 5 };
  return { ...first, ...shown, ...totals, file: at - 3 };
}

function byName(headings: string[]): Positions {
  const find = (name: keyof typeof HEADINGS, nth = 0): number | undefined =>
    headings.flatMap((text, at) => (HEADINGS[name].test(text) ? at : []))[nth];
  return {
    id: find('id'),
    date: find('date'),
    title: find('title'),
    type: find('type'),
    file: find('file'),
    shownElapsed: find('elapsed'),
    shownKm: find('distance'),
    elapsed: find('elapsed', 1),
    moving: find('moving'),
    metres: find('distance', 1),
    gain: find('gain'),
  };
}

export function layoutOf(header: string[]): Layout {
  const width = header.findLastIndex(text => text !== '') + 1;
  const headings = header.slice(0, width).map(text =>
    anyAscii(text)
      .toLowerCase()
      .replace(/[^a-z0-9]/g, ''),
  );
  const named = byName(headings);
  const language = headings.includes('activityid')
    ? 'english'
    : named.type === undefined
      ? 'unknown'
      : 'translated';
  // Wording differs between exports, so a position stands in for a heading that we don't know.
  const placed = language === 'english' ? {} : byPosition(headings);
  const columns = FIELDS.map(
    field => [field, named[field] ?? placed[field]] as const,
  );
  const lacks = (field: Field): boolean =>
    (named[field] ?? placed[field]) === undefined;
  const missing = Object.entries({
    'Activity ID': lacks('id'),
    'Activity Date': lacks('date'),
    'Activity Type': lacks('type'),
    Distance: lacks('shownKm'),
  }).flatMap(([name, isMissing]) => (isMissing ? name : []));
  if (missing.length > 0)
    throw new UploadRefused(
      `activities.csv has no column for ${missing.join(', ')}. Import the archive as Strava sent it.`,
    );
  return {
    language,
    width,
    pick: record =>
      Object.fromEntries(
        columns.map(([field, at]) => [field, record[at ?? -1] ?? '']),
      ) as Cells,
  };
}
