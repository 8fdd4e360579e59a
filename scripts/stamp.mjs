import { createHash } from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './shell.mjs';

const filesIn = path =>
  statSync(join(ROOT, path)).isFile()
    ? [path]
    : readdirSync(join(ROOT, path))
        .sort()
        .flatMap(name => filesIn(join(path, name)));

/** Calls `build`, unless `folder` was built from these same files and folders. */
export async function buildIfChanged(folder, sources, build) {
  const hash = createHash('sha256');
  for (const path of [...sources, 'package-lock.json'].flatMap(filesIn))
    hash.update(path).update(readFileSync(join(ROOT, path)));
  const digest = hash.digest('hex');
  const stamp = join(ROOT, folder, '.sources');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  await build();
  writeFileSync(stamp, digest);
}
