import type { Db } from './types';

/** For hot paths: builds a query once per connection, where drizzle would build it for each call. */
export function prepared<Query>(build: (db: Db) => Query): (db: Db) => Query {
  const queries = new WeakMap<Db, Query>();
  return db => {
    if (!queries.has(db)) queries.set(db, build(db));
    return queries.get(db)!;
  };
}
