export type Exercise = { id: string; name: string; isBodyweight: boolean };

const KNOWN: [name: string, isBodyweight: boolean, ...aliases: string[]][] = [
  ['Pull-up', true],
  ['Push-up', true, 'press-up'],
  ['Squat', false, 'back squat', 'barbell squat'],
  ['Deadlift', false],
  ['Bench press', false, 'bench'],
  ['Overhead press', false, 'shoulder press', 'military press', 'OHP'],
  ['Row', false, 'barbell row', 'bent-over row'],
  ['Lunge', true],
  ['Dip', true],
  ['Chin-up', true],
  ['Sit-up', true],
  ['Burpee', true],
  ['Step-up', true],
  ['Calf raise', true, 'heel raise'],
  ['Kettlebell swing', false, 'KB swing'],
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

export const exercises: Exercise[] = KNOWN.map(([name, isBodyweight]) => ({
  id: slug(name),
  name,
  isBodyweight,
}));

const idsBySpelling = new Map(
  KNOWN.flatMap(([name, , ...aliases]) =>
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

/** The usual name of a known exercise, and the athlete's own words for any other. */
export function exerciseName(text: string): string {
  const id = exerciseId(text);
  return exercises.find(exercise => exercise.id === id)?.name ?? text;
}
