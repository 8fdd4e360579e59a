import type { Span } from '@eqt/core/duplicates/spans';
import type { Db } from '../db/types';
import { loadOutlines, type Outline } from './store';

export type OutlineReader = {
  /** The activities that meet the span, and perhaps more. */
  load(span: Span): Promise<Outline[]>;
  /** From now on `load` gives these rows as they are here, written or not. */
  assume(rows: Outline[]): void;
};

/** Remembers its last read, so that duplicates and quests are usually settled from one query. */
export function outlineReader(tx: Db, userId: string): OutlineReader {
  const assumed = new Map<string, Outline>();
  let last: (Span & { rows: Outline[] }) | undefined;
  return {
    async load(span) {
      if (!last || span.from < last.from || span.to > last.to) {
        last = { ...span, rows: await loadOutlines(tx, userId, span) };
      }
      return [
        ...last.rows.filter(({ id }) => !assumed.has(id)),
        ...[...assumed.values()].filter(row => !row.deletedAt),
      ];
    },
    assume: rows => rows.forEach(row => assumed.set(row.id, row)),
  };
}
