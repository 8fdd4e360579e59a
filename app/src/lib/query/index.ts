import type { SkipToken } from '@reduxjs/toolkit/query/react';
import { queries, tagsOf } from '~/store/queries';
import type { Topic } from '../db/kinds';
import {
  localSource,
  outsideSource,
  useKey,
  useReload,
  type Key,
  type LocalRead,
  type Source,
} from './endpoint';

export { skipToken } from '@reduxjs/toolkit/query/react';

export interface Loading<Data> {
  /** Undefined until the first answer for these arguments. It is frozen, and stays while a reload runs or fails. */
  data: Data | undefined;
  error: string | undefined;
  reload: () => void;
}

/** The arguments must be JSON. `skipToken` in their place reads nothing. */
export type QueryHook<Args extends unknown[], Data> = (
  ...args: Args | [SkipToken]
) => Loading<Data>;

interface Options<Data> {
  /** How long after an answer to read again while the app is in front; 0 for never. */
  pollMs?: (last: { data?: Data; error?: unknown }) => number;
}

function hookOf<Args extends unknown[], Data>(
  { name, topics, answer }: Source<Args, Data>,
  { pollMs }: Options<Data> = {},
): QueryHook<Args, Data> {
  const endpoint = queries.injectEndpoints({
    endpoints: build => ({
      [name]: build.query<Data, Key<Args>>({
        queryFn: (key, { extra }) => answer(key, extra),
        providesTags: tagsOf(topics),
        // Sharing would walk each route, and split an object that an answer holds twice.
        structuralSharing: false,
      }),
    }),
  }).endpoints[name]!;

  return function useQuery(...args) {
    const { data, error } = endpoint.useQuery(useKey(args), {
      pollingInterval: pollMs,
      skipPollingIfUnfocused: true,
      selectFromResult: ({ currentData, error }) => ({
        data: currentData as Data | undefined,
        error: error as string | undefined,
      }),
    });
    return { data, error, reload: useReload(name) };
  };
}

/** Makes the hook for a read of the athlete's stored rows. It runs again when rows of those `topics` change. */
export const localQuery = <Args extends unknown[], Data>(
  topics: Topic[],
  read: LocalRead<Args, Data>,
  options?: Options<Data>,
): QueryHook<Args, Data> => hookOf(localSource(topics, read), options);

/** Makes the hook for a read from the server or from a service of the phone. */
export const query = <Args extends unknown[], Data>(
  load: (...args: Args) => Promise<Data>,
  options?: Options<Data>,
): QueryHook<Args, Data> => hookOf(outsideSource(load), options);
