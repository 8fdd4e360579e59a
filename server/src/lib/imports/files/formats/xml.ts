import { xmlParser, type XmlListener } from '@eqt/core/xml/parser';
import type { Chunks } from '../bytes';
import { FILE_LIMITS, inMb } from '../limits';
import type { FileContents } from '../outing';
import { Unreadable } from '../problems';

export interface XmlFormat extends XmlListener {
  contents(): FileContents;
}

/** Streams a document to the format that its root names. */
export async function readXml(
  chunks: Chunks,
  encoding: string,
  formatFor: (root: string) => XmlFormat,
): Promise<FileContents> {
  let format: XmlFormat | undefined;
  let charsSinceTag = 0;
  const parser = xmlParser({
    open(name, parent, attributes) {
      if (parser.depth() >= FILE_LIMITS.xmlDepth)
        throw new Unreadable(
          `Its XML is nested more than ${FILE_LIMITS.xmlDepth} deep.`,
        );
      format ??= formatFor(name);
      format.open(name, parent, attributes);
      charsSinceTag = 0;
    },
    close: (name, parent, text) => format?.close(name, parent, text),
  });

  const decoder = new TextDecoder(encoding);
  for await (const chunk of chunks) {
    const text = decoder.decode(chunk, { stream: true });
    parser.write(text);
    charsSinceTag += text.length;
    if (charsSinceTag > FILE_LIMITS.xmlTextChars)
      throw new Unreadable(
        `It has more than ${inMb(FILE_LIMITS.xmlTextChars)} of text in one place.`,
      );
  }
  parser.end();
  return format?.contents() ?? { outings: [], hasRoute: false };
}
