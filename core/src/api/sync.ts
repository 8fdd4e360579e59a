import { z } from 'zod';
import { profileSchema } from './accounts';
import { activitySchema } from './activities';
import { attemptSchema } from './challenges';
import { instantSchema, readableRows } from './common';
import { friendshipSchema } from './friends';
import { notificationPrefsSchema } from './notifications';
import { badgeSchema, enrollmentSchema, questSchema } from './quests';
import { stravaLinkSchema } from './strava';

export const syncQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  /** From the last reply. While it holds, `friendships` is left out. */
  friendsDigest: z.string().max(100).optional(),
});

/** `GET /sync`. The five lists hold what changed since the cursor; the rest come whole. */
export const changesSchema = z.object({
  activities: z.array(activitySchema),
  quests: z.array(questSchema),
  enrollments: z.array(enrollmentSchema),
  attempts: z.array(attemptSchema),
  badges: z.array(badgeSchema),
  profile: profileSchema,
  notificationPrefs: notificationPrefsSchema,
  stravaLink: stravaLinkSchema.nullable(),
  friendships: z.array(friendshipSchema).optional(),
  friendsDigest: z.string(),
  /** Differs after the server was restored from a backup: the phone then hands back what it holds. */
  epoch: z.string(),
  cursor: z.string(),
  more: z.boolean(),
  now: instantSchema,
});
export type Changes = z.infer<typeof changesSchema>;

const HANDED_BACK_ROWS = 500;

const offered = <Row extends z.ZodType>(row: Row) =>
  z
    .preprocess((rows, context) => {
      if (!Array.isArray(rows) || rows.length <= HANDED_BACK_ROWS) return rows;
      context.addIssue(`must have at most ${HANDED_BACK_ROWS} rows`);
      return [];
    }, readableRows(row))
    .default([]);

/** `POST /sync/hand-back`: rows as earlier pulls gave them. */
export const handBackSchema = z.object({
  activities: offered(activitySchema),
  quests: offered(questSchema),
  enrollments: offered(enrollmentSchema),
  attempts: offered(attemptSchema),
  /** No quest finishes before the last call, which has `false`. */
  more: z.boolean(),
});
export type HandBack = z.infer<typeof handBackSchema>;
