import {
  appleAuthSchema,
  appleNonceSchema,
  emailAuthSchema,
  emailChangeSchema,
  healthSchema,
  mailedCodeSchema,
  passwordChangeSchema,
  profileFieldsSchema,
  profileSchema,
  resetRequestSchema,
  resetSchema,
  sessionEndSchema,
  sessionSchema,
} from '../accounts';
import { madeAt } from '../stamps';
import type { Calls } from './types';

export const accountCalls = {
  getHealth: {
    route: 'get /health',
    summary: "Whether the server is ready, its clock and what it's set up for",
    public: true,
    output: healthSchema,
  },
  enterByEmail: {
    route: 'post /auth/email',
    summary: 'Sign up or sign in with a password',
    public: true,
    input: emailAuthSchema,
    output: sessionSchema,
  },
  issueAppleNonce: {
    route: 'post /auth/apple/nonce',
    summary: 'Get a one-use nonce for Sign in with Apple',
    public: true,
    output: appleNonceSchema,
  },
  enterByApple: {
    route: 'post /auth/apple',
    summary: 'Sign up or sign in with Apple',
    public: true,
    input: appleAuthSchema,
    output: sessionSchema,
  },
  mailResetCode: {
    route: 'post /auth/reset-code',
    summary: 'Mail a reset code, if the address has an account',
    public: true,
    input: resetRequestSchema,
  },
  resetPassword: {
    route: 'post /auth/reset',
    summary: 'Set a new password with a mailed code',
    public: true,
    input: resetSchema,
    output: sessionSchema,
  },
  signOut: {
    route: 'post /auth/sign-out',
    summary: 'End this session',
  },
  endSession: {
    route: 'post /auth/end-session',
    summary: 'End a session whose token has been thrown away',
    public: true,
    input: sessionEndSchema,
  },
  changeEmail: {
    route: 'put /email',
    summary: 'Change the address, which is then unconfirmed',
    input: emailChangeSchema,
    output: profileSchema,
  },
  mailEmailCode: {
    route: 'post /email/code',
    summary: "Mail a code to the account's address",
  },
  confirmEmail: {
    route: 'post /email/confirm',
    summary: 'Confirm the address with a mailed code',
    input: mailedCodeSchema,
    output: profileSchema,
  },
  changePassword: {
    route: 'put /password',
    summary: 'Change the password, and end the other sessions',
    input: passwordChangeSchema,
  },
  editProfile: {
    route: 'patch /profile',
    summary: 'Change the name, units or sports',
    input: profileFieldsSchema.partial().extend(madeAt),
    output: profileSchema,
  },
  deleteAccount: {
    route: 'delete /account',
    summary: 'Delete the account and all that it holds',
  },
} satisfies Calls;
