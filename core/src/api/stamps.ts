import { z } from 'zod';
import { idSchema, instantSchema } from './common';

/** When the athlete last set each field. */
export const stampsSchema = z.record(z.string().max(40), instantSchema);

/** Spread into the input of a write that a phone may send late, or twice. */
export const madeAt = {
  at: instantSchema
    .optional()
    .describe('When the athlete did it. Of two edits, the later one wins.'),
};

export const aboutRow = { id: idSchema, ...madeAt };
