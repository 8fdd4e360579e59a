import type { Topic } from '../data/kinds';
import type { Sql } from './database';

const marked = new WeakMap<Sql, Set<Topic>>();

/** Notes that rows of this kind changed. Readers hear of it once, after the commit. */
export function markChanged(sql: Sql, topic: Topic): void {
  marked.set(sql, (marked.get(sql) ?? new Set<Topic>()).add(topic));
}

export function takeChanges(sql: Sql): Topic[] {
  const topics = [...(marked.get(sql) ?? [])];
  marked.delete(sql);
  return topics;
}
