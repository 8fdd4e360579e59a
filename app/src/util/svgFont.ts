import { Platform } from 'react-native';

/** SVG text is in the system typeface on a phone, but in a serif in the browser unless told. */
export const SVG_FONT = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, Roboto, Helvetica, Arial, sans-serif',
});

/** A little more than system typefaces take, in units of the font's size. */
export const textWidth = (text: string, bold = false): number =>
  (bold ? 1.1 : 1) *
  [...text].reduce(
    (sum, letter) =>
      sum +
      (/[ .,'iljtfrI·-]/.test(letter)
        ? 0.36
        : /[a-ln-vx-z\d\u00df-\u017f]/.test(letter)
          ? 0.6
          : letter < '\u1100'
            ? 0.82
            : 1.1),
    0,
  );
