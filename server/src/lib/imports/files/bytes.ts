import { pipeline, Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { inMb, unpackedLimit } from './limits';
import { Unreadable, UploadRefused } from './problems';

export type Chunks = AsyncIterable<Buffer>;

/** Counts unpacked bytes, and throws once the upload has had its share. */
export type Allowance = (bytes: number) => void;

export function allowanceFor(uploadBytes: number): Allowance {
  const limit = unpackedLimit(uploadBytes);
  let spent = 0;
  return bytes => {
    spent += bytes;
    if (spent > limit)
      throw new UploadRefused(
        `This upload unpacks to more than ${inMb(limit)}, far more than activities of its size would.`,
      );
  };
}

export async function* watched(
  chunks: Chunks,
  watch: (chunk: Buffer) => void,
): Chunks {
  for await (const chunk of chunks) {
    watch(chunk);
    yield chunk;
  }
}

export function atMost(chunks: Chunks, maxBytes: number): Chunks {
  let size = 0;
  return watched(chunks, chunk => {
    size += chunk.length;
    if (size > maxBytes)
      throw new Unreadable(`It unpacks to more than ${inMb(maxBytes)}.`);
  });
}

const HEAD_BYTES = 1024;

/** The first bytes, which tell the format, and the whole stream again. */
export async function peek(
  chunks: Chunks,
): Promise<{ head: Buffer; whole: Chunks }> {
  const rest = chunks[Symbol.asyncIterator]();
  let head = Buffer.alloc(0);
  while (head.length < HEAD_BYTES) {
    const next = await rest.next();
    if (next.done) break;
    head = Buffer.concat([head, next.value]);
  }
  async function* whole(): Chunks {
    try {
      yield head;
      yield* { [Symbol.asyncIterator]: () => rest };
    } finally {
      await rest.return?.();
    }
  }
  return { head: head.subarray(0, HEAD_BYTES), whole: whole() };
}

/** Errors reach the reader through the stream that this returns. */
export const gunzipped = (chunks: Chunks): Chunks =>
  pipeline(
    Readable.from(chunks),
    createGunzip({ chunkSize: 64 * 1024 }),
    () => {},
  );
