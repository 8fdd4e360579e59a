import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  nameSchema,
  readableRows,
  sportSchema,
  textSchema,
  unitsSchema,
} from './common';
import { listOf } from './lists';
import { stampsSchema } from './stamps';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email('must look like name@example.com'));

const newPasswordSchema = z
  .string()
  .min(8, 'must have at least 8 characters')
  .max(200, 'must have at most 200 characters');

const passwordSchema = z.string().min(1, 'must not be empty').max(200);

/** `PATCH /profile` takes any of these. Setting the name completes onboarding. */
export const profileFieldsSchema = z.object({
  displayName: nameSchema(2, 30),
  units: unitsSchema,
  sports: listOf(sportSchema, 3).refine(
    all => all.length > 0,
    'needs at least one sport',
  ),
});
export type ProfileFields = z.infer<typeof profileFieldsSchema>;

export const profileSchema = z.object({
  id: idSchema,
  authUserId: z.string(),
  displayName: z.string(),
  /** Tells athletes of the same name apart. */
  tag: z.string(),
  /** Null for an Apple account. */
  email: z.string().nullable(),
  /** Null for an Apple account, and for one that was made before addresses were confirmed. */
  emailConfirmed: z.boolean().nullable().default(null),
  units: unitsSchema,
  sports: readableRows(sportSchema),
  onboarded: z.boolean(),
  createdAt: instantSchema,
  /** Of these fields and of the notification toggles. */
  editedAt: stampsSchema.default({}),
});
export type Profile = z.infer<typeof profileSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  profile: profileSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const emailAuthSchema = z.discriminatedUnion(
  'mode',
  [
    z.object({
      mode: z.literal('signUp'),
      email: emailSchema,
      password: newPasswordSchema,
    }),
    z.object({
      mode: z.literal('signIn'),
      email: emailSchema,
      password: passwordSchema,
    }),
  ],
  'must be signUp or signIn',
);
export type EmailAuth = z.infer<typeof emailAuthSchema>;

export const appleNonceSchema = z.object({ nonce: z.string() });

export const appleAuthSchema = z.object({
  identityToken: z.string().max(10_000),
  authorizationCode: z.string().max(1000).nullish(),
  nonce: z.string().max(200),
});

export const resetRequestSchema = z.object({ email: emailSchema });

export const mailedCodeSchema = z.object({ code: textSchema(1, 40) });

export const resetSchema = mailedCodeSchema.extend({
  email: emailSchema,
  password: newPasswordSchema,
});

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  password: newPasswordSchema,
});

export const emailChangeSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
});

export const sessionEndSchema = z.object({
  tokenSha256: z.hash('sha256').describe('In hexadecimal'),
});

/** The code of the 401 that a deleted account's tokens get. */
export const ACCOUNT_DELETED = 'account_deleted';

/** `GET /health`: the server's clock, and which optional parts it was set up with. */
export const healthSchema = z.object({
  now: instantSchema,
  version: z.string(),
  features: z.object({
    strava: z.boolean(),
    apple: z.boolean(),
    mail: z.boolean(),
    privacyUrl: z.url({ protocol: /^https?$/ }).optional(),
  }),
});
export type Health = z.infer<typeof healthSchema>;
