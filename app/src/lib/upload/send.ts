import { contract } from '@eqt/core/api/contract/index';
import { File, UploadType } from 'expo-file-system';
import { t } from 'i18next';
import { messageOf } from '~/util/errors';
import { serverOf } from '../api/client';
import { errorFrom } from '../api/send';
import { toCall } from '../api/typed';
import { readCredentials } from '../credentials';
import type { Transfer } from './transfer';

/** The system's own words, without those that Expo wraps them in. */
const causeOf = (error: unknown): string =>
  messageOf(error)
    .replace(/^[^]*Unable to upload a file: /, '')
    .replace(/ \(at [^]*/, '');

function jsonIn(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

/** The native task streams from disk. React Native's own requests would hold a whole archive in memory on iOS. */
export async function sendFile({
  asset: { uri, name },
  signal,
  onProgress,
}: Transfer): Promise<string> {
  const credentials = await readCredentials();
  const url = serverOf(credentials) + toCall('importFile').path;
  const { status, body } = await new File(uri)
    .upload(`${url}?name=${encodeURIComponent(name)}`, {
      // To put the file in a form, iOS would write a copy of it.
      uploadType: UploadType.BINARY_CONTENT,
      headers: {
        'Content-Type': 'application/octet-stream',
        Authorization: `Bearer ${credentials?.token}`,
      },
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    })
    .catch((error: unknown) => {
      throw new Error(
        t('{{name}} could not be sent. The phone says: {{cause}}', {
          name,
          cause: causeOf(error),
        }),
      );
    });
  const reply = jsonIn(body);
  const started = contract.importFile.output.safeParse(reply);
  if (!started.success) throw errorFrom(status, reply);
  return started.data.id;
}
