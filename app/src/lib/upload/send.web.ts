import { api } from '../api/client';
import type { Transfer } from './transfer';

/** The browser streams a form's file from disk. */
export async function sendFile({
  asset,
  signal,
  onProgress,
}: Transfer): Promise<string> {
  const body = new FormData();
  if (asset.file) body.append('file', asset.file);
  const { id } = await api('importFile', undefined, {
    data: body,
    timeout: 0,
    signal,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
  return id;
}
