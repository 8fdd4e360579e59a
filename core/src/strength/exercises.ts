export type Exercise = { id: string; name: string };

const KNOWN: [name: string, ...aliases: string[]][] = [
  ['Pull-up'],
  ['Push-up', 'press-up'],
  ['Squat', 'back squat', 'barbell squat'],
  ['Deadlift'],
  ['Dip'],
  ['Bench press', 'bench'],
  ['Overhead press', 'shoulder press', 'military press', 'OHP'],
  ['Row', 'barbell row', 'bent-over row'],
  ['Lunge'],
  ['Chin-up'],
  ['Sit-up'],
  ['Burpee'],
  ['Step-up'],
  ['Calf raise', 'heel raise'],
  ['Kettlebell swing', 'KB swing'],
];

/** Lower-case words joined by hyphens, in any script. */
const slug = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .split(/[\s\p{P}]+/u)
    .filter(Boolean)
    .join('-');

const squeeze = (text: string): string => slug(text).replaceAll('-', '');

export const exercises: Exercise[] = KNOWN.map(([name]) => ({
  id: slug(name),
  name,
}));

const idsBySpelling = new Map(
  KNOWN.flatMap(([name, ...aliases]) =>
    [name, ...aliases].flatMap(spelling =>
      ['', 's', 'es'].map(
        plural => [squeeze(spelling) + plural, slug(name)] as const,
      ),
    ),
  ),
);

/** One readable id for every spelling: "Pull-up", "pullups" and "PULL UPS" are all `pull-up`. */
export const exerciseId = (text: string): string =>
  idsBySpelling.get(squeeze(text)) ?? (slug(text) || text.trim());

export function findExercise(text: string): Exercise | undefined {
  const id = exerciseId(text);
  return exercises.find(exercise => exercise.id === id);
}

/** The usual name of a known exercise, and the athlete's own words for any other. */
export const exerciseName = (text: string): string =>
  findExercise(text)?.name ?? text;

/** The known exercises with a spelling that contains `text`, most common first. */
export function suggestExercises(text: string): Exercise[] {
  const typed = squeeze(text);
  const ids = new Set(
    [...idsBySpelling].flatMap(([spelling, id]) =>
      spelling.includes(typed) ? id : [],
    ),
  );
  return exercises.filter(({ id }) => ids.has(id));
}
