import type { Place } from '@eqt/core/api/places';
import { Piscina } from 'piscina';
import { bundled } from '../paths';

export const ATTRIBUTION = 'Places from GeoNames (geonames.org), CC BY 4.0';

/** The gazetteer takes seconds to open, so it has a thread of its own, which starts at the first search. */
const finder = new Piscina<string, Place[]>({
  execArgv: [],
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: Infinity,
});

/** Places with a word that begins so, biggest first. Words that match no name narrow by region: "perth scotland". */
export const searchPlaces = async (query: string): Promise<Place[]> =>
  finder.run(query, { filename: await bundled('finder') });
