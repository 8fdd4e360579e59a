import anyAscii from 'any-ascii';

const STRAVA_LANGUAGES =
  'en en-GB de es es-419 fr id it ja nl pt-BR pt-PT ru zh-Hans zh-Hant'.split(
    ' ',
  );

export const plainDate = (text: string): string =>
  anyAscii(text).toLowerCase().replace(/\s+/g, ' ');

/** How each language writes one part of some dates, with the meaning of each date. */
function wordsFor<Meaning>(
  part: 'month' | 'dayPeriod',
  styles: Intl.DateTimeFormatOptions[],
  dates: [ms: number, Meaning][],
): Map<string, Meaning> {
  const words = new Map<string, Meaning>();
  for (const language of STRAVA_LANGUAGES)
    for (const style of styles) {
      const format = new Intl.DateTimeFormat(language, {
        ...style,
        timeZone: 'UTC',
      });
      for (const [ms, meaning] of dates) {
        const found = format
          .formatToParts(ms)
          .find(({ type }) => type === part);
        const word = plainDate(found?.value ?? '').replace(/\W/g, '');
        if (/^[a-z]+$/.test(word)) words.set(word, meaning);
      }
    }
  return words;
}

let months: Map<string, number> | undefined;
let halves: Map<string, 'am' | 'pm'> | undefined;

/** Made on first use, since most uploads have no CSV. */
export const dateWords = {
  /** From 1 to 12. Some languages bend a month's name beside a day. */
  get months(): Map<string, number> {
    return (months ??= wordsFor(
      'month',
      (['short', 'long'] as const).flatMap(month => [
        { month },
        { month, day: 'numeric' },
      ]),
      Array.from({ length: 12 }, (_, n) => [Date.UTC(2024, n), n + 1]),
    ));
  },
  get halves(): Map<string, 'am' | 'pm'> {
    return (halves ??= wordsFor(
      'dayPeriod',
      [{ hour: 'numeric', hour12: true }, { timeStyle: 'medium' }],
      Array.from({ length: 24 }, (_, hour) => [
        Date.UTC(2024, 0, 1, hour),
        hour < 12 ? 'am' : 'pm',
      ]),
    ));
  },
};
