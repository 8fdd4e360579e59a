import type { accountCalls } from '@eqt/core/api/contract/accounts';
import { toInstant } from '@eqt/core/time';
import type { Request } from 'express';
import {
  askForConfirmation,
  changeEmail,
  confirmEmail,
} from '../lib/accounts/address';
import { issueNonce, signInWithApple } from '../lib/accounts/apple';
import { deleteAccount } from '../lib/accounts/deletion';
import { signIn, signUp } from '../lib/accounts/email';
import { askForCode } from '../lib/accounts/mailedCodes';
import { changePassword } from '../lib/accounts/passwords';
import { updateProfile } from '../lib/accounts/profile';
import { resetPassword } from '../lib/accounts/reset';
import { endSession } from '../lib/accounts/sessions';
import { VERSION } from '../lib/paths';
import { digest } from '../lib/secrets';
import type { Services } from '../lib/services';
import type { Handlers } from './types';

/** Room for a club that signs up together on one network. */
const ENTRIES = { name: 'entries', points: 1000, seconds: 600 };

const networkOf = (request: Request): string => request.ip ?? 'unknown';

const limitedByNetwork =
  <Context extends { services: Services; request: Request }, Reply>(
    handle: (context: Context) => Promise<Reply>,
  ) =>
  async (context: Context): Promise<Reply> => {
    await context.services.limits.consume(ENTRIES, networkOf(context.request));
    return handle(context);
  };

export const accountHandlers: Handlers<typeof accountCalls> = {
  getHealth: async ({ services }) => {
    const { db, clock, settings } = services;
    await db.execute('select 1');
    return {
      now: toInstant(clock.now()),
      version: VERSION,
      features: {
        strava: Boolean(settings.STRAVA_CLIENT_ID),
        apple: Boolean(settings.APPLE_BUNDLE_ID),
        mail: Boolean(settings.SMTP_URL),
        privacyUrl: settings.PRIVACY_URL,
      },
    };
  },

  enterByEmail: limitedByNetwork(({ input, services, request }) =>
    input.mode === 'signUp'
      ? signUp(services, input)
      : signIn(services, input, networkOf(request)),
  ),

  issueAppleNonce: limitedByNetwork(async ({ services }) => ({
    nonce: await issueNonce(services),
  })),

  enterByApple: limitedByNetwork(({ input, services }) =>
    signInWithApple(services, input),
  ),

  mailResetCode: limitedByNetwork(({ input, services }) =>
    askForCode(services, input.email),
  ),

  resetPassword: limitedByNetwork(({ input, services }) =>
    resetPassword(services, input),
  ),

  signOut: ({ services, token }) => endSession(services.db, digest(token)),

  endSession: limitedByNetwork(({ input, services }) =>
    endSession(
      services.db,
      Buffer.from(input.tokenSha256, 'hex').toString('base64url'),
    ),
  ),

  changeEmail: ({ input, services, athlete }) =>
    changeEmail(services, athlete, input),

  mailEmailCode: ({ services, athlete }) =>
    askForConfirmation(services, athlete),

  confirmEmail: ({ input, services, athlete }) =>
    confirmEmail(services, athlete, input.code),

  editProfile: ({ input, services, athlete }) =>
    updateProfile(services, athlete.id, input),

  changePassword: ({ input, services, athlete, token }) =>
    changePassword(services, { id: athlete.id, token }, input),

  deleteAccount: ({ services, athlete }) => deleteAccount(services, athlete.id),
};
