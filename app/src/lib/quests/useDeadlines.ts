import { SECOND_MS } from '@eqt/core/time';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { rereadAll } from '~/store/queries';
import { serverNow } from '../clock';
import type { Sql } from '../db/database';
import { localQuery } from '../query';
import { activeEnrollments } from './queries';

const useNextDeadline = localQuery(
  ['enrollment'],
  async (sql: Sql, accountId: string) =>
    (await activeEnrollments(sql, accountId))
      .flatMap(({ deadline }) => deadline ?? [])
      .sort()[0] ?? null,
);

/** When a quest's time runs out, the open screens read again, with or without a network. */
export function useDeadlines(): void {
  const { data: deadline } = useNextDeadline();
  const dispatch = useDispatch();
  useEffect(() => {
    if (!deadline) return;
    // One long timer would miss it when the phone sleeps or its clock is set.
    const timer = setInterval(() => {
      if (serverNow() >= Date.parse(deadline)) dispatch(rereadAll(['clock']));
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [deadline, dispatch]);
}
