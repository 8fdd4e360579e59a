import { type Athlete, SEARCH_LIMITS } from '@eqt/core/api/friends';
import { parseSearch } from '@eqt/core/friends/search';
import { and, desc, eq, ne, or, type SQL, sql } from 'drizzle-orm';
import { athletes } from '../db/schema/athletes';
import type { Db } from '../db/types';
import { athleteColumns } from './list';

/** Each word begins a word of the name. Quoting keeps whatever was typed as text. */
function nameMatches(words: string[]): SQL {
  if (!words.length) return sql`false`;
  const query = words
    .map(word => `'${word.replace(/['\\]/g, '\\$&')}':*`)
    .join(' & ');
  return sql`array_to_tsvector(string_to_array(${athletes.searchName}, ' ')) @@ ${query}::tsquery`;
}

/** After a name, the start of the tag is enough. */
const tagMatches = ({
  words,
  tag,
}: {
  words: string[];
  tag: string;
}): SQL | undefined =>
  words.length
    ? and(nameMatches(words), sql`starts_with(${athletes.tag}, ${tag})`)
    : and(eq(athletes.tag, tag), athletes.onboarded);

export function searchAthletes(
  db: Db,
  searcherId: string,
  text: string,
): Promise<Athlete[]> {
  const { words, tagged } = parseSearch(text);
  return db
    .select(athleteColumns)
    .from(athletes)
    .where(
      and(
        ne(athletes.id, searcherId),
        or(nameMatches(words), tagged && tagMatches(tagged)),
      ),
    )
    .orderBy(
      desc(eq(athletes.tag, tagged?.tag ?? '')),
      desc(eq(athletes.searchName, words.join(' '))),
      athletes.searchName,
      athletes.tag,
    )
    .limit(SEARCH_LIMITS.results);
}
