import { quoted, Unreadable } from '../problems';

type Mark = '.' | ',';

const WITH_MARK: Record<Mark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?(e[+-]?\d+)?$/i,
  ',': /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?(e[+-]?\d+)?$/i,
};

const ungrouped = (text: string): string =>
  text.replace(/^\+|(?<=\d)[\s'’](?=\d{3})/g, '');

const marksThatFit = (text: string): Mark[] =>
  (['.', ','] as const).filter(mark => WITH_MARK[mark].test(ungrouped(text)));

const valueWith = (text: string, mark: Mark): number =>
  Number(
    ungrouped(text)
      .replaceAll(mark === '.' ? ',' : '.', '')
      .replace(',', '.'),
  );

export type NumberReader = (text: string, what: string) => number | null;

/** "1.234" has two readings. The column's other cells must settle which, or the row is refused. */
export function numberReader(column: string[]): NumberReader {
  const proven = new Set(
    column
      .map(marksThatFit)
      .flatMap(marks => (marks.length === 1 ? marks : [])),
  );
  return (text, what) => {
    if (text === '') return null;
    const fitting = marksThatFit(text);
    const agreed = fitting.filter(mark => proven.has(mark));
    const [value, other] = new Set(
      (agreed.length > 0 ? agreed : fitting).map(mark => valueWith(text, mark)),
    );
    if (value === undefined || !(value < 1e9))
      throw new Unreadable(
        `Its ${what}, ${quoted(text)}, is not a number from 0 to a billion.`,
      );
    if (other !== undefined)
      throw new Unreadable(
        `Its ${what}, ${quoted(text)}, could mean ${value} or ${other}. Write it like 1234.5.`,
      );
    return value;
  };
}
