import type { Routing } from 'express-zod-api';
import {
  deleteOwnAccount,
  patchProfile,
  putPassword,
} from '../controllers/account';
import {
  deleteActivity,
  patchActivity,
  postRestore,
  putActivity,
} from '../controllers/activities';
import {
  postAppleAuth,
  postAppleNonce,
  postEmailAuth,
  postReset,
  postResetCode,
  postSignOut,
} from '../controllers/auth';
import {
  postCancellation,
  postWindowResult,
  putAttempt,
} from '../controllers/challenges';
import { putExpedition } from '../controllers/expeditions';
import { importFile } from '../controllers/files';
import {
  deleteFriendship,
  getAthletes,
  getFeed,
  putFriendship,
} from '../controllers/friends';
import {
  getImport,
  getImportRows,
  getImports,
  postCancel,
  postImport,
} from '../controllers/imports';
import {
  getNotifications,
  patchNotificationPrefs,
  postReceipt,
  putPushToken,
} from '../controllers/notifications';
import { getPlaces } from '../controllers/places';
import { getQuests, postAbandon, putEnrollment } from '../controllers/quests';
import { getHealth } from '../controllers/status';
import {
  getCallback,
  getWebhook,
  postConnect,
  postDisconnect,
  postLink,
  postLookBack,
  postWebhook,
} from '../controllers/strava';
import { getChanges } from '../controllers/sync';

export const routing: Routing = {
  'get /health': getHealth,

  'post /auth/email': postEmailAuth,
  'post /auth/apple/nonce': postAppleNonce,
  'post /auth/apple': postAppleAuth,
  'post /auth/reset-code': postResetCode,
  'post /auth/reset': postReset,
  'post /auth/sign-out': postSignOut,
  'put /password': putPassword,
  'patch /profile': patchProfile,
  'delete /account': deleteOwnAccount,

  'get /sync': getChanges,

  'put /activities/:id': putActivity,
  'patch /activities/:id': patchActivity,
  'delete /activities/:id': deleteActivity,
  'post /activities/:id/restore': postRestore,

  'get /quests': getQuests,
  'put /enrollments/:id': putEnrollment,
  'post /enrollments/:id/abandon': postAbandon,
  'get /places': getPlaces,
  'put /expeditions/:id': putExpedition,

  'put /attempts/:id': putAttempt,
  'post /attempts/:id/results': postWindowResult,
  'post /attempts/:id/cancel': postCancellation,

  'post /strava/connect': postConnect,
  'get /strava/callback': getCallback,
  'post /strava/link': postLink,
  'post /strava/disconnect': postDisconnect,
  'post /strava/look-back': postLookBack,
  'get /strava/webhook': getWebhook,
  'post /strava/webhook': postWebhook,

  'post /imports/file': importFile,
  'post /imports': postImport,
  'get /imports': getImports,
  'get /imports/:id': getImport,
  'get /imports/:id/rows': getImportRows,
  'post /imports/:id/cancel': postCancel,

  'get /athletes': getAthletes,
  'put /friendships/:id': putFriendship,
  'delete /friendships/:id': deleteFriendship,
  'get /feed': getFeed,

  'patch /notification-prefs': patchNotificationPrefs,
  'put /push-token': putPushToken,
  'get /notifications': getNotifications,
  'post /notifications/received': postReceipt,
};
