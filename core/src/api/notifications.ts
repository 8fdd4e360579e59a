import { z } from 'zod';

export const notificationPrefsSchema = z.object({
  friends: z.boolean(),
  milestones: z.boolean(),
  reminders: z.boolean(),
  windows: z.boolean(),
});
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;
