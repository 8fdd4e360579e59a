import { buffer } from 'node:stream/consumers';
import { ACTIVITY_FILE_NAME, ZIP_NAME } from '@eqt/core/api/fileNames';
import { archiveParts } from './archive/archive';
import { atMost, watched } from './bytes';
import { unreadable } from './entries';
import { FILE_LIMITS } from './limits';
import { exportParts } from './ownExport';
import { asProblem, Unreadable } from './problems';
import { singleFilePart } from './singleFile';
import type { Part, Parts, Reading } from './upload';
import { type NamedFile, openZip } from './zip';

const STRAVA_LIST = /(^|\/)activities\.csv$/i;
const OWN_EXPORT = /(^|\/)endurance-quest\.json$/i;
/** Tracks that no reader here knows. They get a line in the report, where a photo gets none. */
const OTHER_TRACK = /\.(km[lz]|pwx|hrm|sml|srm|fitlog)(\.gz)?$/i;

/** An archive that was zipped again has its files in a folder, found by its `activities.csv`. */
function stravaParts(
  list: NamedFile,
  files: NamedFile[],
  reading: Reading,
): Parts {
  const folder = list.name.replace(STRAVA_LIST, '$1');
  const byName = new Map(files.map(file => [file.name.toLowerCase(), file]));
  function find(name: string): NamedFile | undefined {
    if (!ACTIVITY_FILE_NAME.test(name)) return undefined;
    const key = (folder + name.replaceAll('\\', '/')).toLowerCase();
    // Unpacking an archive on a Mac may unpack its tracks too.
    return byName.get(key) ?? byName.get(key.replace(/\.gz$/, ''));
  }
  return archiveParts({ ...list, name: 'activities.csv' }, find, reading);
}

async function* innerZipParts(file: NamedFile, reading: Reading): Parts {
  try {
    if (reading.nested)
      throw new Unreadable('It lies two zips deep. Import it by itself.');
    const bytes = await buffer(
      watched(atMost(file.open(), FILE_LIMITS.innerZipBytes), chunk =>
        reading.allowance(chunk.length),
      ),
    );
    yield* zipParts(bytes, { ...reading, nested: true });
  } catch (error) {
    const problem = asProblem(error, 'It is damaged');
    const line = { key: 'zip', ...unreadable(file.name, problem) };
    yield async () => [line];
  }
}

/** Keeps apart the keys of the files in one zip. */
const within =
  (place: number, part: Part): Part =>
  async oversized =>
    (await part(oversized)).map(entry => ({
      ...entry,
      key: `${place}/${entry.key}`,
    }));

async function* looseParts(files: NamedFile[], reading: Reading): Parts {
  const wanted = files.filter(({ name }) =>
    [ACTIVITY_FILE_NAME, ZIP_NAME, OTHER_TRACK].some(kind => kind.test(name)),
  );
  if (wanted.length === 0)
    throw new Unreadable(
      'This zip holds no FIT, GPX or TCX file, and is neither a Strava archive nor an export from this app.',
    );
  for (const [place, file] of wanted.entries()) {
    const parts = ZIP_NAME.test(file.name)
      ? innerZipParts(file, reading)
      : [singleFilePart(file, reading)];
    for await (const part of parts) yield within(place, part);
  }
}

/** A Strava archive, the app's own export, or any number of activity files. `source` is a path, or the zip's bytes. */
export async function* zipParts(
  source: string | Buffer,
  reading: Reading,
): Parts {
  const { files, close } = await openZip(source);
  try {
    const [list, another] = files.filter(
      ({ name }) => STRAVA_LIST.test(name) || OWN_EXPORT.test(name),
    );
    if (another)
      throw new Unreadable(
        'This zip holds more than one archive or export. Import one archive at a time.',
      );
    if (!list) yield* looseParts(files, reading);
    else if (OWN_EXPORT.test(list.name)) yield* exportParts(list, reading);
    else yield* stravaParts(list, files, reading);
  } finally {
    close();
  }
}
