import {
  notificationPrefsSchema,
  outboxQuerySchema,
  outboxSchema,
  pushTokenSchema,
  receiptSchema,
} from '@eqt/core/api/notifications';
import { signedInEndpoints } from '../express/factories';
import { withAthlete } from '../lib/db/withAthlete';
import { markReceived, readOutbox } from '../lib/notifications/outbox';
import { changePrefs } from '../lib/notifications/prefs';
import { savePushToken } from '../lib/notifications/tokens';

export const patchNotificationPrefs = signedInEndpoints.build({
  shortDescription: 'Turn kinds of notification on or off',
  input: notificationPrefsSchema.partial(),
  output: notificationPrefsSchema,
  handler: ({ input, ctx: { services, athlete } }) =>
    withAthlete(services, athlete.id, tx => changePrefs(tx, athlete.id, input)),
});

export const putPushToken = signedInEndpoints.buildVoid({
  shortDescription: 'Register an installation for notifications',
  input: pushTokenSchema,
  handler: ({ input, ctx: { services, athlete } }) =>
    savePushToken(services.db, athlete.id, input, services.clock.now()),
});

export const getNotifications = signedInEndpoints.build({
  shortDescription: 'Collect notifications, or wait for news',
  input: outboxQuerySchema,
  output: outboxSchema,
  handler: async ({ input, ctx: { services, athlete, response } }) => {
    // The wait begins before the first look, so that nothing can fall between the two.
    const over = new AbortController();
    response.once('close', () => over.abort());
    const woken = services.live.wait(athlete.id, over.signal);

    const outbox = await readOutbox(services.db, athlete.id, input.token);
    if (outbox.entries.length || outbox.changes !== input.changes)
      return outbox;
    await woken;
    return over.signal.aborted
      ? outbox
      : readOutbox(services.db, athlete.id, input.token);
  },
});

export const postReceipt = signedInEndpoints.buildVoid({
  shortDescription: 'Confirm that notifications were raised',
  input: receiptSchema,
  handler: ({ input, ctx: { services, athlete } }) =>
    markReceived(services.db, athlete.id, input.token, input.ids),
});
