import { z } from 'zod';
import {
  ACTIVITY_LIMITS,
  strengthSetSchema,
  type StrengthSet,
} from '../api/activities';
import { parseCount, parseLoad, type LoadUnit } from '../units/parse';
import { AMBIGUOUS_THOUSANDS, filledIn, typedNumber } from '../units/typed';
import { findExercise } from './exercises';

type TypedSet = { reps: string; load: string };

/** A strength session as it is typed. */
export type StrengthLog = { exercises: { name: string; sets: TypedSet[] }[] };

const { shape } = strengthSetSchema;

/** Reads a typed session into its sets. An empty load is body weight alone. */
export function strengthLogSchema(
  unit: LoadUnit,
): z.ZodType<StrengthSet[], StrengthLog> {
  const set = z.object({
    reps: typedNumber(parseCount, { invalid: 'must be a whole number' })
      .pipe(filledIn)
      .pipe(shape.reps),
    load: typedNumber(text => parseLoad(text, unit), {
      invalid: 'must be a number, such as 62.5',
      ambiguous: AMBIGUOUS_THOUSANDS,
    })
      .transform(kg => kg ?? undefined)
      .pipe(shape.loadKg),
  });
  return z
    .object({
      exercises: z.array(
        z.object({ name: shape.exercise, sets: z.array(set) }),
      ),
    })
    .transform(({ exercises }) =>
      exercises.flatMap(({ name, sets }) =>
        sets.map(({ reps, load }) => ({
          exercise: findExercise(name)?.id ?? name,
          reps,
          loadKg: load,
        })),
      ),
    );
}

export const isLogFull = ({ exercises }: StrengthLog): boolean =>
  exercises.flatMap(({ sets }) => sets).length >= ACTIVITY_LIMITS.sets;
