import anyAscii from 'any-ascii';
import { Unreadable } from '../problems';

/** Without accents, spaces or punctuation, which differ between exports. */
const plain = (heading: string): string =>
  anyAscii(heading)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');

const anyOf = (headings: string): Set<string> =>
  new Set(headings.split('|').map(plain));

const HEADINGS = {
  id: anyOf(
    "Activity ID|Aktivitäts-ID|ID de l'activité|ID de actividad|ID de la actividad|Activiteits-ID|ID attività|ID da atividade|アクティビティID|活动 ID",
  ),
  date: anyOf(
    "Activity Date|Aktivitätsdatum|Date de l'activité|Fecha de actividad|Fecha de la actividad|Datum van activiteit|Data dell'attività|Data da atividade|アクティビティ実行日|活动日期",
  ),
  title: anyOf(
    "Activity Name|Name der Aktivität|Aktivitätsname|Nom de l'activité|Nombre de actividad|Nombre de la actividad|Naam activiteit|Nome attività|Nome da atividade|アクティビティ名|活动名称",
  ),
  type: anyOf(
    "Activity Type|Aktivitätsart|Aktivitätstyp|Type d'activité|Type de l'activité|Tipo de actividad|Tipo de la actividad|Activiteitstype|Tipo attività|Tipo de atividade|アクティビティタイプ|活动类型",
  ),
  file: anyOf(
    'Filename|Dateiname|Nom du fichier|Nom de fichier|Nombre de archivo|Nombre del archivo|Bestandsnaam|Nome del file|Nome do arquivo|ファイル名|文件名',
  ),
  elapsed: anyOf(
    'Elapsed Time|Verstrichene Zeit|Temps écoulé|Tiempo transcurrido|Verstreken tijd|Tempo trascorso|Tempo decorrido|経過時間|全程耗时',
  ),
  moving: anyOf(
    'Moving Time|Bewegungszeit|Durée de déplacement|Tiempo en movimiento|Tiempo de movimiento|Beweegtijd|Tempo in movimento|移動時間',
  ),
  distance: anyOf('Distance|Distanz|Distancia|Afstand|Distanza|距離|距离'),
  gain: anyOf(
    'Elevation Gain|Höhenzunahme|Dénivelé positif|Desnivel positivo|Totale stijging|獲得標高',
  ),
};

/** Exports from before July 2019 have these in every language, and their one distance is in metres. */
const EARLY_HEADINGS = {
  id: 'id',
  date: 'date',
  title: 'name',
  type: 'type',
  file: 'filename',
  elapsed: 'elapsedtime',
  metres: 'distance',
};

export const notStravas = (sign: string): Unreadable =>
  new Unreadable(
    `It is not the list of activities from a Strava archive: ${sign}. From a watch or another service, import FIT, GPX or TCX files.`,
  );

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
    headings.flatMap((text, at) => (HEADINGS[name].has(text) ? at : []))[nth];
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

function earlyPositions(headings: string[]): Positions | null {
  const found = Object.entries(EARLY_HEADINGS).map(
    ([field, heading]) => [field, headings.indexOf(heading)] as const,
  );
  return found.every(([, at]) => at >= 0) ? Object.fromEntries(found) : null;
}

export function layoutOf(header: string[]): Layout {
  const width = header.findLastIndex(text => text !== '') + 1;
  const headings = header.slice(0, width).map(plain);
  const early = earlyPositions(headings);
  const named = early ?? byName(headings);
  const language =
    early || headings.includes('activityid')
      ? 'english'
      : named.type === undefined
        ? 'unknown'
        : 'translated';
  // Wording differs between exports, so a position stands in for a heading that we don't know.
  const placed = language === 'english' ? {} : byPosition(headings);
  const at = (field: Field): number | undefined =>
    named[field] ?? placed[field];
  const missing = Object.entries({
    'Activity ID': at('id'),
    'Activity Date': at('date'),
    'Activity Type': at('type'),
    Distance: at('shownKm') ?? at('metres'),
  }).flatMap(([name, column]) => (column === undefined ? name : []));
  if (missing.length > 0)
    throw notStravas(`it has no column for ${missing.join(', ')}`);
  const columns = FIELDS.map(field => [field, at(field) ?? -1] as const);
  return {
    language,
    width,
    pick: record =>
      Object.fromEntries(
        columns.map(([field, column]) => [field, record[column] ?? '']),
      ) as Cells,
  };
}
