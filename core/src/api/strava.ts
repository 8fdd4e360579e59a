import { z } from 'zod';
import { instantSchema } from './common';

/** Strava withdrew the token, or the athlete unticked the box for activities. */
const reconnectReasonSchema = z.enum(['revoked', 'scope']);
export type ReconnectReason = z.infer<typeof reconnectReasonSchema>;

export const stravaLinkSchema = z.object({
  athleteId: z.number(),
  scope: z.string(),
  lastImportAt: instantSchema.nullable(),
  /** Set only when reconnecting would help. */
  reconnect: reconnectReasonSchema.nullable().default(null),
  includeWalks: z.boolean().default(false),
});
export type StravaLink = z.infer<typeof stravaLinkSchema>;

/** `POST /strava/connect`. `returnTo` is where the callback sends the browser. */
export const connectRequestSchema = z.object({
  returnTo: z.enum(['browser', 'phone']).default('browser'),
});

export const connectReplySchema = z.object({ url: z.url() });

export const STRAVA_RETURN = {
  browser: '/app/strava-return',
  phone: 'endurancequest://strava-return',
} as const;

/** `POST /strava/link`: the query that Strava sent to the callback. */
export const linkRequestSchema = z.object({
  code: z.string().min(1).max(200),
  state: z.string().min(1).max(200),
  scope: z
    .string()
    .max(500)
    .regex(/^[\w:, ]*$/, 'must be a list of scopes'),
});
export type LinkRequest = z.infer<typeof linkRequestSchema>;

/** `POST /strava/disconnect`. */
export const disconnectRequestSchema = z.object({
  removeImports: z.boolean().default(false),
});

/**
 * `POST /activities/:id/streams`: the activity now has its `detail`, or Strava has no track for it,
 * or shows none to this connection, which has another athlete or a narrower scope than the import had.
 */
export const detailReplySchema = z.object({
  outcome: z.enum(['stored', 'none', 'hidden']),
});
export type DetailOutcome = z.infer<typeof detailReplySchema>['outcome'];
