import type { DocumentPickerAsset } from 'expo-document-picker';

export const keepPicked = async (
  asset: DocumentPickerAsset,
): Promise<DocumentPickerAsset> => asset;

export async function writeCopy(
  name: string,
  fill: (write: (bytes: Uint8Array) => void) => Promise<void>,
): Promise<DocumentPickerAsset> {
  const parts: BlobPart[] = [];
  await fill(bytes => parts.push(bytes.slice()));
  const file = new File(parts, name);
  return { name, file, uri: '', size: file.size, lastModified: 0 };
}

export const releaseFile = ({ uri }: DocumentPickerAsset): void =>
  URL.revokeObjectURL(uri);

export function clearCopies(): void {}
