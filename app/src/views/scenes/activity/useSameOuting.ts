import type { Activity } from '@eqt/core/api/activities';
import { titleOf } from '@eqt/core/duplicates/borrow';
import { formatDistance } from '@eqt/core/units/format';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '~/util/hooks/useAction';
import { useMenu } from '~/hooks/useMenu';
import { useUnits } from '~/util/hooks/useProfile';
import { commit, readOnce } from '~/lib/data/commit';
import { answerPair } from '~/lib/twins/pairs';
import { possibleTwins } from '~/lib/twins/queries';

const MOST_OFFERED = 8;

/** Offers the nearest runs and rides, and makes the chosen one this activity's twin. */
export function useSameOuting(
  activity: Activity,
): Action<[]> & { result: string | undefined } {
  const { t } = useTranslation();
  const units = useUnits();
  const ask = useMenu();

  const [isJoined, setJoined] = useState(false);

  const action = useAction(async () => {
    const nearby = await readOnce(possibleTwins, activity);
    const other = await ask({
      title: t('Same outing as…'),
      message: nearby.length
        ? t(
            'Only one of the two will count. You can choose which, or undo this.',
          )
        : t('You have no other run or ride within two days of this one.'),
      options: nearby.slice(0, MOST_OFFERED).map(row => ({
        value: row.id,
        label: [
          format(row.startedAt, row.hiddenStart ? 'EEE' : 'EEE HH:mm'),
          formatDistance(row.distanceM, units),
          titleOf(row),
        ].join(' · '),
      })),
    });
    if (!other) return;
    await commit(answerPair, [activity.id, other], 'same');
    setJoined(true);
  });
  const result = activity.duplicateOf
    ? t('They are now one outing, and the other copy counts.')
    : t('They are now one outing, and this copy counts.');
  const isOne = Boolean(activity.duplicateOf ?? activity.twins?.copies);
  return { ...action, result: isJoined && isOne ? result : undefined };
}
