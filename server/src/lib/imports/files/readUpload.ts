import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { readArchive } from './archive/archive';
import { openZip } from './archive/zip';
import { allowanceFor } from './bytes';
import { readSingleFile } from './singleFile';
import type { Progress, Step, Upload } from './upload';

/** Reads an archive row by row, its `activities.csv` alone, or one activity file. */
export async function* readUpload(
  upload: Upload,
  progress: Progress = { from: 0, oversized: null },
): AsyncGenerator<Step> {
  const { path, name, includeWalks } = upload;
  const allowance = allowanceFor((await stat(path)).size);
  const signature = await buffer(createReadStream(path, { end: 1 }));
  const options = { includeWalks, allowance, progress };

  if (signature.toString('latin1') === 'PK') {
    const zip = await openZip(path);
    try {
      yield* readArchive(zip, options);
    } finally {
      zip.close();
    }
  } else if (/\.csv$/i.test(name)) {
    const csv = createReadStream(path);
    yield* readArchive({ csv, open: () => null }, options);
  } else if (progress.from === 0) {
    yield await readSingleFile(upload, allowance, progress.oversized === 0);
  }
}
