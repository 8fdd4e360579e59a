import { network } from '../support/network';

export const athlete = displayName => ({
  id: crypto.randomUUID(),
  displayName,
  tag: '4F2A',
});

/** Gives the in-memory server an outbox, which answers at once instead of waiting. */
export function serveOutbox() {
  const outbox = {
    entries: [],
    tokens: [],
    changes: 0,
    losesReceipts: false,
    add: news => outbox.entries.push({ id: crypto.randomUUID(), news }),
  };
  Object.assign(network.server.routes, {
    'PUT /push-token': ({ body }) => void outbox.tokens.push(body),
    'GET /notifications': ({ query }) => ({
      entries: outbox.tokens.some(({ token }) => token === query.token)
        ? outbox.entries
        : [],
      changes: String(outbox.changes),
    }),
    'POST /notifications/received': ({ body }) => {
      if (!outbox.losesReceipts)
        outbox.entries = outbox.entries.filter(
          ({ id }) => !body.ids.includes(id),
        );
    },
    'PATCH /notification-prefs': ({ account, body }) =>
      Object.assign(account.notificationPrefs, body),
    'GET /feed': () => ({ entries: [], cursor: null }),
  });
  return outbox;
}
