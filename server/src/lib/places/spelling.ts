import anyAscii from 'any-ascii';

/** Lower-case ASCII words with single spaces. Unicode's own decomposition would miss ø and Ł. */
export const fold = (text: string): string =>
  anyAscii(text)
    .toLowerCase()
    .replace(/['`]/g, '')
    .replace(/[^a-z\d]+/g, ' ')
    .trim();

const DIGRAPHS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ø: 'oe',
  ü: 'ue',
  å: 'aa',
};

const VARIES = /[äöøüå]|\b(saint|sankt|st|mount)\b/i;

/** The ways people type a name: "koln" and "koeln", "saint moritz" and "st moritz". */
export function spellingsOf(name: string): Set<string> {
  const plain = fold(name);
  if (!VARIES.test(name)) return new Set([plain]);
  return new Set([
    plain,
    fold(
      name.replace(
        /[äöøüå]/gi,
        letter => DIGRAPHS[letter.toLowerCase()] ?? letter,
      ),
    ),
    plain.replace(/\b(saint|sankt)\b/, 'st').replace(/\bmount\b/, 'mt'),
    plain.replace(/\b(st|sankt)\b/, 'saint'),
  ]);
}

/** "new york city", "york city" and "city", so that a search may begin at any word. */
export const tailsOf = (spelling: string): string[] =>
  spelling.split(' ').map((_, from, words) => words.slice(from).join(' '));
