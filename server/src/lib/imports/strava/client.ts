import { SECOND_MS } from '@eqt/core/time';
import axios, { type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import type { Settings } from '../../settings';
import { readUsage, type Usage } from './allowance';
import { StravaFailure, type FailureKind } from './failure';

const OAUTH_TIMEOUT_MS = 10 * SECOND_MS;
const READ_TIMEOUT_MS = 60 * SECOND_MS;
const MAX_REPLY_BYTES = 64 * 1024 * 1024;
const SCOPES = 'read,activity:read,activity:read_all';

export interface Reply {
  status: number;
  body: unknown;
  usage: Usage | null;
}

const tokensSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  expires_at: z.number(),
});
export type Tokens = z.infer<typeof tokensSchema>;

const grantSchema = tokensSchema.extend({
  athlete: z.object({ id: z.int() }),
  scope: z.string().optional().catch(undefined),
});

const subscriptionSchema = z.object({
  id: z.int(),
  callback_url: z.string().optional(),
});
type Subscription = z.infer<typeof subscriptionSchema>;

const errorsSchema = z
  .object({ errors: z.array(z.record(z.string(), z.unknown())) })
  .catch({ errors: [] });

/** Strava's first error as "resource field code". */
function faultIn({ body }: Reply): string {
  const { resource, field, code } = errorsSchema.parse(body).errors[0] ?? {};
  return [resource, field, code].join(' ').trim();
}

/** Goes by the resource, since Strava names the field of one error in several ways. */
function failureKind(reply: Reply): FailureKind {
  const { status } = reply;
  const fault = faultIn(reply);
  if (status === 429) return 'limit';
  if (status < 400 || status === 408 || status >= 500) return 'outage';
  if (/^AccessToken .*permission missing/.test(fault)) return 'scope';
  if (/^RefreshToken /.test(fault)) return 'revoked';
  if (/^(AuthorizationCode|RequestToken) /.test(fault)) return 'badCode';
  return 'unavailable';
}

export const failureOf = (reply: Reply): StravaFailure =>
  new StravaFailure(failureKind(reply), {
    cause: `${reply.status} ${faultIn(reply)}`,
  });

/** A proxy's page, or a path that Strava does not know, says nothing about the activity. */
export const saysGone = (reply: Reply): boolean =>
  reply.status === 404 &&
  typeof reply.body === 'object' &&
  !/path/.test(faultIn(reply));

export function bodyOf<Body>(reply: Reply, schema: z.ZodType<Body>): Body {
  const parsed = schema.safeParse(reply.body);
  if (reply.status >= 300 || !parsed.success) throw failureOf(reply);
  return parsed.data;
}

async function send(
  config: AxiosRequestConfig,
  timeoutMs = OAUTH_TIMEOUT_MS,
): Promise<Reply> {
  const deadline = AbortSignal.timeout(timeoutMs);
  try {
    const { status, data, headers } = await axios({
      ...config,
      signal: AbortSignal.any([
        deadline,
        (config.signal as AbortSignal) ?? deadline,
      ]),
      maxRedirects: 0,
      maxContentLength: MAX_REPLY_BYTES,
      validateStatus: null,
    });
    return { status, body: data, usage: readUsage(name => headers[name]) };
  } catch (error) {
    // The error itself holds the request, and so the tokens.
    throw new StravaFailure('outage', {
      cause: (error as { code?: string }).code,
    });
  }
}

interface StravaClient {
  authorizeUrl(terms: {
    redirectUri: string;
    state: string;
    mobile: boolean;
  }): string;
  exchange(code: string): Promise<z.infer<typeof grantSchema>>;
  refresh(refreshToken: string): Promise<Tokens>;
  revoke(refreshToken: string): Promise<void>;
  /** Counts against the app's limits: go through `readAs`. */
  read(path: string, accessToken: string, signal?: AbortSignal): Promise<Reply>;
  subscriptions(): Promise<Subscription[]>;
  subscribe(callbackUrl: string, verifyToken: string): Promise<Subscription>;
  unsubscribe(id: number): Promise<void>;
}

export function requireStravaKeys({
  STRAVA_CLIENT_ID: client_id,
  STRAVA_CLIENT_SECRET: client_secret,
}: Settings): { client_id: string; client_secret: string } {
  if (!client_id || !client_secret) throw new StravaFailure('unconfigured');
  return { client_id, client_secret };
}

/** Every call to Strava. It refuses on a server with no keys, which so calls nobody. */
export function stravaClient(settings: Settings): StravaClient {
  const keys = requireStravaKeys(settings);
  const { client_id, client_secret } = keys;
  const { STRAVA_OAUTH_URL: oauth, STRAVA_API_URL: api } = settings;
  const pushes = `${api}/push_subscriptions`;
  const post = (url: string, form: Record<string, string>): Promise<Reply> =>
    send({
      method: 'POST',
      url,
      data: new URLSearchParams({ ...keys, ...form }),
    });

  return {
    authorizeUrl: ({ redirectUri, state, mobile }) =>
      `${oauth}${mobile ? '/mobile' : ''}/authorize?${new URLSearchParams({
        client_id,
        redirect_uri: redirectUri,
        response_type: 'code',
        // Shows the boxes again to an athlete who had unticked one.
        approval_prompt: 'force',
        scope: SCOPES,
        state,
      })}`,
    exchange: async code =>
      bodyOf(
        await post(`${oauth}/token`, {
          grant_type: 'authorization_code',
          code,
        }),
        grantSchema,
      ),
    refresh: async refresh_token =>
      bodyOf(
        await post(`${oauth}/token`, {
          grant_type: 'refresh_token',
          refresh_token,
        }),
        tokensSchema,
      ),
    async revoke(token) {
      const reply = await send({
        method: 'POST',
        url: `${oauth}/revoke`,
        auth: { username: client_id, password: client_secret },
        data: new URLSearchParams({ token, token_type_hint: 'refresh_token' }),
      });
      bodyOf(reply, z.unknown());
    },
    read: (path, accessToken, signal) =>
      send(
        {
          url: api + path,
          headers: { Authorization: `Bearer ${accessToken}` },
          signal,
        },
        READ_TIMEOUT_MS,
      ),
    subscriptions: async () =>
      bodyOf(
        await send({ url: pushes, params: keys }),
        z.array(subscriptionSchema),
      ),
    subscribe: async (callback_url, verify_token) =>
      bodyOf(
        await post(pushes, { callback_url, verify_token }),
        subscriptionSchema,
      ),
    async unsubscribe(id) {
      bodyOf(
        await send({ method: 'DELETE', url: `${pushes}/${id}`, params: keys }),
        z.unknown(),
      );
    },
  };
}
