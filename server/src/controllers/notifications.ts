import type { notificationCalls } from '@eqt/core/api/contract/notifications';
import { takeTurn } from '../lib/turns';
import { markReceived, readOutbox } from '../lib/notifications/outbox';
import { changePrefs } from '../lib/notifications/prefs';
import { savePushToken } from '../lib/notifications/tokens';
import type { Handlers } from './types';

export const notificationHandlers: Handlers<typeof notificationCalls> = {
  editNotificationPrefs: ({ input, services, athlete }) =>
    takeTurn(services, athlete.id, (tx, turn) => changePrefs(tx, turn, input)),

  savePushToken: ({ input, services, athlete }) =>
    savePushToken(services.db, athlete.id, input, services.clock.now()),

  getNotifications: async ({ input, services, athlete, response }) => {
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

  confirmNotifications: ({ input, services, athlete }) =>
    markReceived(services.db, athlete.id, input.token, input.ids),
};
