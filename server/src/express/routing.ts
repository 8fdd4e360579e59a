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
import { challengesRouting } from '../controllers/challenges';
import { expeditionsRouting } from '../controllers/expeditions';
import { filesRouting } from '../controllers/files';
import { friendsRouting } from '../controllers/friends';
import { importsRouting } from '../controllers/imports';
import { notificationsRouting } from '../controllers/notifications';
import { placesRouting } from '../controllers/places';
import { getQuests, postAbandon, putEnrollment } from '../controllers/quests';
import { getHealth } from '../controllers/status';
import { stravaRouting } from '../controllers/strava';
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

  ...placesRouting,
  ...expeditionsRouting,
  ...challengesRouting,
  ...stravaRouting,
  ...filesRouting,
  ...importsRouting,
  ...friendsRouting,
  ...notificationsRouting,
};
