import { crc32 } from 'node:zlib';
import { type Entry, openPromise, type ZipFile } from 'yauzl';
import type { Chunks } from '../bytes';
import { FILE_LIMITS } from '../limits';
import { Unreadable, UploadRefused } from '../problems';

export interface ArchiveFiles {
  csv: Chunks;
  /** A file as the CSV names it, or null if it isn't there. */
  open(fileName: string): Chunks | null;
}

const CSV = /(^|\/)activities\.csv$/;
const TRACK = /\.(fit|gpx|tcx)(\.gz)?$/;

/** Names are only ever keys of a map, so "../" in one means nothing. */
const keyOf = (name: string): string =>
  name.replaceAll('\\', '/').toLowerCase();

async function* chunksOf(zip: ZipFile, entry: Entry): Chunks {
  if (entry.isEncrypted()) throw new Unreadable('It is locked by a password.');
  let checksum = 0;
  for await (const chunk of await zip.openReadStreamPromise(entry)) {
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32) throw new Error('wrong checksum');
}

async function indexOf(zip: ZipFile): Promise<Map<string, Entry>> {
  if (zip.entryCount > FILE_LIMITS.entries)
    throw new UploadRefused(
      `This zip has more than ${FILE_LIMITS.entries.toLocaleString('en')} files. Zip only activities.csv and the activities folder.`,
    );
  const entries = new Map<string, Entry>();
  for await (const entry of zip.eachEntry()) {
    const key = keyOf(entry.fileNameRaw.toString());
    if (CSV.test(key) || TRACK.test(key)) entries.set(key, entry);
  }
  return entries;
}

/** An archive that was zipped again has its files in a folder, found by its `activities.csv`. */
function filesOf(zip: ZipFile, entries: Map<string, Entry>): ArchiveFiles {
  const [found, other] = [...entries].filter(([key]) => CSV.test(key));
  if (!found)
    throw new UploadRefused(
      'This zip has no activities.csv, so it is not a Strava archive. To import a watch file from it, unzip it first.',
    );
  if (other)
    throw new UploadRefused(
      'This zip has more than one activities.csv. Import one archive at a time.',
    );
  const folder = found[0].replace(CSV, '$1');
  return {
    csv: chunksOf(zip, found[1]),
    open(fileName) {
      const key = folder + keyOf(fileName);
      // Unpacking an archive on a Mac may unpack its tracks too.
      const entry = entries.get(key) ?? entries.get(key.replace(/\.gz$/, ''));
      return entry ? chunksOf(zip, entry) : null;
    },
  };
}

export async function openZip(
  path: string,
): Promise<ArchiveFiles & { close(): void }> {
  let zip: ZipFile | undefined;
  try {
    zip = await openPromise(path, { autoClose: false, decodeStrings: false });
    return { ...filesOf(zip, await indexOf(zip)), close: zip.close.bind(zip) };
  } catch (error) {
    zip?.close();
    if (error instanceof UploadRefused) throw error;
    throw new UploadRefused(
      'This zip is damaged or cut short. Download it again.',
    );
  }
}
