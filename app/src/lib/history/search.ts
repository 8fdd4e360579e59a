import type { Sport } from '@eqt/core/api/common';
import { searchKey } from '@eqt/core/friends/search';
import { read } from '../db';
import type { Sql } from '../db/database';
import { foundRows, type Found, type Place } from './place';

/** A longer word is known by this many letters. */
const TERM_LETTERS = 16;
const TITLES_A_TURN = 500;
/** A term with this many titles is common, and needs no closer count. */
const COMMON = 500;

/** Emoji, and the characters of scripts that leave no spaces, are each a word. */
const LONE_CHARACTER =
  /[\u2600-\u27bf\u3040-\u30ff\u3400-\u9fff\u{1f000}-\u{1faff}]/gu;
const BETWEEN_WORDS = /[\s!-/:-@[-`{-~\u2010-\u2027\ufe0f]+/;

export const wordsIn = (text: string): string[] =>
  searchKey(text)
    .replace(LONE_CHARACTER, ' $& ')
    .split(BETWEEN_WORDS)
    .filter(Boolean);

const lettersOf = (word: string): string[] => [...word].slice(0, TERM_LETTERS);

/** No word has a colon. */
const sportTerm = (sport: Sport): string => `:${sport}`;

/** Two words may each be common and never meet ("morning evening"). The term for their pair is then rare. */
function pairsOf(words: string[], sport: Sport | null): string[] {
  const starts = words.map(lettersOf).flatMap(([a, b]) => (b ? a! + b : []));
  const members = [...new Set(starts), ...(sport ? [sportTerm(sport)] : [])];
  return members.flatMap(one =>
    members.flatMap(other => (one < other ? `${one} ${other}` : [])),
  );
}

/** Every beginning of every word, so that whatever has been typed so far is one term. */
function termsOf(title: string, sport: Sport): string[] {
  const words = wordsIn(title);
  const terms = new Set([sportTerm(sport), ...pairsOf(words, sport)]);
  for (const word of words) {
    let beginning = '';
    for (const letter of lettersOf(word)) terms.add((beginning += letter));
  }
  return [...terms];
}

/** Indexes some of the titles that wait. True if there may be more. */
async function indexSome(sql: Sql, accountId: string): Promise<boolean> {
  const result = await sql.getFirstAsync<{ list: string }>(
    `SELECT json_group_array(json_array(key, started_at, (summary ->> 'title') || coalesce(' ' || (summary ->> '$.twins.title'), ''), sport)) AS list
     FROM (SELECT * FROM titles INDEXED BY titles_waiting WHERE account_id = ? AND terms IS NULL LIMIT ?)
     CROSS JOIN activities USING (account_id, id)`,
    accountId,
    TITLES_A_TURN,
  );
  const waiting: [number, string, string, Sport][] = JSON.parse(result!.list);
  if (waiting.length === 0) return false;
  await sql.runAsync(
    'UPDATE titles SET start_ms = value ->> 1, terms = value -> 2 FROM json_each(?) WHERE titles.key = value ->> 0',
    JSON.stringify(
      waiting.map(([key, startedAt, title, sport]) => [
        key,
        Date.parse(startedAt),
        termsOf(title, sport),
      ]),
    ),
  );
  return waiting.length === TITLES_A_TURN;
}

/** Does ahead of a search what it would have to do first, in turns short enough to hold nothing up. */
export async function prepareSearch(accountId: string): Promise<void> {
  while (await read(sql => indexSome(sql, accountId)));
}

/** The activities with a word that begins with each of `words`, newest first. It walks the rarest term, so its cost is the page's. */
export async function searchTitles(
  sql: Sql,
  accountId: string,
  { words, sport }: { words: string[]; sport: Sport | null },
  [beforeMs, tie]: Place,
  limit: number,
): Promise<Found[]> {
  while (await indexSome(sql, accountId));
  const terms = words.map(word => lettersOf(word).join(''));
  if (sport) terms.push(sportTerm(sport));
  const rarest = await sql.getFirstAsync<{ value: string }>(
    `SELECT value FROM json_each(?)
     ORDER BY (SELECT count(*) FROM (SELECT 1 FROM title_terms WHERE term = value LIMIT ${COMMON})), key`,
    JSON.stringify([...pairsOf(words, sport), ...terms]),
  );
  const hasTerm =
    'AND EXISTS (SELECT 1 FROM title_terms WHERE term = ? AND start_ms = hit.start_ms AND title = hit.title)';
  return foundRows(
    sql,
    `SELECT summary, hit.title AS tie
     FROM title_terms AS hit CROSS JOIN titles ON key = hit.title CROSS JOIN activities USING (account_id, id)
     WHERE hit.term = ? AND (hit.start_ms, hit.title) < (?, ?) ${hasTerm.repeat(terms.length)} AND account_id = ?
     ORDER BY hit.start_ms DESC, hit.title DESC LIMIT ?`,
    ...[rarest!.value, beforeMs, tie ?? 0, ...terms, accountId, limit],
  );
}
