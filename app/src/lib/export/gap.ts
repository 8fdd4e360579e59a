import { t } from 'i18next';
import { store, useAppState } from '~/store';
import type { Rows } from '../db/kinds';
import { getSingle } from '../data/records';
import { read } from '../db';
import { localQuery } from '../query';

/** What the account may hold that this phone lacks, in words. Null if the last sync brought everything. */
function gapOf(
  position: Rows['position'] | null,
  failing: boolean,
): string | null {
  if (!position || position.more)
    return t(
      'Some of your history has yet to reach this phone, so older or newer activities, quests and badges are missing.',
    );
  if (position.skippedBy)
    return t(
      "Whatever a newer version of the app stored is missing, because this one can't read it.",
    );
  return failing
    ? t(
        'Sync is failing, so anything that came from Strava, a file or another phone since it last worked is missing.',
      )
    : null;
}

export const readGap = async (accountId: string): Promise<string | null> =>
  gapOf(
    await read(sql => getSingle(sql, accountId, 'position')),
    !!store.getState().connection.trouble,
  );

const useSingle = localQuery(['position'], getSingle<'position'>);

export function useGap(): string | null {
  const failing = useAppState(state => !!state.connection.trouble);
  const { data: position } = useSingle('position');
  return position === undefined ? null : gapOf(position, failing);
}
