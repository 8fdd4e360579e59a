import { z } from 'zod';
import {
  asTypedStart,
  readStart,
  typedStartShape,
  type Calendar,
  type TypedStart,
} from '../activities/typedStart';
import {
  ACTIVITY_LIMITS,
  strengthSetSchema,
  type Activity,
  type StrengthSet,
} from '../api/activities';
import { toInstant } from '../time';
import { formatNumber } from '../units/format';
import {
  loadUnitIn,
  parseCount,
  parseLoad,
  type LoadUnit,
} from '../units/parse';
import {
  AMBIGUOUS_THOUSANDS,
  asTyped,
  filledIn,
  typedNumber,
} from '../units/typed';
import { exerciseName, findExercise } from './exercises';
import { loadIn } from './format';

type TypedSet = { reps: string; load: string };

/** A strength session as it is typed. */
export type StrengthLog = TypedStart & {
  unit: LoadUnit;
  exercises: { name: string; sets: TypedSet[] }[];
};

export type Workout = { startedAt: string; sets: StrengthSet[] };

const { shape } = strengthSetSchema;
const MOST_KG = shape.loadKg.unwrap().maxValue!;

/** Reads a typed session whose bare loads are in `unit`. An empty load is body weight alone. */
export function strengthLogSchema(
  unit: LoadUnit,
  calendar: Calendar,
): z.ZodType<Workout, StrengthLog> {
  const loadKg = typedNumber(text => parseLoad(text, unit), {
    invalid: 'must be a number, such as 62.5',
    ambiguous: AMBIGUOUS_THOUSANDS,
  })
    .transform(kg => kg ?? 0)
    .refine(
      kg => kg <= MOST_KG,
      `must be at most ${formatNumber(Math.floor(loadIn(MOST_KG, unit)))} ${unit}`,
    );
  const set = z
    .custom<TypedSet>()
    .transform(typed => ({ ...typed, loadUnit: loadUnitIn(typed.load, unit) }))
    .pipe(
      z.object({
        reps: typedNumber(parseCount, { invalid: 'must be a whole number' })
          .pipe(filledIn)
          .pipe(shape.reps),
        load: loadKg,
        loadUnit: shape.loadUnit.unwrap(),
      }),
    );
  return z
    .object({
      ...typedStartShape,
      unit: shape.loadUnit.unwrap(),
      exercises: z.array(
        z.object({ name: shape.exercise, sets: z.array(set) }),
      ),
    })
    .transform((log, context) => ({
      startedAt: toInstant(readStart(log, 0, calendar, context)),
      sets: log.exercises.flatMap(({ name, sets }) =>
        sets.map(({ reps, load, loadUnit }) => ({
          exercise: findExercise(name)?.id ?? name,
          reps,
          loadKg: load,
          ...(load > 0 && { loadUnit }),
        })),
      ),
    }));
}

/** The form that would have made this workout. `usual` is for sets that don't say how they were typed. */
export function asStrengthLog(
  { startedAt, sets }: Pick<Activity, 'startedAt' | 'sets'>,
  usual: LoadUnit,
): StrengthLog {
  const unit = sets.find(set => set.loadUnit)?.loadUnit ?? usual;
  const exercises: StrengthLog['exercises'] = [];
  for (const { exercise, reps, loadKg, loadUnit = unit } of sets) {
    const name = exerciseName(exercise);
    if (exercises.at(-1)?.name !== name) exercises.push({ name, sets: [] });
    const amount = asTyped(loadIn(loadKg, loadUnit));
    const load = loadUnit === unit ? amount : `${amount} ${loadUnit}`;
    exercises
      .at(-1)!
      .sets.push({ reps: String(reps), load: loadKg ? load : '' });
  }
  return { ...asTypedStart(startedAt), unit, exercises };
}

export const isLogFull = ({
  exercises,
}: Pick<StrengthLog, 'exercises'>): boolean =>
  exercises.flatMap(({ sets }) => sets).length >= ACTIVITY_LIMITS.sets;
