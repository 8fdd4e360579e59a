import {
  appleAuthSchema,
  appleNonceSchema,
  emailAuthSchema,
  resetRequestSchema,
  resetSchema,
  sessionSchema,
} from '@eqt/core/api/accounts';
import { publicEndpoints, signedInEndpoints } from '../express/factories';
import { issueNonce, signInWithApple } from '../lib/accounts/apple';
import { signIn, signUp } from '../lib/accounts/email';
import { askForResetCode, resetPassword } from '../lib/accounts/reset';
import { endSession } from '../lib/accounts/sessions';
import { limitByNetwork } from '../middleware/network';

const entryEndpoints = publicEndpoints.addMiddleware(limitByNetwork);

export const postEmailAuth = entryEndpoints.build({
  shortDescription: 'Sign up or sign in with a password',
  input: emailAuthSchema,
  output: sessionSchema,
  handler: ({ input, ctx: { services, network } }) =>
    input.mode === 'signUp'
      ? signUp(services, input)
      : signIn(services, input, network),
});

export const postAppleNonce = entryEndpoints.build({
  shortDescription: 'Get a one-use nonce for Sign in with Apple',
  output: appleNonceSchema,
  handler: async ({ ctx }) => ({ nonce: await issueNonce(ctx.services) }),
});

export const postAppleAuth = entryEndpoints.build({
  shortDescription: 'Sign up or sign in with Apple',
  input: appleAuthSchema,
  output: sessionSchema,
  handler: ({ input, ctx }) => signInWithApple(ctx.services, input),
});

export const postResetCode = entryEndpoints.buildVoid({
  shortDescription: 'Mail a reset code, if the address has an account',
  input: resetRequestSchema,
  handler: ({ input, ctx }) => askForResetCode(ctx.services, input.email),
});

export const postReset = entryEndpoints.build({
  shortDescription: 'Set a new password with a mailed code',
  input: resetSchema,
  output: sessionSchema,
  handler: ({ input, ctx }) => resetPassword(ctx.services, input),
});

export const postSignOut = signedInEndpoints.buildVoid({
  shortDescription: 'End this session',
  handler: ({ ctx }) => endSession(ctx.services.db, ctx.token),
});
