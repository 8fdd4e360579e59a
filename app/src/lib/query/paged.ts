import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { skipToken, type SkipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { useAction, type Action } from '~/util/hooks/useAction';
import { queries, tagsOf } from '~/store/queries';
import type { Loading } from '.';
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

export interface Page<Item, Cursor> {
  items: Item[];
  /** Null on the last page. */
  next: Cursor | null;
}

export interface Paged<Item> extends Loading<Item[]> {
  /** Adds the next page. Undefined when there is none. */
  more: Action<[]> | undefined;
}

type PagedHook<Args extends unknown[], Item> = (
  ...args: Args | [SkipToken]
) => Paged<Item>;

type After<Cursor, Args extends unknown[]> = [after: Cursor | null, ...Args];

function hookOf<Cursor, Args extends unknown[], Item>({
  name,
  topics,
  answer,
}: Source<After<Cursor, Args>, Page<Item, Cursor>>): PagedHook<Args, Item> {
  const endpoint = queries.injectEndpoints({
    endpoints: build => ({
      [name]: build.infiniteQuery<Page<Item, Cursor>, Key<Args>, Cursor | null>(
        {
          infiniteQueryOptions: {
            initialPageParam: null,
            getNextPageParam: page => page.next,
          },
          queryFn: ({ queryArg: { accountId, args }, pageParam }, { extra }) =>
            answer({ accountId, args: [pageParam, ...args] }, extra),
          providesTags: tagsOf(topics),
          structuralSharing: false,
        },
      ),
    }),
  }).endpoints[name]!;

  return function usePagedQuery(...args) {
    const key = useKey(args);
    const dispatch =
      useDispatch<ThunkDispatch<unknown, unknown, UnknownAction>>();
    const list = endpoint.useInfiniteQuery(key);
    const pages = list.currentData?.pages;
    const error = list.error as string | undefined;
    const more = useAction(async () => {
      // A page that is asked for during a reload would never come.
      if (key !== skipToken) await dispatch(endpoint.getRunningQuery(key));
      await list.fetchNextPage();
    });
    return {
      data: useMemo(() => pages?.flatMap(page => page.items), [pages]),
      error: list.isFetchNextPageError ? undefined : error,
      reload: useReload(name),
      more: list.hasNextPage
        ? { ...more, error: list.isFetchNextPageError ? error : undefined }
        : undefined,
    };
  };
}

/** As `localQuery`, for a list that is read a page at a time. The first page comes after null. */
export const localPagedQuery = <Cursor, Args extends unknown[], Item>(
  topics: Topic[],
  read: LocalRead<After<Cursor, Args>, Page<Item, Cursor>>,
): PagedHook<Args, Item> => hookOf(localSource(topics, read));

/** As `query`, for a list that is read a page at a time. The first page comes after null. */
export const pagedQuery = <Cursor, Args extends unknown[], Item>(
  load: (...args: After<Cursor, Args>) => Promise<Page<Item, Cursor>>,
): PagedHook<Args, Item> => hookOf(outsideSource(load));
