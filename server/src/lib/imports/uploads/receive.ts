import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { PassThrough, type Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { MAX_UPLOAD_BYTES, MAX_UPLOAD_GB } from '@eqt/core/api/uploads';
import { Refusal } from '@eqt/core/refusal';
import busboy from 'busboy';
import type { Chunks } from '../files/bytes';
import type { Settings } from '../../settings';
import {
  checkRoom,
  deleteFile,
  noRoom,
  openFolder,
  uploadPath,
} from './folder';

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
    `${problem} Send one file as multipart/form-data, in the field "file", or as an application/octet-stream body. Zip several.`,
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

const brokeOff = (): Refusal => invalid('The upload broke off.');

type Save = (file: Readable) => Promise<void>;

function receiveForm(
  request: IncomingMessage,
  received: Received,
  save: Save,
): Promise<void> {
  const form = formParser(request);
  let saving: Promise<void> | undefined;
  return new Promise<void>((resolve, reject) => {
    const onError = (): void => reject(brokeOff());
    form
      .on('field', (name, value) => (received.fields[name] = value))
      .on('filesLimit', () => reject(invalid('There are several files.')))
      .on('file', (field, stream, { filename }) => {
        if (field !== 'file') return void stream.on('error', onError).resume();
        received.fileName = filename ?? '';
        saving = save(stream);
        saving.catch(reject);
      })
      .on('error', onError)
      .on('finish', () =>
        saving ? resolve(saving) : reject(invalid('There is no file.')),
      );
    finished(request).catch(onError);
    request.pipe(form);
  }).catch(async (error: unknown) => {
    request.unpipe(form);
    form.destroy();
    await saving?.catch(() => {});
    throw error;
  });
}

/** The body is the file, and the fields are in the query. */
function receiveBody(
  request: IncomingMessage,
  received: Received,
  save: Save,
): Promise<void> {
  const query = new URLSearchParams(request.url?.replace(/^[^?]*/, ''));
  received.fields = Object.fromEntries(query);
  const body = request.pipe(new PassThrough());
  finished(request).catch(() => body.destroy(brokeOff()));
  return save(body);
}

const isDiskFull = (error: unknown): boolean =>
  error instanceof Error &&
  'code' in error &&
  (error.code === 'ENOSPC' || error.code === 'EDQUOT');

/** Streams the file to disk under a name of our own. Nothing stays behind if it fails. */
export async function receiveUpload(
  settings: Settings,
  request: IncomingMessage,
): Promise<Received> {
  const received: Received = { id: randomUUID(), fileName: '', fields: {} };
  const { 'content-length': length = 0, 'content-type': type } =
    request.headers;
  const receive =
    type === 'application/octet-stream' ? receiveBody : receiveForm;
  try {
    await openFolder(settings);
    await checkSize(settings, Number(length), Number(length));
    // Made first: a stream that fails at once could otherwise create it after the clean-up.
    const path = uploadPath(settings, received.id);
    await writeFile(path, '', { mode: 0o600 });
    // The request itself stays out of the pipeline, which would destroy the socket before the athlete hears of a refusal.
    await receive(request, received, file =>
      pipeline(
        file,
        chunks => withinLimits(settings, chunks),
        createWriteStream(path, { flags: 'r+' }),
      ),
    );
    return received;
  } catch (error) {
    request.unpipe().resume();
    await deleteFile(settings, received.id);
    throw isDiskFull(error) ? noRoom() : error;
  }
}
