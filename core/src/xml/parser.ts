import { SaxesParser } from 'saxes';

/** Hears a document's elements by their local names, each with its parent's. */
export interface XmlListener {
  open(name: string, parent: string, attributes: Record<string, string>): void;
  close(name: string, parent: string, text: string): void;
}

export interface XmlParser {
  /** How many elements are open. */
  depth(): number;
  write(text: string): void;
  /** Throws if the document is not whole. */
  end(): void;
}

/** Apps write "Out & back" as it was typed. The parser gets a stand-in for such an ampersand. */
const BARE_AMPERSAND =
  /&(?!(?:amp|lt|gt|quot|apos|#\d{1,7}|#x[\da-fA-F]{1,6});)/g;
const STAND_IN = '\uFDD0';
const LONGEST_ENTITY = '&#x10FFFF;'.length;

/** Takes a document in pieces. It neither fetches nor expands entities. */
export function xmlParser(listener: XmlListener): XmlParser {
  const parser = new SaxesParser();
  const path: string[] = [];
  let text = '';
  let held = '';
  let begun = false;

  parser.on('opentag', tag => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    listener.open(name, path.at(-1) ?? '', tag.attributes);
    path.push(name);
    text = '';
  });
  parser.on('text', more => (text += more));
  parser.on('cdata', more => (text += more));
  parser.on('closetag', () => {
    listener.close(
      path.pop() ?? '',
      path.at(-1) ?? '',
      text.trim().replaceAll(STAND_IN, '&'),
    );
    text = '';
  });

  function parse(piece: string): void {
    // Strava's archives have spaces before the declaration, which XML forbids.
    const meant = begun ? piece : piece.trimStart();
    begun ||= meant !== '';
    parser.write(meant.replace(BARE_AMPERSAND, STAND_IN));
  }

  return {
    depth: () => path.length,
    write(more) {
      const piece = held + more;
      // An entity may lie across two pieces.
      const last = piece.lastIndexOf('&');
      const end =
        last > piece.length - LONGEST_ENTITY && last >= 0 ? last : piece.length;
      held = piece.slice(end);
      parse(piece.slice(0, end));
    },
    end() {
      parse(held);
      parser.close();
    },
  };
}
