import type { stravaCalls } from '@eqt/core/api/contract/strava';
import {
  beginConnect,
  completeLink,
  returnAddress,
} from '../lib/imports/strava/connect';
import { fetchDetail } from '../lib/imports/strava/detail';
import { readStravaLink } from '../lib/imports/strava/link';
import { removeApiImports, revokeStrava } from '../lib/imports/strava/revoke';
import { startLookBack } from '../lib/imports/strava/tasks';
import {
  checkHandshake,
  takeHint,
  warnOfKeylessEvent,
} from '../lib/imports/strava/webhook';
import type { Handlers } from './types';

export const stravaHandlers: Handlers<typeof stravaCalls> = {
  connectStrava: async ({ input, services, athlete, request }) => {
    // The browser must come back to the very origin that holds its session.
    const origin =
      services.settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
    return {
      url: await beginConnect(services, athlete.id, { ...input, origin }),
    };
  },

  returnFromStrava: async ({ input, response }) => {
    response.redirect(returnAddress(input));
  },

  linkStrava: async ({ input, services, athlete }) => {
    await completeLink(services, athlete.id, input);
    return (await readStravaLink(services.db, athlete.id))!;
  },

  disconnectStrava: async ({ input, services, athlete }) => {
    await revokeStrava(services, athlete.id);
    if (input.removeImports) await removeApiImports(services, athlete.id);
  },

  lookBackOnStrava: async ({ services, athlete }) => {
    if (services.settings.STRAVA_CLIENT_ID)
      await startLookBack(services, athlete.id);
  },

  fetchStravaStreams: async ({ input, services, athlete }) => ({
    outcome: await fetchDetail(services, athlete.id, input.id),
  }),

  answerStravaHandshake: async ({ input, services }) => {
    checkHandshake(services.settings, input.key);
    return input;
  },

  takeStravaEvent: async ({ input, services }) => {
    await takeHint(services, input.key, input);
  },

  ignoreStravaEvent: ({ services }) => warnOfKeylessEvent(services),
};
