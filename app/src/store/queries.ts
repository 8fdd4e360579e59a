import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

/** The cache of what the screens read. Features add their endpoints through `lib/query`. */
export const queries = createApi({
  reducerPath: 'queries',
  baseQuery: fakeBaseQuery<string>(),
  tagTypes: ['topic'],
  endpoints: () => ({}),
  // An answer goes with its last screen, so that no route lingers in memory.
  keepUnusedDataFor: 0,
  // Some answers depend on the time as well as on the rows.
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  // Otherwise one slow call to the server would hold back every local query.
  invalidationBehavior: 'immediately',
});

export const tagsOf = (
  topics: readonly string[],
): { type: 'topic'; id: string }[] => topics.map(id => ({ type: 'topic', id }));

export const rereadAll = (
  topics: readonly string[],
): ReturnType<typeof queries.util.invalidateTags> =>
  queries.util.invalidateTags(tagsOf(topics));
