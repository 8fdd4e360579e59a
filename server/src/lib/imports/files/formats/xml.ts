import { SaxesParser } from 'saxes';
import type { Chunks } from '../bytes';
import { FILE_LIMITS, inMb } from '../limits';
import type { FileContents } from '../outing';
import { quoted, Unreadable } from '../problems';

/** Hears a document's elements by their local names, each with its parent's. */
export interface XmlFormat {
  open(name: string, parent: string, attributes: Record<string, string>): void;
  close(name: string, parent: string, text: string): void;
  contents(): FileContents;
}

const ISO_TIME =
  /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::\d\d(?:\.\d+)?)?(Z|[+-]\d\d:?\d\d)?$/;

/** GPX and TCX times with no zone are UTC, wherever the server stands. */
export function xmlTime(text: string): number {
  const match = ISO_TIME.exec(text);
  const t = match ? Date.parse(match[1] ? text : `${text}Z`) : NaN;
  if (Number.isNaN(t))
    throw new Unreadable(
      `${quoted(text)} is not a time like 2026-07-04T06:00:00Z.`,
    );
  return t;
}

export function xmlNumber(text: string | undefined, what: string): number {
  const value = text ? Number(text) : NaN;
  if (!(Math.abs(value) < 1e9))
    throw new Unreadable(
      `The ${what} ${quoted(text ?? '')} is not a plausible number, like 12.5.`,
    );
  return value;
}

/** Devices write an empty element or NaN for a reading that they lack. */
export const xmlReading = (text: string, what: string): number | null =>
  text === '' || text === 'NaN' ? null : xmlNumber(text, what);

/** Streams a document to the format that its root names. The parser neither fetches nor expands entities. */
export async function readXml(
  chunks: Chunks,
  encoding: string,
  formatFor: (root: string) => XmlFormat,
): Promise<FileContents> {
  const parser = new SaxesParser();
  const path: string[] = [];
  let format: XmlFormat | undefined;
  let text = '';
  let charsSinceTag = 0;

  parser.on('opentag', tag => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    if (path.length >= FILE_LIMITS.xmlDepth)
      throw new Unreadable(
        `Its XML is nested more than ${FILE_LIMITS.xmlDepth} deep.`,
      );
    format ??= formatFor(name);
    format.open(name, path.at(-1) ?? '', tag.attributes);
    path.push(name);
    text = '';
    charsSinceTag = 0;
  });
  parser.on('text', more => (text += more));
  parser.on('cdata', more => (text += more));
  parser.on('closetag', () => {
    format?.close(path.pop() ?? '', path.at(-1) ?? '', text.trim());
    text = '';
  });

  const decoder = new TextDecoder(encoding);
  let begun = false;
  for await (const chunk of chunks) {
    const decoded = decoder.decode(chunk, { stream: true });
    // Strava's archives have spaces before the declaration, which XML forbids.
    const piece: string = begun ? decoded : decoded.trimStart();
    begun ||= piece !== '';
    parser.write(piece);
    charsSinceTag += decoded.length;
    if (charsSinceTag > FILE_LIMITS.xmlTextChars)
      throw new Unreadable(
        `It has more than ${inMb(FILE_LIMITS.xmlTextChars)} of text in one place.`,
      );
  }
  parser.close();
  return format?.contents() ?? { outings: [], hasRoute: false };
}
