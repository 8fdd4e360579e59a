import {
  Router,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import type { Grant, Stored, StravaAthlete } from './athlete';
import { rateLimits } from './limits';
import { streamsOf } from './streams';
import { bearerToken, findGrant, refuse, type World } from './world';

type Read = (
  request: Request,
  response: Response,
  caller: { athlete: StravaAthlete; grant: Grant },
) => void;

const isVisible = (grant: Grant, { row }: Stored): boolean =>
  !row.private || grant.scope.includes('activity:read_all');

export function apiRoutes(world: World): Router {
  const limited = rateLimits(world);

  const read = (answer: Read): RequestHandler[] => [
    limited,
    (request, response) => {
      const caller = findGrant(
        world,
        ({ accessToken, expiresAt }) =>
          accessToken === bearerToken(request) && expiresAt > world.now(),
      );
      if (!caller) {
        refuse(response, 401, 'Authorization Error', [
          'Athlete',
          'access_token',
          'invalid',
        ]);
      } else if (world.conditions.inactive) {
        refuse(response, 403, 'Forbidden', [
          'Application',
          'Status',
          'Inactive',
        ]);
      } else if (caller.grant.scope.length === 1) {
        refuse(response, 401, 'Authorization Error', [
          'AccessToken',
          'activity:read_permission',
          'missing',
        ]);
      } else {
        answer(request, response, caller);
      }
    },
  ];

  const list: Read = ({ query }, response, { athlete, grant }) => {
    const after = Number(query.after ?? -Infinity) * 1000;
    const before = Number(query.before ?? Infinity) * 1000;
    if (after > world.now()) {
      return refuse(response, 400, 'Bad Request', [
        'Application',
        'after',
        'future',
      ]);
    }
    const found = athlete.startingBetween(after, before);
    const inRange = query.after && !query.before ? found.toReversed() : found;
    const size = Math.min(Number(query.per_page ?? 30), 200);
    const first = (Number(query.page ?? 1) - 1) * size;
    // Hiding comes after paging, which is how a page in the middle comes out short.
    response.json(
      inRange
        .slice(first, first + size)
        .filter(stored => isVisible(grant, stored))
        .map(({ row }) => row),
    );
  };

  const one: Read = (request, response, { athlete, grant }) => {
    const stored = athlete.activities.get(Number(request.params.id));
    if (stored && isVisible(grant, stored)) {
      response.json({ ...stored.row, resource_state: 3, description: null });
    } else {
      refuse(response, 404, 'Record Not Found', ['Activity', 'id', 'invalid']);
    }
  };

  const streams: Read = (request, response, { athlete, grant }) => {
    const stored = athlete.activities.get(Number(request.params.id));
    if (stored && isVisible(grant, stored) && !stored.row.manual) {
      response.json(
        streamsOf(stored.row, String(request.query.keys).split(',')),
      );
    } else {
      refuse(response, 404, 'Resource Not Found', [
        'Activity',
        '',
        'not found',
      ]);
    }
  };

  return Router()
    .get('/activities/:id/streams', read(streams))
    .get('/athlete/activities', read(list))
    .get('/activities/:id', read(one));
}
