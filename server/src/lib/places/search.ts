import { setImmediate } from 'node:timers/promises';
import type { Place } from '@eqt/core/api/places';
import { readPlaces } from './gazetteer';
import { fold, spellingsOf, tailsOf } from './spelling';

const LIMIT = 10;
const PLACES_PER_TURN = 1000;
/** Slots kept for whole names and race starts, or "Ely" would be lost among bigger towns that begin so. */
const FAVOURED = 5;

interface Index {
  places: Place[];
  /** In alphabetical order. */
  keys: string[];
  /** For each key, its place's position in `places`: the lower, the bigger. */
  ranks: Uint32Array;
  starts: Set<number>;
  /** Each region's folded name, after a space. */
  regions: Map<string, string>;
}

/** It stops for breath, so that other requests are answered meanwhile. */
async function indexOf(places: Place[]): Promise<Index> {
  const entries: { key: string; rank: number }[] = [];
  for (const [rank, { name, startOf }] of places.entries()) {
    if (rank % PLACES_PER_TURN === 0) await setImmediate();
    const spellings = [
      ...spellingsOf(name),
      ...(startOf ? spellingsOf(startOf) : []),
    ];
    for (const key of new Set(spellings.flatMap(tailsOf)))
      entries.push({ key, rank });
  }
  entries.sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0));
  return {
    places,
    keys: entries.map(({ key }) => key),
    ranks: Uint32Array.from(entries, ({ rank }) => rank),
    starts: new Set(
      places.flatMap(({ startOf }, rank) => (startOf ? [rank] : [])),
    ),
    regions: new Map(
      [...new Set(places.map(place => place.region))].map(region => [
        region,
        ` ${fold(region)}`,
      ]),
    ),
  };
}

function firstNotBefore(keys: string[], key: string): number {
  let [low, high] = [0, keys.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((keys[middle] ?? key) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The lowest `count` distinct ranks that are wanted, in one pass. */
function lowest(
  ranks: Uint32Array,
  count: number,
  wanted: (rank: number) => boolean,
): number[] {
  let best: number[] = [];
  for (const rank of ranks) {
    if (
      rank < (best[count - 1] ?? Infinity) &&
      !best.includes(rank) &&
      wanted(rank)
    ) {
      best = [...best, rank].sort((a, b) => a - b).slice(0, count);
    }
  }
  return best;
}

function find(
  { places, keys, ranks, starts, regions }: Index,
  name: string,
  within: string,
): Place[] {
  const from = firstNotBefore(keys, name);
  // Folded keys hold only spaces, digits and letters, which sort between these two.
  const whole = ranks.subarray(from, firstNotBefore(keys, `${name}\x01`));
  const begun = ranks.subarray(from, firstNotBefore(keys, `${name}~`));
  const inRegion = (rank: number): boolean =>
    !within ||
    !!regions.get(places[rank]?.region ?? '')?.includes(` ${within}`);

  const chosen = new Set([
    ...lowest(
      whole,
      FAVOURED,
      rank => inRegion(rank) && spellingsOf(places[rank]?.name ?? '').has(name),
    ),
    ...(name.length > 3
      ? lowest(begun, FAVOURED, rank => starts.has(rank) && inRegion(rank))
      : []),
    ...lowest(begun, LIMIT, inRegion),
  ]);
  return [...chosen]
    .slice(0, LIMIT)
    .sort((a, b) => a - b)
    .flatMap(rank => places[rank] ?? []);
}

/** Built at the first search, since it takes a second or two and most processes never need it. */
let index: Promise<Index> | undefined;

/** Places with a word that begins so, biggest first. Words that match no name narrow by region: "perth australia". */
export async function searchPlaces(query: string): Promise<Place[]> {
  const gazetteer = await (index ??= readPlaces().then(indexOf));
  const words = fold(query).split(' ').filter(Boolean);
  for (let length = words.length; length > 0; length--) {
    const found = find(
      gazetteer,
      words.slice(0, length).join(' '),
      words.slice(length).join(' '),
    );
    if (found.length > 0) return found;
  }
  // A region that the gazetteer spells otherwise ("Bend, Oregon") must not hide the town.
  const [town = '', region] = query.split(',');
  return region === undefined ? [] : searchPlaces(town);
}
