import { createHash } from 'node:crypto';
import { arrayBuffer } from 'node:stream/consumers';
import {
  type Allowance,
  atMost,
  type Chunks,
  gunzipped,
  peek,
  watched,
} from './bytes';
import { readFit } from './formats/fit';
import { gpxFormat } from './formats/gpx';
import { tcxFormat } from './formats/tcx';
import { readXml, type XmlFormat } from './formats/xml';
import { FILE_LIMITS } from './limits';
import type { FileContents } from './outing';
import { asProblem, Unreadable } from './problems';

export interface ActivityFile extends FileContents {
  /** Of the unpacked bytes, so that a file is known under any name, gzipped or not. */
  sha256: string;
}

const UNKNOWN_FORMAT = 'It is not a FIT, GPX or TCX file.';

function xmlFormatFor(root: string): XmlFormat {
  if (root === 'gpx') return gpxFormat();
  if (root === 'TrainingCenterDatabase') return tcxFormat();
  throw new Unreadable(UNKNOWN_FORMAT);
}

async function readContents(
  head: Buffer,
  whole: Chunks,
): Promise<FileContents> {
  if (head.toString('latin1', 8, 12) === '.FIT')
    return readFit(await arrayBuffer(atMost(whole, FILE_LIMITS.fitBytes)));
  const opening = head.toString();
  if (opening === '') throw new Unreadable('It is empty.');
  if (!/^\s*(<|$)/.test(opening)) throw new Unreadable(UNKNOWN_FORMAT);
  const declared =
    /^\s*<\?xml[^>]*encoding=["'](iso-8859-\d+|windows-\d+)/i.exec(opening);
  return readXml(
    atMost(whole, FILE_LIMITS.xmlBytes),
    declared?.[1] ?? 'utf-8',
    xmlFormatFor,
  );
}

/** Reads a FIT, GPX or TCX file, gzipped or not. Its bytes tell the format, so its name doesn't matter. */
export async function readActivityFile(
  chunks: Chunks,
  allowance: Allowance,
): Promise<ActivityFile> {
  const hash = createHash('sha256');
  try {
    const packed = await peek(chunks);
    const isGzip = packed.head[0] === 0x1f && packed.head[1] === 0x8b;
    const { head, whole } = isGzip
      ? await peek(gunzipped(packed.whole))
      : packed;
    const contents = await readContents(
      head,
      watched(whole, chunk => {
        allowance(chunk.length);
        hash.update(chunk);
      }),
    );
    return { ...contents, sha256: hash.digest('hex') };
  } catch (error) {
    throw asProblem(error, 'It is damaged or cut short');
  }
}
