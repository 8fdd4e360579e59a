import type { DocumentPickerAsset } from 'expo-document-picker';
import { api } from '../api/client';
import type { Transfer } from './transfer';

/** The browser streams a form's file from disk. */
export async function sendFile({
  asset,
  fields,
  signal,
  onProgress,
}: Transfer): Promise<string> {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  if (asset.file) body.append('file', asset.file);
  const { id } = await api('importFile', undefined, {
    data: body,
    timeout: 0,
    signal,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
  return id;
}

export const releaseFile = ({ uri }: DocumentPickerAsset): void =>
  URL.revokeObjectURL(uri);
