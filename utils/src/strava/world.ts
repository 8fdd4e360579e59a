import type { Request, Response } from 'express';
import type { Grant, StravaAthlete } from './athlete';

export const CLIENT_ID = '4242';
export const CLIENT_SECRET = 'stand-in-secret';

/** What a test may change while the stand-in runs. */
export interface Conditions {
  /** Reads in 15 minutes and in a day. The overall limits are twice these. */
  readLimits: [number, number];
  /** The app's owner has no subscription. */
  inactive: boolean;
  /** Where events go, if the app has subscribed. */
  callbackUrl: string | null;
  athleteCapacity: number;
}

export interface World {
  now(): number;
  athletes: Map<number, StravaAthlete>;
  conditions: Conditions;
}

export function refuse(
  response: Response,
  status: number,
  message: string,
  [resource, field, code]: [string, string, string],
): void {
  response
    .status(status)
    .json({ message, errors: [{ resource, field, code }] });
}

/** Strava takes most parameters from the form or the query alike. */
export const param = (request: Request, name: string): string =>
  String(request.body?.[name] ?? request.query[name] ?? '');

export const bearerToken = (request: Request): string =>
  request.get('authorization')?.match(/^Bearer (.+)$/)?.[1] ?? '';

export function findGrant(
  world: World,
  matches: (grant: Grant) => boolean,
): { athlete: StravaAthlete; grant: Grant } | undefined {
  for (const athlete of world.athletes.values()) {
    const grant = athlete.grants.find(matches);
    if (grant) return { athlete, grant };
  }
}

export function checkClient(request: Request, response: Response): boolean {
  const wrong =
    (param(request, 'client_id') !== CLIENT_ID && 'client_id') ||
    (param(request, 'client_secret') !== CLIENT_SECRET && 'client_secret');
  if (wrong) {
    refuse(response, 400, 'Bad Request', ['Application', wrong, 'invalid']);
  }
  return !wrong;
}
