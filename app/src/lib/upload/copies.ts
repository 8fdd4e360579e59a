import { randomUUID } from 'expo-crypto';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

const folder = (): Directory => new Directory(Paths.cache, 'picked');

function newCopy(): File {
  folder().create({ idempotent: true });
  return new File(folder(), randomUUID());
}

/** A `content:` address is the athlete's own file. */
const isCopy = ({ uri }: DocumentPickerAsset): boolean =>
  uri.startsWith('file:');

/** iOS may clear the picker's copy at any moment. Moving it takes no room. */
export async function keepPicked(
  asset: DocumentPickerAsset,
): Promise<DocumentPickerAsset> {
  if (!isCopy(asset)) return asset;
  const kept = newCopy();
  await new File(asset.uri).move(kept);
  return { ...asset, uri: kept.uri };
}

/** A file of the app's own making, to be sent and released like a picked one. */
export async function writeCopy(
  name: string,
  fill: (write: (bytes: Uint8Array) => void) => Promise<void>,
): Promise<DocumentPickerAsset> {
  const file = newCopy();
  file.create();
  try {
    const handle = file.open();
    await fill(bytes => handle.writeBytes(bytes)).finally(() => handle.close());
  } catch (error) {
    file.delete();
    throw error;
  }
  return { name, uri: file.uri, size: file.size, lastModified: 0 };
}

export function releaseFile(asset: DocumentPickerAsset): void {
  const copy = isCopy(asset) ? new File(asset.uri) : null;
  if (copy?.exists) copy.delete();
}

/** Removes what was left when the app was closed during an upload. */
export function clearCopies(): void {
  if (folder().exists) folder().delete();
}
