import type { z } from 'zod';
import type { Units } from '../api/common';
import { goalInputSchema } from '../api/goals';
import { parseDistance, type Parsed } from '../units/parse';
import { filledIn, typedNumber } from '../units/typed';

const ROUND_THOUSANDS = /^\s*(\d{1,3}[.,]000|[1-9][.,]\d00)(?![\d.,])/;
const EITHER_WAY = /^\s*[1-9]\d?[.,]\d{3}(?![\d.,])/;

/** Goals run to many thousands. "3,000" and "2.500" are such, but "42,195" may be a marathon or a year's riding. */
function parseGoal(text: string, units: Units): Parsed {
  if (ROUND_THOUSANDS.test(text))
    return parseDistance(text.replace(/[.,]/, ''), units);
  return EITHER_WAY.test(text)
    ? { problem: 'ambiguous' }
    : parseDistance(text, units);
}

/** The form's field for a goal's distance, in metres. */
export const typedTarget = (units: Units): z.ZodType<number, string> =>
  typedNumber(text => parseGoal(text, units), {
    invalid: 'must be a number, like 3000',
    ambiguous: 'could be read two ways: write it like 2027 or 42.2',
  })
    .pipe(filledIn)
    .pipe(goalInputSchema.shape.targetM);
