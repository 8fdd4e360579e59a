import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { archiveParts } from './archive/archive';
import { allowanceFor } from './bytes';
import { exportParts } from './ownExport';
import { Unreadable, UploadRefused } from './problems';
import { singleFilePart } from './singleFile';
import type { Parts, Progress, Step, Upload } from './upload';
import { zipParts } from './zipParts';

async function* partsOf({ path, name }: Upload): Parts {
  const allowance = allowanceFor((await stat(path)).size);
  const reading = { allowance };
  const file = { name, open: () => createReadStream(path) };
  const signature = await buffer(createReadStream(path, { end: 1 }));

  if (signature.toString('latin1') === 'PK') yield* zipParts(path, reading);
  else if (/\.csv$/i.test(name))
    yield* archiveParts(file, () => undefined, reading);
  else if (/\.json$/i.test(name)) yield* exportParts(file, reading);
  else yield singleFilePart(file, reading);
}

/** Reads an upload of any kind, one row or one file at a time. */
export async function* readUpload(
  upload: Upload,
  { from, oversized }: Progress = { from: 0, oversized: null },
): AsyncGenerator<Step> {
  let index = 0;
  try {
    for await (const part of partsOf(upload)) {
      if (index >= from) yield await part(index === oversized);
      index++;
    }
  } catch (error) {
    throw error instanceof Unreadable
      ? new UploadRefused(error.message)
      : error;
  }
}
