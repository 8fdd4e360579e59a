import { z } from 'zod';
import type { Parsed } from './parse';

interface Wording {
  invalid: string;
  ambiguous?: string;
}

/** A form's text field that holds a number; null when it is left empty. Messages continue the field's label. */
export const typedNumber = (
  parse: (text: string) => Parsed,
  wording: Wording,
): z.ZodType<number | null, string> =>
  z.string().transform((text, context) => {
    const parsed = parse(text);
    if ('value' in parsed) return parsed.value;
    if (parsed.problem === 'empty') return null;
    context.addIssue(wording[parsed.problem] ?? wording.invalid);
    return z.NEVER;
  });

export const filledIn = z.number('must be filled in');

export const AMBIGUOUS_THOUSANDS =
  'could be read two ways: write it like 1000 or 1.5';

/** A stored amount for a text field: at most two decimals, so that it can't be read as thousands. */
export const asTyped = (amount: number): string =>
  String(Math.round(amount * 100) / 100);
