import type { activityInputSchema } from '@eqt/core/api/activities';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { z } from 'zod';
import { storeActivity } from '~/lib/data/activityWrites';
import { commit } from '~/lib/data/commit';
import { useLeaveGuard } from './useLeaveGuard';

type Typed = Omit<z.input<typeof activityInputSchema>, 'source'>;

/** Saves a form's activity and opens its summary. Until then, leaving with `unsaved` input asks first. */
export function useSaveTyped(
  unsaved: boolean,
): (activity: Typed) => Promise<void> {
  const navigation = useNavigation();
  const markSaved = useLeaveGuard(unsaved);
  // One id for the form, so that saving again after a failure can't make two.
  const [id] = useState(randomUUID);

  return async activity => {
    await commit(storeActivity, id, { ...activity, source: 'manual' });
    markSaved();
    navigation.dispatch(
      StackActions.replace('Activity', { id, justFinished: true }),
    );
  };
}
