import { z } from 'zod';

/** Up to this length, finding every fault costs nothing worth saving. */
const SHORT = 1000;

/** A list that is refused at once when it is too long, and at its first bad entry when it is long. */
export const listOf = <Item extends z.ZodType>(
  item: Item,
  max: number,
): z.ZodType<z.output<Item>[], z.input<Item>[]> =>
  z.preprocess((given: z.input<Item>[], context) => {
    if (!Array.isArray(given)) return given;
    if (given.length > max) {
      context.addIssue(`must have at most ${max} entries`);
      return [];
    }
    const bad =
      given.length > SHORT
        ? given.findIndex(entry => !item.safeParse(entry).success)
        : -1;
    return bad < 0 ? given : given.slice(0, bad + 1);
  }, z.array(item).max(max)) as z.ZodType<z.output<Item>[], z.input<Item>[]>;
