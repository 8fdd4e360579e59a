import { crc32 } from 'node:zlib';
import {
  type Entry,
  fromBufferPromise,
  openPromise,
  type ZipFile,
} from 'yauzl';
import type { Chunks } from './bytes';
import { FILE_LIMITS } from './limits';
import { Unreadable } from './problems';

export interface NamedFile {
  /** Shown in reports and matched against other names, but never used as a path. */
  name: string;
  open(): Chunks;
}

/** What macOS adds beside each file that it zips. */
const RESOURCE_FORK = /(^|\/)(__MACOSX\/|\._)/;

async function* chunksOf(zip: ZipFile, entry: Entry): Chunks {
  if (entry.isEncrypted()) throw new Unreadable('It is locked by a password.');
  let checksum = 0;
  for await (const chunk of await zip.openReadStreamPromise(entry)) {
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32) throw new Error('wrong checksum');
}

async function filesIn(zip: ZipFile): Promise<NamedFile[]> {
  if (zip.entryCount > FILE_LIMITS.entries)
    throw new Unreadable(
      `This zip has more than ${FILE_LIMITS.entries.toLocaleString('en')} files. Zip only the activities, and activities.csv if it has one.`,
    );
  const files: NamedFile[] = [];
  for await (const entry of zip.eachEntry()) {
    const name = entry.fileNameRaw.toString().replaceAll('\\', '/');
    if (!RESOURCE_FORK.test(name))
      files.push({ name, open: () => chunksOf(zip, entry) });
  }
  return files;
}

/** `source` is a path, or the zip's bytes. */
export async function openZip(
  source: string | Buffer,
): Promise<{ files: NamedFile[]; close(): void }> {
  const options = { autoClose: false, decodeStrings: false };
  let zip: ZipFile | undefined;
  try {
    zip = await (typeof source === 'string'
      ? openPromise(source, options)
      : fromBufferPromise(source, options));
    return { files: await filesIn(zip), close: zip.close.bind(zip) };
  } catch (error) {
    zip?.close();
    if (error instanceof Unreadable) throw error;
    throw new Unreadable(
      'This zip is damaged or cut short. Download it again.',
    );
  }
}
