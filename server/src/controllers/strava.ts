import { emptySchema } from '@eqt/core/api/common';
import {
  connectReplySchema,
  connectRequestSchema,
  disconnectRequestSchema,
  linkRequestSchema,
  stravaLinkSchema,
} from '@eqt/core/api/strava';
import { z } from 'zod';
import { publicEndpoints, signedInEndpoints } from '../express/factories';
import {
  beginConnect,
  completeLink,
  returnAddress,
} from '../lib/imports/strava/connect';
import { readStravaLink } from '../lib/imports/strava/link';
import { removeApiImports, revokeStrava } from '../lib/imports/strava/revoke';
import { startLookBack } from '../lib/imports/strava/tasks';
import { checkHandshake, takeHint } from '../lib/imports/strava/webhook';

export const postConnect = signedInEndpoints.build({
  shortDescription: 'Begin connecting Strava',
  input: connectRequestSchema,
  output: connectReplySchema,
  handler: async ({ input, ctx: { services, athlete, request } }) => {
    // The browser must come back to the very origin that holds its session.
    const origin =
      services.settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
    return {
      url: await beginConnect(services, athlete.id, { ...input, origin }),
    };
  },
});

const passedOn = z.string().max(500);

export const getCallback = publicEndpoints.build({
  shortDescription: "Pass Strava's answer on to the app",
  input: z
    .object({
      state: passedOn,
      code: passedOn,
      scope: passedOn,
      error: passedOn,
    })
    .partial(),
  output: emptySchema,
  handler: async ({ input, ctx: { response } }) => {
    response.redirect(returnAddress(input));
    return {};
  },
});

export const postLink = signedInEndpoints.build({
  shortDescription: 'Finish connecting Strava',
  input: linkRequestSchema,
  output: stravaLinkSchema,
  handler: async ({ input, ctx: { services, athlete } }) => {
    await completeLink(services, athlete.id, input);
    return (await readStravaLink(services.db, athlete.id))!;
  },
});

export const postDisconnect = signedInEndpoints.build({
  shortDescription: 'Disconnect Strava',
  input: disconnectRequestSchema,
  output: emptySchema,
  handler: async ({ input, ctx: { services, athlete } }) => {
    await revokeStrava(services, athlete.id);
    if (input.removeImports) await removeApiImports(services, athlete.id);
    return {};
  },
});

export const postLookBack = signedInEndpoints.build({
  shortDescription: 'Look for late uploads to Strava',
  output: emptySchema,
  handler: async ({ ctx: { services, athlete } }) => {
    if (services.settings.STRAVA_CLIENT_ID)
      await startLookBack(services, athlete.id);
    return {};
  },
});

const challengeSchema = z.object({ 'hub.challenge': z.string().max(500) });

export const getWebhook = publicEndpoints.build({
  shortDescription: "Answer Strava's webhook handshake",
  input: challengeSchema.extend({ 'hub.verify_token': z.string() }),
  output: challengeSchema,
  handler: async ({ input, ctx: { services } }) => {
    checkHandshake(services.settings, input['hub.verify_token']);
    return input;
  },
});

export const postWebhook = publicEndpoints.build({
  shortDescription: 'Take an event from Strava',
  // Strava repeats whatever is not answered with 200, so an unknown event is no error.
  input: z.looseObject({}),
  output: emptySchema,
  handler: async ({ input, ctx: { services } }) => {
    await takeHint(services, input);
    return {};
  },
});
