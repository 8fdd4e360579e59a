import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { finished, pipeline } from 'node:stream/promises';
import { MAX_UPLOAD_BYTES, MAX_UPLOAD_GB } from '@eqt/core/api/uploads';
import { Refusal } from '@eqt/core/refusal';
import busboy from 'busboy';
import type { Chunks } from '../files/bytes';
import type { Settings } from '../../settings';
import { checkRoom, deleteFile, openFolder, uploadPath } from './folder';

const ROOM_CHECK_BYTES = 50e6;

export interface Received {
  id: string;
  fileName: string;
  fields: Record<string, string>;
}

const invalid = (problem: string): Refusal =>
  new Refusal(
    400,
    'invalid_input',
    `${problem} Send one file as multipart/form-data, in the field "file".`,
  );

async function checkSize(
  settings: Settings,
  total: number,
  toCome: number,
): Promise<void> {
  if (total > MAX_UPLOAD_BYTES)
    throw new Refusal(
      413,
      'payload_too_large',
      `The file is over ${MAX_UPLOAD_GB} GB. Send the archive without its media folder.`,
    );
  await checkRoom(settings, toCome);
}

/** A sender need not declare a length, and other uploads fill the disk meanwhile. */
async function* withinLimits(settings: Settings, chunks: Chunks): Chunks {
  let size = 0;
  let checkAt = ROOM_CHECK_BYTES;
  for await (const chunk of chunks) {
    size += chunk.length;
    if (size > checkAt) {
      await checkSize(settings, size, 0);
      checkAt += ROOM_CHECK_BYTES;
    }
    yield chunk;
  }
}

function formParser({ headers }: IncomingMessage): busboy.Busboy {
  try {
    return busboy({
      headers,
      defParamCharset: 'utf8',
      limits: { files: 1, fields: 10, fieldSize: 1000 },
    });
  } catch {
    throw invalid('The body is not a form.');
  }
}

/** Streams the form's file to disk under a name of our own. Nothing stays behind if it fails. */
export async function receiveUpload(
  settings: Settings,
  request: IncomingMessage,
): Promise<Received> {
  const form = formParser(request);
  const declared = Number(request.headers['content-length'] ?? 0);
  await openFolder(settings);
  await checkSize(settings, declared, declared);

  const received: Received = { id: randomUUID(), fileName: '', fields: {} };
  let saving: Promise<void> | undefined;
  try {
    await new Promise((resolve, reject) => {
      const brokeOff = (): void => reject(invalid('The upload broke off.'));
      form
        .on('field', (name, value) => (received.fields[name] = value))
        .on('filesLimit', () => reject(invalid('There are several files.')))
        .on('file', (field, stream, { filename }) => {
          if (field !== 'file')
            return void stream.on('error', brokeOff).resume();
          received.fileName = filename ?? '';
          saving = pipeline(
            stream,
            chunks => withinLimits(settings, chunks),
            createWriteStream(uploadPath(settings, received.id), {
              mode: 0o600,
            }),
          );
          saving.catch(reject);
        })
        .on('error', brokeOff)
        .on('finish', () => resolve(saving));
      // `pipeline` would destroy the socket on a refusal, before the athlete hears of it.
      finished(request).catch(brokeOff);
      request.pipe(form);
    });
    if (!saving) throw invalid('There is no file.');
    return received;
  } catch (error) {
    request.unpipe(form).resume();
    form.destroy();
    await saving?.catch(() => {});
    await deleteFile(settings, received.id);
    throw error;
  }
}
