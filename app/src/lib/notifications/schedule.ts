import type { Profile } from '@eqt/core/api/accounts';
import { planReminders } from '@eqt/core/notifications/reminders';
import { planWindowAlerts } from '@eqt/core/notifications/windowAlerts';
import { getOpenAttempt } from '../challenges/attempts';
import { serverNow } from '../clock';
import { listEnrollments } from '../data/enrollments';
import { read } from '../db';
import type { Sql } from '../db/database';
import { gateway } from './gateway';
import { getPrefs } from './prefs';
import type { PlannedPush } from './push';
import { signedInProfile } from './signedIn';
import { inTurn } from '~/util/turns';
import { wordReminder, wordWindowAlert } from './wording';

async function plan(sql: Sql, { id, units }: Profile): Promise<PlannedPush[]> {
  const prefs = await getPrefs(sql, id);
  const enrollments = prefs.reminders ? await listEnrollments(sql, id) : [];
  const attempt = prefs.windows ? await getOpenAttempt(sql, id) : undefined;
  const now = serverNow();
  return [
    ...planReminders(enrollments, now).map(reminder => ({
      id: `reminder:${reminder.at}`,
      at: reminder.at,
      ...wordReminder(reminder, units),
    })),
    ...(attempt ? planWindowAlerts(attempt, now) : []).map(alert => ({
      id: `${alert.type}:${alert.attemptId}:${alert.index}`,
      at: alert.at,
      ...wordWindowAlert(alert),
    })),
  ];
}

let scheduled: string | undefined;

/** Android fixes an alarm's exactness when it is set, and the athlete allows exact ones outside the app. */
export function forgetSchedule(): void {
  scheduled = undefined;
}

/** Brings the phone's schedule in line with the local data. With nobody signed in, that clears it. */
export const updateSchedule = inTurn(async (): Promise<void> => {
  const profile = signedInProfile();
  if (!profile) {
    scheduled = undefined;
    return gateway.clear();
  }
  const allowed = (await gateway.permission()) === 'granted';
  const pushes = allowed ? await read(sql => plan(sql, profile)) : [];
  const wanted = JSON.stringify(pushes);
  if (wanted === scheduled) return;
  scheduled = undefined;
  await gateway.schedule(pushes);
  scheduled = wanted;
});
