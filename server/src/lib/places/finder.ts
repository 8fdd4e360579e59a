import type { Place } from '@eqt/core/api/places';
import { readPlaces, type Entry } from './gazetteer';
import { indexOf, type NameIndex } from './nameIndex';
import { fold, spellingsOf, tailsOf } from './spelling';

const LIMIT = 10;
/** Slots kept for whole names and race starts, or "Ely" would be lost among bigger towns that begin so. */
const FAVOURED = 5;
/** From this length, the start of a race's name or of a foreign name is no longer a coincidence. */
const TELLING = 4;
/** "Roma" means Rome, which is this many times as big as any Roma. "Salem" doesn't mean Jerusalem. */
const OUTWEIGHS = 20;

/** By each word of a place's name, by its names in other languages, and by each word of its races' names. */
type Gazetteer = Record<'names' | 'otherNames' | 'races', NameIndex<Entry>>;

const keysOf = (names: string[]): Set<string> =>
  new Set(names.flatMap(name => [...spellingsOf(name)].flatMap(tailsOf)));

async function openGazetteer(): Promise<Gazetteer> {
  const names: [string, Entry][] = [];
  const otherNames: [string, Entry][] = [];
  const races: [string, Entry][] = [];
  await readPlaces((place, others) => {
    const own = keysOf([place.name]);
    for (const key of own) names.push([key, place]);
    for (const key of new Set(others.map(fold)))
      if (!own.has(key)) otherNames.push([key, place]);
    for (const key of keysOf(place.raceNames ?? [])) races.push([key, place]);
  });
  return {
    names: indexOf(names),
    otherNames: indexOf(otherNames),
    races: indexOf(races),
  };
}

const bySize = (a: Entry, b: Entry): number => b.population - a.population;

/** The `count` biggest distinct places that are wanted, in one pass. */
function biggest(
  places: Entry[],
  count: number,
  wanted: (place: Entry) => boolean,
): Entry[] {
  let best: Entry[] = [];
  for (const place of places) {
    const fits = place.population > (best[count - 1]?.population ?? -1);
    if (fits && !best.includes(place) && wanted(place))
      best = [...best, place].sort(bySize).slice(0, count);
  }
  return best;
}

/** Each of `within` must occur in the region's words. */
function find(
  { names, otherNames, races }: Gazetteer,
  name: string,
  within: string[],
): Entry[] {
  const inRegion = ({ region }: Entry): boolean =>
    within.every(word => region.words.includes(word));
  const isWhole = (place: Entry): boolean =>
    inRegion(place) && spellingsOf(place.name).has(name);
  const telling = name.length >= TELLING;

  const starts = telling ? races.begun(name) : races.named(name);
  const whole = biggest(names.named(name), FAVOURED, isWhole);
  const translated = biggest(otherNames.named(name), FAVOURED, inRegion);
  const renown = (whole[0]?.population ?? 0) * OUTWEIGHS;
  const own = new Set([
    ...whole,
    ...biggest(starts, FAVOURED, inRegion),
    ...translated.slice(0, 1).filter(place => place.population > renown),
    ...biggest(names.begun(name), LIMIT, inRegion),
  ]);
  const foreign = telling
    ? biggest(otherNames.begun(name), LIMIT, inRegion)
    : translated;
  const first = [...own].slice(0, LIMIT).sort(bySize);
  return [...new Set([...first, ...foreign])].slice(0, LIMIT);
}

function findTyped(gazetteer: Gazetteer, query: string): Entry[] {
  const words = fold(query).split(' ').filter(Boolean);
  const [town = '', region] = query.split(',');
  for (let length = words.length; length > 0; length--) {
    const name = words.slice(0, length).join(' ');
    const within = words.slice(length);
    // "ME" is Maine before it is the start of "Mexico".
    for (const end of within.length ? [' ', ''] : ['']) {
      const found = find(
        gazetteer,
        name,
        within.map(word => ` ${word}${end}`),
      );
      if (found.length) return found;
    }
  }
  // A region that the gazetteer doesn't know ("Keswick, Lake District") must not hide the town.
  return region === undefined ? [] : findTyped(gazetteer, town);
}

let opened: Promise<Gazetteer> | undefined;

/** The worker thread's entry. */
export default async function findPlaces(query: string): Promise<Place[]> {
  return findTyped(await (opened ??= openGazetteer()), query).map(
    ({ name, lat, lon, region, population, startOf }) => ({
      ...{ name, lat, lon, population, startOf },
      region: region.label,
    }),
  );
}
