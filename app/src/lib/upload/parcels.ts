import { ACTIVITY_FILE_NAME, ZIP_NAME } from '@eqt/core/api/fileNames';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { Zip, ZipPassThrough } from 'fflate';
import { writeCopy } from './copies';
import { readPicked } from './read';

const MAX_PACKED_BYTES = { file: 25e6, parcel: 250e6 };

/**
 * Splits the picked files into uploads. Small activity files go together, so that they share a report.
 * Whatever else was picked goes by itself, as it is.
 */
export function parcelsOf(
  assets: DocumentPickerAsset[],
): DocumentPickerAsset[][] {
  const shared: DocumentPickerAsset[][] = [];
  const alone: DocumentPickerAsset[][] = [];
  let room = -1;
  for (const asset of assets) {
    const { name, size = Infinity } = asset;
    const isReadInZip = ACTIVITY_FILE_NAME.test(name) || ZIP_NAME.test(name);
    if (!isReadInZip || size > MAX_PACKED_BYTES.file) {
      alone.push([asset]);
      continue;
    }
    if (size > room) {
      shared.push([]);
      room = MAX_PACKED_BYTES.parcel;
    }
    shared.at(-1)?.push(asset);
    room -= size;
  }
  return [...alone, ...shared];
}

/** Zips the files one at a time, without compression, which would keep a phone busy for longer than it saves. */
export const zipParcel = (
  name: string,
  assets: DocumentPickerAsset[],
  signal: AbortSignal,
): Promise<DocumentPickerAsset> =>
  writeCopy(name, async write => {
    const zip = new Zip((error, bytes) => {
      if (error) throw error;
      write(bytes);
    });
    for (const asset of assets) {
      if (signal.aborted) throw new Error('Cancelled');
      const entry = new ZipPassThrough(asset.name);
      zip.add(entry);
      entry.push(await readPicked(asset), true);
    }
    zip.end();
  });
