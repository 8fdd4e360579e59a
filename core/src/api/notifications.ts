import { z } from 'zod';
import { idSchema, shownNameSchema, sportSchema, textSchema } from './common';
import { listOf } from './lists';
import { enrollmentSchema } from './quests';

/** `PATCH /notification-prefs` takes any of these. */
export const notificationPrefsSchema = z.object({
  friends: z.boolean(),
  milestones: z.boolean(),
  reminders: z.boolean(),
  windows: z.boolean(),
});
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;
export type NotificationKind = keyof NotificationPrefs;

export const ALL_OFF: NotificationPrefs = {
  friends: false,
  milestones: false,
  reminders: false,
  windows: false,
};

const tokenSchema = textSchema(1, 500);

/** `PUT /push-token`. The token names one installation of the app. */
export const pushTokenSchema = z.object({
  token: tokenSchema,
  platform: textSchema(1, 20),
});

/** What the server has to tell. The phone finds the words, in the athlete's language and units. */
export const newsSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('friendRequest'), name: shownNameSchema }),
  z.object({ type: z.literal('friendAccepted'), name: shownNameSchema }),
  z.object({
    type: z.literal('friendActivity'),
    name: shownNameSchema,
    title: shownNameSchema,
    sport: sportSchema,
    distanceM: z.number(),
  }),
  z.object({
    type: z.literal('friendBadge'),
    name: shownNameSchema,
    title: shownNameSchema,
  }),
  enrollmentSchema
    .pick({ title: true, kind: true, target: true, progress: true })
    .extend({
      type: z.literal('milestone'),
      enrollmentId: idSchema,
      milestone: z.string(),
    }),
  z.object({ type: z.literal('badge'), badgeId: idSchema, title: z.string() }),
  z.object({ type: z.literal('importFinished'), imported: z.int() }),
  z.object({ type: z.literal('importStopped'), imported: z.int() }),
]);
export type News = z.infer<typeof newsSchema>;

export const OUTBOX_PAGE = 50;

/** The longest that the server holds a call to `GET /notifications`: under the idle limit of common proxies. */
export const LIVE_WAIT_MS = 25_000;

/** `GET /notifications`. Given the `changes` of its last reply, it waits until there is something new. */
export const outboxQuerySchema = z.object({
  token: tokenSchema.optional(),
  changes: z.string().max(30).optional(),
});

export const outboxSchema = z.object({
  /** News that this app can't read is null. It still needs its receipt, or the server would send it for ever. */
  entries: z.array(
    z.object({ id: idSchema, news: newsSchema.nullable().catch(null) }),
  ),
  /** Differs whenever the athlete's data has changed on the server. */
  changes: z.string(),
});
export type Outbox = z.infer<typeof outboxSchema>;

/** `POST /notifications/received`: this installation needs these entries no more. */
export const receiptSchema = z.object({
  token: tokenSchema,
  ids: listOf(idSchema, OUTBOX_PAGE),
});
