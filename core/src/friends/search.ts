/** Letters whose stroke or ligature Unicode does not take apart. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[øłđðıßæœþ]/g, letter => PLAIN_LETTERS[letter] ?? letter)
    .split(/[\s\-.,"“”()@#]+/)
    .filter(Boolean);

/** A display name as it is indexed: its words without case or accents, one space apart. */
export const searchKey = (displayName: string): string =>
  wordsOf(displayName).join(' ');

/** Takes "Åsa Berg #4f2a" apart. A tag may stand alone, and what looks like one may be part of the name. */
export function parseSearch(text: string): {
  words: string[];
  tagged?: { words: string[]; tag: string };
} {
  const [, name = '', tag] = /^(?:(.*)#)?\s*(\w+)\s*$/.exec(text) ?? [];
  return {
    words: wordsOf(text),
    tagged: tag ? { words: wordsOf(name), tag: tag.toLowerCase() } : undefined,
  };
}
