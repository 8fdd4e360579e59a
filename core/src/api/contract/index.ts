import { accountCalls } from './accounts';
import { activityCalls } from './activities';
import { challengeCalls } from './challenges';
import { friendCalls } from './friends';
import { importCalls } from './imports';
import { notificationCalls } from './notifications';
import { questCalls } from './quests';
import { stravaCalls } from './strava';
import { syncCalls } from './sync';

/** The whole API. The server's routing table, its OpenAPI page and the app's client follow from it. */
export const contract = {
  ...accountCalls,
  ...activityCalls,
  ...challengeCalls,
  ...friendCalls,
  ...importCalls,
  ...notificationCalls,
  ...questCalls,
  ...stravaCalls,
  ...syncCalls,
};

export type Contract = typeof contract;
export type CallName = keyof Contract;
