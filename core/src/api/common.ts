import { z } from 'zod';
import { cleanLine, visibleLength } from '../text';

export const idSchema = z.guid('must be a UUID').toLowerCase();

/** Most times come in this form already, and parsing thousands of them is slow. */
const AS_STORED = /^.{19}\.\d{3}Z$/;

/** An ISO time with any offset, normalised to UTC so that times sort as text. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: 'must be an ISO time with a zone' })
  .overwrite(text =>
    AS_STORED.test(text) || Number.isNaN(Date.parse(text))
      ? text
      : new Date(text).toISOString(),
  )
  .refine(
    text => text >= '1970' && text < '9999',
    'must lie between the years 1970 and 9998',
  );

const tooShort = (min: number): string =>
  min === 1 ? 'must not be empty' : `must have at least ${min} characters`;

/** One line of an athlete's own text. PostgreSQL can't store NUL or half a surrogate pair. */
export const textSchema = (min: number, max: number): z.ZodString =>
  z
    .string()
    .trim()
    .min(min, tooShort(min))
    .max(max, `must have at most ${max} characters`)
    .refine(
      text => !/[\0\p{Surrogate}]/u.test(text),
      'holds an invalid character',
    );

/** A name or title, which other athletes may come to read. */
export const nameSchema = (min: number, max: number): z.ZodString =>
  textSchema(0, max)
    .overwrite(cleanLine)
    .refine(text => visibleLength(text) >= min, tooShort(min));

/** Another athlete's name or title. One that was stored uncleaned is cleaned on its way out. */
export const shownNameSchema = z.string().overwrite(cleanLine);

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Point = z.infer<typeof pointSchema>;

export const distanceSportSchema = z.enum(['run', 'ride']);
export type DistanceSport = z.infer<typeof distanceSportSchema>;

export const sportSchema = z.enum([...distanceSportSchema.options, 'strength']);
export type Sport = z.infer<typeof sportSchema>;

export const unitsSchema = z.enum(['km', 'mi']);
export type Units = z.infer<typeof unitsSchema>;

export const byIdSchema = z.object({ id: idSchema });

export const emptySchema = z.object({});

export const errorBodySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

/** A list that skips the rows it can't read, such as one of a sport that a newer server has added. */
export function readableRows<Row extends z.ZodType>(
  row: Row,
): z.ZodType<z.output<Row>[]> {
  const whole = z.array(row);
  const sifted = z
    .array(z.unknown())
    .transform((rows): unknown =>
      rows.filter(each => row.safeParse(each).success),
    );
  // Nearly every list is whole, and is then parsed only once.
  return whole.or(sifted.pipe(whole));
}
