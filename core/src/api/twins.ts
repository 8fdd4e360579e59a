import { z } from 'zod';
import { idSchema } from './common';

/** What the duplicate rule found about an activity, beside `duplicateOf`. */
export const twinsSchema = z.object({
  /** Why it is set aside; null if it counts. */
  reason: z
    .enum(['time', 'route', 'guess', 'rawFile', 'named', 'chosen'])
    .nullable(),
  /** How many copies are set aside for it. */
  copies: z.int(),
  /** The title that the athlete gave one of those, if its own is only a default. */
  title: z.string().nullable(),
  /** It is much `longer` than what counts, its match is a `guess`, or the call was `close`. */
  question: z
    .object({ kind: z.enum(['longer', 'guess', 'close']), about: idSchema })
    .nullable(),
});
export type Twins = z.infer<typeof twinsSchema>;
