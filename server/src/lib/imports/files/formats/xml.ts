import { SaxesParser } from 'saxes';
import type { Chunks } from '../bytes';
import { FILE_LIMITS, inMb } from '../limits';
import type { FileContents } from '../outing';
import { Unreadable } from '../problems';

/** Hears a document's elements by their local names, each with its parent's. */
export interface XmlFormat {
  open(name: string, parent: string, attributes: Record<string, string>): void;
  close(name: string, parent: string, text: string): void;
  contents(): FileContents;
}

/** Apps write "Out & back" as it was typed. The parser gets a stand-in for such an ampersand. */
const BARE_AMPERSAND =
  /&(?!(?:amp|lt|gt|quot|apos|#\d{1,7}|#x[\da-fA-F]{1,6});)/g;
const STAND_IN = '\uFDD0';
const LONGEST_ENTITY = '&#x10FFFF;'.length;

async function* textOf(
  chunks: Chunks,
  encoding: string,
): AsyncIterable<string> {
  const decoder = new TextDecoder(encoding);
  let held = '';
  for await (const chunk of chunks) {
    const text = held + decoder.decode(chunk, { stream: true });
    // An entity may lie across two chunks.
    const last = text.lastIndexOf('&');
    const end =
      last > text.length - LONGEST_ENTITY && last >= 0 ? last : text.length;
    held = text.slice(end);
    yield text.slice(0, end).replace(BARE_AMPERSAND, STAND_IN);
  }
  yield held.replace(BARE_AMPERSAND, STAND_IN);
}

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
    format?.close(
      path.pop() ?? '',
      path.at(-1) ?? '',
      text.trim().replaceAll(STAND_IN, '&'),
    );
    text = '';
  });

  let begun = false;
  for await (const decoded of textOf(chunks, encoding)) {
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
