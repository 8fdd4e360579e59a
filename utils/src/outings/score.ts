import { spanOf } from '@eqt/core/duplicates/copy';
import {
  lengthMs,
  sharedMs,
  withoutGaps,
  type Span,
} from '@eqt/core/duplicates/spans';
import type { Verdict } from '@eqt/core/duplicates/verdict';
import { kitOf, sightingsOf, type Sighting } from './devices';
import { dice } from './dice';
import { training, type Outing } from './habits';

export interface Story {
  outing: Outing;
  sightings: Sighting[];
}

export interface Result extends Story {
  trueM: number;
  countedM: number;
  isRight: boolean;
  isAsked: boolean;
  /** The specification skips an import of it, for a recording that lacks some of the distance. */
  isSpecCase: boolean;
}

export type Rule = (
  sightings: Sighting[],
) => Promise<(Sighting & Verdict)[]> | (Sighting & Verdict)[];

const FIRST_DAY = Date.UTC(2026, 0, 5);

/** One athlete's outings, each with the activities that it left. */
export function athleteStories(seed: number, count: number): Story[] {
  const own = dice(seed);
  const kit = kitOf(own);
  const outings = training(own, FIRST_DAY);
  return Array.from({ length: count }, () => {
    const outing: Outing = outings.next().value;
    return { outing, sightings: sightingsOf(own, kit, outing) };
  });
}

/** No rule can count ground that no device saw. */
function seenM({ outing, sightings }: Story): number {
  const seen = new Set(sightings.flatMap(({ saw }) => saw.slice(1)));
  return outing.steps.reduce(
    (sum, step, index, steps) =>
      seen.has(step) ? sum + step.metres - steps[index - 1]!.metres : sum,
    0,
  );
}

const piecesOf = (row: Sighting): Span[] =>
  row.hiddenStart
    ? []
    : withoutGaps(
        spanOf(row),
        row.pauses.map(({ from, to }) =>
          spanOf({ startedAt: from, endedAt: to }),
        ),
      );

export const isImport = ({ source }: Sighting): boolean =>
  source === 'strava' || source === 'file';

/** The specification's rule, word for word: the first recording, if they share over half of the import's time. */
export function skippedFor(
  row: Sighting,
  all: Sighting[],
): Sighting | undefined {
  if (!isImport(row)) return undefined;
  const own = piecesOf(row);
  const covers = all.filter(
    other => other.source === 'gps' && sharedMs(own, piecesOf(other)) > 0,
  );
  return 2 * sharedMs(own, covers.flatMap(piecesOf)) > lengthMs(own)
    ? covers[0]
    : undefined;
}

export async function score(stories: Story[], rule: Rule): Promise<Result[]> {
  const settled = await rule(stories.flatMap(story => story.sightings));
  const byId = new Map(settled.map(row => [row.id, row]));
  const asked = new Set(
    settled.flatMap(({ id, twins }) =>
      twins?.question ? [id, twins.question.about] : [],
    ),
  );
  return stories.map(story => {
    const rows = story.sightings.map(({ id }) => byId.get(id)!);
    const metres = (some: Sighting[]): number =>
      some.reduce((sum, row) => sum + row.distanceM, 0);
    const trueM = seenM(story);
    const countedM = metres(rows.filter(row => !row.duplicateOf));
    const recordings = rows.filter(
      row => row.source === 'gps' && row.saw.length > 0,
    );
    return {
      ...story,
      trueM,
      countedM,
      isRight: Math.abs(countedM - trueM) <= trueM / 10,
      isAsked: rows.some(({ id }) => asked.has(id)),
      isSpecCase:
        metres(recordings) < 0.9 * trueM &&
        rows.some(row => skippedFor(row, recordings)),
    };
  });
}
