import type { Span } from '@eqt/core/duplicates/spans';
import type { Db } from '../db/types';
import { loadOutlines, type Outline } from './store';

export type OutlineReader = {
  /** The activities that meet the span, and perhaps more. */
  load(span: Span): Promise<Outline[]>;
  /** Call it after a write. */
  forget(): void;
};

/**
 * Remembers its last read, so that duplicates and quests are usually settled from one query. The first
 * read may go ahead of the write of `changed`, which spares an import from reading its own page back.
 */
export function outlineReader(
  tx: Db,
  userId: string,
  changed: ReadonlyMap<string, Outline>,
): OutlineReader {
  let isFirst = true;
  async function read(span: Span): Promise<Outline[]> {
    const rows = await loadOutlines(tx, userId, span);
    if (!isFirst) return rows;
    isFirst = false;
    return [
      ...rows.filter(({ id }) => !changed.has(id)),
      ...[...changed.values()].filter(row => !row.deletedAt),
    ];
  }

  let last: (Span & { rows: Outline[] }) | undefined;
  return {
    async load(span) {
      if (!last || span.from < last.from || span.to > last.to) {
        last = { ...span, rows: await read(span) };
      }
      return last.rows;
    },
    forget: () => (last = undefined),
  };
}
