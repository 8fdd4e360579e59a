import { contract } from '@eqt/core/api/contract/index';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, UploadType } from 'expo-file-system';
import { serverOf } from '../api/client';
import { errorFrom } from '../api/send';
import { toCall } from '../api/typed';
import { readCredentials } from '../session/credentials';
import type { Transfer } from './transfer';

/** The native task streams from disk. React Native's own FormData would hold a whole archive in memory on iOS. */
export async function sendFile({
  asset,
  fields,
  signal,
  onProgress,
}: Transfer): Promise<string> {
  const credentials = await readCredentials();
  const reply = await new File(asset.uri)
    .upload(serverOf(credentials) + toCall('importFile').path, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      headers: { Authorization: `Bearer ${credentials?.token}` },
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    })
    .then(({ status, body }) => ({ status, body: JSON.parse(body) as unknown }))
    .catch(() => undefined);
  const started = contract.importFile.output.safeParse(reply?.body);
  if (!started.success) throw errorFrom(reply?.status, reply?.body);
  return started.data.id;
}

/** Deletes the picker's copy. A `content:` address is the athlete's own file. */
export function releaseFile({ uri }: DocumentPickerAsset): void {
  const copy = uri.startsWith('file:') ? new File(uri) : null;
  if (copy?.exists) copy.delete();
}
