import { skipToken, type SkipToken } from '@reduxjs/toolkit/query/react';
import { useCallback, useContext } from 'react';
import { useDispatch } from 'react-redux';
import { ProfileContext } from '~/util/hooks/useProfile';
import { rereadAll } from '~/store/queries';
import { messageOf } from '~/util/errors';
import type { Topic } from '../db/kinds';
import type { Database, Sql } from '../db/database';

/** Holds the account, so that no athlete is served another's answers. */
export interface Key<Args> {
  accountId: string;
  args: Args;
}

/** Where answers come from, and which changes make them stale. */
export interface Source<Args extends unknown[], Data> {
  name: string;
  topics: string[];
  /** `extra` is the store's extra thunk argument, the database. */
  answer(
    key: Key<Args>,
    extra: unknown,
  ): Promise<{ data: Data } | { error: string }>;
}

export type LocalRead<Args extends unknown[], Data> = (
  sql: Sql,
  accountId: string,
  ...args: Args
) => Promise<Data>;

let sources = 0;

function createSource<Args extends unknown[], Data>(
  label: string,
  topics: string[],
  load: (key: Key<Args>, database: Database) => Promise<Data>,
): Source<Args, Data> {
  const name = `${label}#${++sources}`;
  return {
    name,
    topics: [name, ...topics],
    answer: (key, extra) =>
      load(key, extra as Database).then(
        data => ({ data }),
        (error: unknown) => ({ error: messageOf(error) }),
      ),
  };
}

export const outsideSource = <Args extends unknown[], Data>(
  load: (...args: Args) => Promise<Data>,
): Source<Args, Data> =>
  createSource(load.name, [], ({ args }) => load(...args));

export const localSource = <Args extends unknown[], Data>(
  topics: Topic[],
  read: LocalRead<Args, Data>,
): Source<Args, Data> =>
  createSource(
    read.name,
    [...topics, 'clock'],
    ({ accountId, args }, database) =>
      database.read(sql => read(sql, accountId, ...args)),
  );

export function useKey<Args extends unknown[]>(
  args: Args | [SkipToken],
): Key<Args> | SkipToken {
  const accountId = useContext(ProfileContext)?.id ?? '';
  return args[0] === skipToken ? skipToken : { accountId, args: args as Args };
}

/** RTK's `refetch` would settle for the answer of a read that is already under way. */
export function useReload(name: string): () => void {
  const dispatch = useDispatch();
  return useCallback(() => void dispatch(rereadAll([name])), [dispatch, name]);
}
