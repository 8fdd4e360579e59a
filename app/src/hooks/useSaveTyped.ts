import { doubtsAbout } from '@eqt/core/activities/doubts';
import {
  activityInputSchema,
  type Activity,
  type ActivityEdit,
} from '@eqt/core/api/activities';
import type { Change } from '@eqt/core/changes/change';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { doubtText, outlookLines } from '~/lib/corrections/wording';
import { changeActivity, storeActivity } from '~/lib/data/activityWrites';
import { commit, readOnce } from '~/lib/data/commit';
import { foresee } from '~/lib/data/foresee';
import type { Sql } from '~/lib/db/database';
import { useConfirm } from './useConfirm';
import { unguarded, useLeaveGuard } from './useLeaveGuard';
import { useUnits } from '../util/hooks/useProfile';

type Typed = Omit<z.input<typeof activityInputSchema>, 'source'>;

/** More to store in the same transaction. */
type Also = (sql: Sql, accountId: string, id: string) => Promise<void>;

interface Saver {
  /** Saves a new activity, and opens its summary. */
  add(activity: Typed, also?: Also): Promise<void>;
  /** Saves a correction, and goes back. */
  correct(activity: Activity, edit: ActivityEdit, also?: Also): Promise<void>;
}

/** Saves a form, after asking about what is hard to believe. Until then, leaving with `unsaved` input asks first. */
export function useSaveTyped(unsaved: boolean, onDiscard?: () => void): Saver {
  const { t } = useTranslation();
  const units = useUnits();
  const navigation = useNavigation();
  const confirm = useConfirm();
  useLeaveGuard(unsaved, onDiscard);
  // One id for the form, so that saving again after a failure can't make two.
  const [id] = useState(randomUUID);

  async function believed(
    figures: Parameters<typeof doubtsAbout>[0] | null,
    change: Change<'saveActivity' | 'editActivity'>,
  ): Promise<boolean> {
    const finishes = (await readOnce(foresee, change)).finishes.filter(
      ({ finish, target }) =>
        finish?.steps.some(
          step => step.activityId === change.id && step.amount > target / 2,
        ),
    );
    const lines = [
      ...(figures
        ? doubtsAbout(figures).map(doubt => doubtText(doubt, figures, units))
        : []),
      ...outlookLines({ finishes, shortfalls: [] }, units),
    ];
    return (
      !lines.length ||
      confirm({
        title: t('Is this right?'),
        message: lines.join(' '),
        confirm: t('Yes, save it'),
        destructive: false,
      })
    );
  }

  return {
    async add(typed, also) {
      const input = activityInputSchema.parse({ ...typed, source: 'manual' });
      if (!(await believed(input, { type: 'saveActivity', id, ...input })))
        return;
      await commit(async (sql, accountId) => {
        await storeActivity(sql, accountId, id, input);
        await also?.(sql, accountId, id);
      });
      navigation.dispatch(
        unguarded(StackActions.replace('Activity', { id, justFinished: true })),
      );
    },

    async correct(activity, edit, also) {
      if (Object.keys(edit).length) {
        const { sport, distanceM, movingSec, sets } = edit;
        const figures =
          (sport ?? distanceM ?? movingSec ?? sets)
            ? { ...activity, ...edit }
            : null;
        const change = {
          type: 'editActivity',
          id: activity.id,
          ...edit,
        } as const;
        if (!(await believed(figures, change))) return;
        await commit(async (sql, accountId) => {
          await changeActivity(sql, accountId, activity.id, edit);
          await also?.(sql, accountId, activity.id);
        });
      }
      navigation.dispatch(unguarded(StackActions.pop()));
    },
  };
}
