import { createHash } from 'node:crypto';
import {
  emailAuthSchema,
  sessionEndSchema,
  type Session,
} from '@eqt/core/api/accounts';
import { Refusal } from '@eqt/core/refusal';
import { toInstant } from '@eqt/core/time';
import { z } from 'zod';
import type { Context, Handler } from './context';
import { signedInRoutes } from './routes';
import { newAccount, type Account } from './tables';

export interface MemoryRequest {
  method: string;
  path: string;
  token?: string;
  query?: Record<string, unknown>;
  body?: unknown;
}

export interface MemoryServer {
  accounts: Account[];
  /** Keyed like "PUT /activities/:id". A test may add or replace any. */
  routes: Record<string, Handler>;
  /** The same for calls that need no token. */
  publicRoutes: Record<string, (context: Omit<Context, 'account'>) => unknown>;
  handle(request: MemoryRequest): Promise<{ status: number; body: unknown }>;
}

const UUID = /[0-9a-f]{8}-[0-9a-f-]{27}/;

/** The server for the app's unit tests: arrays and a fake token, with every rule taken from core. */
export function createMemoryServer(
  clock: () => number = () => Date.now(),
): MemoryServer {
  const accounts: Account[] = [];

  function authenticate({ body, now }: Omit<Context, 'account'>): Session {
    const { mode, email, password } = emailAuthSchema.parse(body);
    const find = (): Account | undefined =>
      accounts.find(account => account.profile.email === email);
    if (mode === 'signUp') {
      if (find())
        throw new Refusal(
          409,
          'email_taken',
          'That address already has an account.',
        );
      accounts.push(newAccount(email, password, toInstant(now)));
    }
    const account = find();
    if (account?.password !== password)
      throw new Refusal(
        401,
        'wrong_credentials',
        'The email or password is wrong.',
      );
    account.token ??= `fake-${crypto.randomUUID()}`;
    return { token: account.token, profile: account.profile };
  }

  const routes: MemoryServer['routes'] = {
    ...signedInRoutes,
    'DELETE /account': ({ account }) =>
      void accounts.splice(accounts.indexOf(account), 1),
  };
  const publicRoutes: MemoryServer['publicRoutes'] = {
    'GET /health': ({ now }) => ({
      now: toInstant(now),
      version: 'memory',
      features: { strava: false, apple: true, mail: false },
    }),
    'POST /auth/email': authenticate,
    'POST /auth/end-session': ({ body }) => {
      const { tokenSha256 } = sessionEndSchema.parse(body);
      for (const account of accounts) {
        const hash = createHash('sha256').update(account.token ?? '');
        if (hash.digest('hex') === tokenSha256) account.token = null;
      }
    },
  };

  function answer({
    method,
    path,
    token,
    query = {},
    body,
  }: MemoryRequest): unknown {
    const key = `${method} ${path.replace(UUID, ':id')}`;
    const context = {
      id: UUID.exec(path)?.[0] ?? '',
      body,
      query,
      now: clock(),
    };
    if (publicRoutes[key]) return publicRoutes[key](context);
    if (!routes[key])
      throw new Refusal(404, 'not_found', `There is no ${key}.`);
    const account = accounts.find(candidate => candidate.token === token);
    if (!account) throw new Refusal(401, 'unauthorized', 'Sign in again.');
    return routes[key]({ ...context, account });
  }

  async function handle(
    request: MemoryRequest,
  ): ReturnType<MemoryServer['handle']> {
    try {
      return {
        status: 200,
        body: JSON.parse(JSON.stringify((await answer(request)) ?? {})),
      };
    } catch (error) {
      const refusal =
        error instanceof z.ZodError
          ? new Refusal(400, 'invalid_input', z.prettifyError(error))
          : error;
      if (!(refusal instanceof Refusal)) throw error;
      return {
        status: refusal.status,
        body: { error: { code: refusal.code, message: refusal.message } },
      };
    }
  }

  return { accounts, routes, publicRoutes, handle };
}
