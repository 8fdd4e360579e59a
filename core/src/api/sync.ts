import { z } from 'zod';
import { profileSchema } from './accounts';
import { activitySchema } from './activities';
import { attemptSchema } from './challenges';
import { instantSchema } from './common';
import { friendshipSchema } from './friends';
import { notificationPrefsSchema } from './notifications';
import { badgeSchema, enrollmentSchema, questSchema } from './quests';
import { stravaLinkSchema } from './strava';

export const syncQuerySchema = z.object({
  cursor: z.string().max(100).optional(),
});

/** `GET /sync`. The first five lists hold what changed since the cursor; the rest always come whole. */
export const changesSchema = z.object({
  activities: z.array(activitySchema),
  quests: z.array(questSchema),
  enrollments: z.array(enrollmentSchema),
  attempts: z.array(attemptSchema),
  badges: z.array(badgeSchema),
  profile: profileSchema,
  notificationPrefs: notificationPrefsSchema,
  stravaLink: stravaLinkSchema.nullable(),
  friendships: z.array(friendshipSchema),
  /** Differs after the server was restored from a backup: the phone then sends what it holds again. */
  epoch: z.string(),
  cursor: z.string(),
  more: z.boolean(),
  now: instantSchema,
});
export type Changes = z.infer<typeof changesSchema>;
