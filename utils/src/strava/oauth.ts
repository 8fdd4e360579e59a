import { randomBytes } from 'node:crypto';
import { HOUR_MS } from '@eqt/core/time';
import { Router, type Request } from 'express';
import type { Grant, StravaAthlete } from './athlete';
import { capacityPage, consentPage } from './consentPage';
import {
  bearerToken,
  checkClient,
  CLIENT_ID,
  CLIENT_SECRET,
  findGrant,
  param,
  refuse,
  type World,
} from './world';

const AUTHORIZE = ['/authorize', '/mobile/authorize'];
const TOKEN_LIFE_MS = 6 * HOUR_MS;

const newToken = (): string => randomBytes(20).toString('hex');

const newTokens = (now: number): Omit<Grant, 'scope'> => ({
  accessToken: newToken(),
  refreshToken: newToken(),
  expiresAt: now + TOKEN_LIFE_MS,
});

const tokenReply = (grant: Grant, now: number): object => ({
  token_type: 'Bearer',
  expires_at: Math.floor(grant.expiresAt / 1000),
  expires_in: Math.floor((grant.expiresAt - now) / 1000),
  refresh_token: grant.refreshToken,
  access_token: grant.accessToken,
});

function tickedScope(request: Request): string[] {
  const asked = String(request.query.scope).split(',');
  const ticked = {
    'activity:read': request.body.activities,
    'activity:read_all': request.body.private,
  };
  const granted = Object.entries(ticked).flatMap(([scope, isTicked]) =>
    isTicked && asked.includes(scope) ? scope : [],
  );
  return ['read', ...granted];
}

export function oauthRoutes(world: World): Router {
  const codes = new Map<string, { athlete: StravaAthlete; scope: string[] }>();
  const router = Router();

  router.all(AUTHORIZE, (request, response, next) => {
    const wrong =
      (request.query.client_id !== CLIENT_ID && 'client_id') ||
      (request.query.response_type !== 'code' && 'response_type') ||
      (!URL.canParse(String(request.query.redirect_uri)) && 'redirect_uri');
    if (!wrong) return next();
    refuse(response, 400, 'Bad Request', ['Application', wrong, 'invalid']);
  });

  router.get(AUTHORIZE, (_request, response) => {
    response.send(consentPage([...world.athletes.keys()]));
  });

  router.post(AUTHORIZE, (request, response) => {
    const back = new URL(String(request.query.redirect_uri));
    back.searchParams.set('state', param(request, 'state'));
    const athlete = world.athletes.get(Number(request.body.athlete));
    if (athlete && request.body.answer === 'grant') {
      const others = [...world.athletes.values()].filter(
        other => other !== athlete && other.grants.length > 0,
      );
      if (others.length >= world.conditions.athleteCapacity) {
        return void response.status(403).send(capacityPage);
      }
      const [code, scope] = [newToken(), tickedScope(request)];
      codes.set(code, { athlete, scope });
      back.searchParams.set('code', code);
      back.searchParams.set('scope', scope.join(','));
    } else {
      back.searchParams.set('error', 'access_denied');
    }
    response.redirect(back.href);
  });

  router.post('/token', (request, response) => {
    if (!checkClient(request, response)) return;
    const now = world.now();
    const invalid = (resource: string, field: string): void =>
      refuse(response, 400, 'Bad Request', [resource, field, 'invalid']);

    if (param(request, 'grant_type') === 'refresh_token') {
      const token = param(request, 'refresh_token');
      const found = findGrant(world, grant => grant.refreshToken === token);
      if (!found) return invalid('RefreshToken', 'refresh_token');
      if (found.grant.expiresAt - now <= HOUR_MS) {
        Object.assign(found.grant, newTokens(now));
      }
      return void response.json(tokenReply(found.grant, now));
    }
    const consent = codes.get(param(request, 'code'));
    if (!consent) return invalid('AuthorizationCode', 'code');
    codes.delete(param(request, 'code'));
    const grant = { scope: consent.scope, ...newTokens(now) };
    consent.athlete.grants.push(grant);
    response.json({
      ...tokenReply(grant, now),
      athlete: {
        id: consent.athlete.id,
        resource_state: 2,
        username: null,
        firstname: 'Test',
        lastname: 'Athlete',
      },
    });
  });

  router.post('/revoke', (request, response) => {
    const basic = `Basic ${btoa(`${CLIENT_ID}:${CLIENT_SECRET}`)}`;
    if (request.get('authorization') !== basic) {
      return refuse(response, 401, 'Authorization Error', [
        'Application',
        '',
        'invalid',
      ]);
    }
    const token = param(request, 'token');
    findGrant(world, grant =>
      [grant.accessToken, grant.refreshToken].includes(token),
    )?.athlete.withdrawAccess();
    response.end();
  });

  router.post('/deauthorize', (request, response) => {
    const token = bearerToken(request) || param(request, 'access_token');
    const found = findGrant(
      world,
      grant => grant.accessToken === token && grant.expiresAt > world.now(),
    );
    if (!found) {
      return refuse(response, 401, 'Authorization Error', [
        'Athlete',
        'access_token',
        'invalid',
      ]);
    }
    found.athlete.withdrawAccess();
    response.json({ access_token: token });
  });

  return router;
}
