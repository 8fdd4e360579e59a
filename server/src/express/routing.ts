import { emptySchema } from '@eqt/core/api/common';
import {
  type CallName,
  type Contract,
  contract,
} from '@eqt/core/api/contract/index';
import type { CallSpec } from '@eqt/core/api/contract/types';
import type { Routing } from 'express-zod-api';
import { z } from 'zod';
import { accountHandlers } from '../controllers/accounts';
import { activityHandlers } from '../controllers/activities';
import { challengeHandlers } from '../controllers/challenges';
import { friendHandlers } from '../controllers/friends';
import { importHandlers } from '../controllers/imports';
import { notificationHandlers } from '../controllers/notifications';
import { questHandlers } from '../controllers/quests';
import { stravaHandlers } from '../controllers/strava';
import { syncHandlers } from '../controllers/sync';
import type { Handlers } from '../controllers/types';
import { publicEndpoints, signedInEndpoints } from './factories';

const handlers: Handlers<Contract> = {
  ...accountHandlers,
  ...activityHandlers,
  ...challengeHandlers,
  ...friendHandlers,
  ...importHandlers,
  ...notificationHandlers,
  ...questHandlers,
  ...stravaHandlers,
  ...syncHandlers,
};

/** Checking every course, or a finish of ten thousand steps, would hold up other athletes. The rules in `core` build both. */
const UNCHECKED: CallName[] = [
  'getQuests',
  'joinQuest',
  'editEnrollment',
  'saveGoal',
  'saveExpedition',
];

const routingWith = (unchecked: CallName[]): Routing =>
  Object.fromEntries(
    Object.entries<CallSpec>(contract).map(([key, spec]) => {
      const name = key as CallName;
      // `Handlers` has already matched each handler with its call.
      const handle = handlers[name] as (
        context: object,
      ) => Promise<object | void>;
      const endpoint = (
        spec.public ? publicEndpoints : signedInEndpoints
      ).build({
        shortDescription: spec.summary,
        description: spec.description,
        input: spec.input,
        output: unchecked.includes(name)
          ? z.looseObject({})
          : (spec.output ?? emptySchema),
        handler: async ({ input, ctx }) =>
          (await handle({ ...ctx, input })) ?? {},
      });
      return [spec.route, endpoint];
    }),
  );

export const routing = routingWith(UNCHECKED);

/** With every reply's schema, for the API's description. */
export const describedRouting = (): Routing => routingWith([]);
