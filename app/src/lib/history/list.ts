import type { ActivitySummary } from '@eqt/core/api/activities';
import type { Sport } from '@eqt/core/api/common';
import { toInstant } from '@eqt/core/time';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { Sql } from '../db/database';
import { localPagedQuery, type Page } from '../query/paged';
import { monthEnd, monthTotals, type MonthTotals } from './months';
import { foundRows, type Found, type Place } from './place';
import { searchTitles } from './search';

const PAGE_SIZE = 50;
const END_OF_TIME = Date.UTC(9999, 0);

export interface HistoryFilter {
  /** As `wordsIn` gives them. */
  words: string[];
  sport: Sport | null;
  /** The list begins with this month, and not with the newest. */
  month: number | null;
}

export interface MonthHeader {
  month: number;
  /** Null in a search, which shows only a part of the month. */
  totals: MonthTotals | null;
}

export type HistoryItem = ActivitySummary | MonthHeader;

function newestBefore(
  sql: Sql,
  accountId: string,
  sport: Sport | null,
  [beforeMs, tie]: Place,
): Promise<Found[]> {
  const before = toInstant(beforeMs);
  return foundRows(
    sql,
    `SELECT summary, id AS tie
     FROM activities INDEXED BY ${sport ? 'activities_counting' : 'activities_by_start'}
     WHERE account_id = ? AND duplicate_of IS NULL ${sport ? 'AND sport = ?' : ''}
       AND started_at <= ? AND (started_at < ? OR id < ?)
     ORDER BY started_at DESC, id DESC LIMIT ?`,
    ...(sport ? [accountId, sport] : [accountId]),
    ...[before, before, tie ?? '', PAGE_SIZE],
  );
}

/** Puts a header before each month's first activity. `shownFrom` is where the last page's month began. */
function withHeaders(found: Found[], shownFrom: number): HistoryItem[] {
  let month = shownFrom;
  return found.flatMap(([activity]): HistoryItem[] => {
    const startMs = Date.parse(activity.startedAt);
    if (startMs >= month) return [activity];
    month = startOfMonth(startMs).getTime();
    return [{ month, totals: null }, activity];
  });
}

export const isHeader = (item: HistoryItem): item is MonthHeader =>
  'month' in item;

async function historyPage(
  sql: Sql,
  accountId: string,
  after: Place | null,
  { words, sport, month }: HistoryFilter,
): Promise<Page<HistoryItem, Place>> {
  const place = after ?? [month === null ? END_OF_TIME : monthEnd(month), null];
  const found =
    words.length > 0
      ? await searchTitles(sql, accountId, { words, sport }, place, PAGE_SIZE)
      : await newestBefore(sql, accountId, sport, place);
  const items = withHeaders(
    found,
    after ? startOfMonth(after[0]).getTime() : Infinity,
  );
  if (words.length === 0) {
    const headers = items.filter(isHeader);
    const months = headers.map(header => header.month);
    const totals = await monthTotals(sql, accountId, sport, months);
    headers.forEach((header, index) => (header.totals = totals[index]!));
  }
  const last = found[PAGE_SIZE - 1];
  return {
    items,
    next: last ? [Date.parse(last[0].startedAt), last[1]] : null,
  };
}

/** The activities that count, newest first, under their months. */
export const useHistory = localPagedQuery(['activity'], historyPage);
