import type { Topic } from './kinds';

/** By connection. */
const marked = new WeakMap<object, Set<Topic>>();

/** Notes that rows of this kind changed. Readers hear of it once, after the commit. */
export function markChanged(sql: object, topic: Topic): void {
  marked.set(sql, (marked.get(sql) ?? new Set<Topic>()).add(topic));
}

export function takeChanges(sql: object): Topic[] {
  const topics = [...(marked.get(sql) ?? [])];
  marked.delete(sql);
  return topics;
}
