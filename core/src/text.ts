const BREAKS = /[\t-\r\x85\u2028\u2029]+/g;

/** Control codes, the codes that turn text round, and blanks that pass for letters. */
const UNWANTED =
  /[\p{Cc}\p{Surrogate}\u00ad\u061c\u115f\u1160\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufeff\uffa0\ufff9-\ufffb]/gu;

/** These may stay, since Persian, the Indic scripts and emoji need joiners and selectors, but they show nothing. */
const UNSEEN = /[\s\p{Cf}\p{Default_Ignorable_Code_Point}]/gu;

export const visibleLength = (text: string): number =>
  text.replace(UNSEEN, '').length;

/** A name or title as one line that can't disturb the text around it. Empty if it would show nothing. */
export function cleanLine(text: string): string {
  const line = text.replace(BREAKS, ' ').replace(UNWANTED, '').trim();
  return visibleLength(line) ? line : '';
}
