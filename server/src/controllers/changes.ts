import type { Profile } from '@eqt/core/api/accounts';
import type { ResultOf } from '@eqt/core/changes/apply';
import type { AthleteChanges, Change } from '@eqt/core/changes/change';
import { commitChange } from '../lib/changes/apply';
import type { Services } from '../lib/services';

/** The handler of a call whose input is the change of the same name. */
export const changing =
  <Type extends keyof AthleteChanges>(type: Type) =>
  (context: {
    input: AthleteChanges[Type];
    services: Services;
    athlete: Profile;
  }): Promise<ResultOf<Type>> =>
    commitChange<Type>(context.services, context.athlete.id, {
      ...context.input,
      type,
    } as Change<Type> & { type: Type });
