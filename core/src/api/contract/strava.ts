import { z } from 'zod';
import { byIdSchema } from '../common';
import {
  connectReplySchema,
  connectRequestSchema,
  detailReplySchema,
  disconnectRequestSchema,
  linkRequestSchema,
  stravaLinkSchema,
} from '../strava';
import type { Calls } from './types';

const passedOn = z.string().max(500).optional();
const challengeSchema = z.object({ 'hub.challenge': z.string().max(500) });

export const stravaCalls = {
  connectStrava: {
    route: 'post /strava/connect',
    summary: 'Begin connecting Strava',
    input: connectRequestSchema,
    output: connectReplySchema,
  },
  returnFromStrava: {
    route: 'get /strava/callback',
    summary: "Pass Strava's answer on to the app",
    public: true,
    input: z.object({
      state: passedOn,
      code: passedOn,
      scope: passedOn,
      error: passedOn,
    }),
  },
  linkStrava: {
    route: 'post /strava/link',
    summary: 'Finish connecting Strava',
    input: linkRequestSchema,
    output: stravaLinkSchema,
  },
  disconnectStrava: {
    route: 'post /strava/disconnect',
    summary: 'Disconnect Strava',
    input: disconnectRequestSchema,
  },
  lookBackOnStrava: {
    route: 'post /strava/look-back',
    summary: 'Look for late uploads to Strava',
  },
  fetchStravaStreams: {
    route: 'post /activities/:id/streams',
    summary: 'Fetch the splits and heights of an import from Strava',
    input: byIdSchema,
    output: detailReplySchema,
  },
  answerStravaHandshake: {
    route: 'get /strava/webhook/:key',
    summary: "Answer Strava's webhook handshake",
    public: true,
    input: challengeSchema.extend({ key: z.string() }),
    output: challengeSchema,
  },
  takeStravaEvent: {
    route: 'post /strava/webhook/:key',
    summary: 'Take an event from Strava',
    public: true,
    // Strava repeats whatever is not answered with 200, so an unknown event is no error.
    input: z.looseObject({ key: z.string() }),
  },
  ignoreStravaEvent: {
    route: 'post /strava/webhook',
    summary: 'Ignore an event that lacks the key, and warn the operator',
    public: true,
  },
} satisfies Calls;
