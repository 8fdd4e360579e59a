import { randomUUID } from 'node:crypto';
import type { Profile, Session } from '@eqt/core/api/accounts';
import type { Changes } from '@eqt/core/api/sync';

export const PASSWORD = 'correct horse battery';

export type Reply<Body> = { status: number; headers: Headers; body: Body };

type Call = <Body = unknown>(
  path: string,
  body?: unknown,
) => Promise<Reply<Body>>;

export type Client = Record<'get' | 'post' | 'put' | 'patch' | 'delete', Call>;

export type TestAthlete = Client & {
  id: string;
  token: string;
  email: string;
  profile: Profile;
  /** Every page since the cursor, as one reply. */
  pull(cursor?: string): Promise<Changes>;
};

/** `url` is asked for at each call, so that a client outlives a restart. A string or form is sent as it is. */
export function clientFor(url: () => string, token?: string): Client {
  const call =
    (method: string): Call =>
    async (path, body) => {
      const isForm = body instanceof FormData;
      const response = await fetch(url() + path, {
        method,
        redirect: 'manual',
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(!isForm && { 'content-type': 'application/json' }),
        },
        body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
      });
      const { status, headers } = response;
      const text = await response.text();
      const isJson = headers.get('content-type')?.includes('json');
      return { status, headers, body: isJson ? JSON.parse(text) : text };
    };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

/** The body of a reply that must have gone well. */
export async function ok<Body>(reply: Promise<Reply<Body>>): Promise<Body> {
  const { status, body } = await reply;
  if (status !== 200) throw new Error(`${status}: ${JSON.stringify(body)}`);
  return body;
}

export async function pull(client: Client, cursor = ''): Promise<Changes> {
  const page = await ok(client.get<Changes>(`/sync?cursor=${cursor}`));
  if (!page.more) return page;
  const rest = await pull(client, page.cursor);
  return {
    ...rest,
    activities: [...page.activities, ...rest.activities],
    quests: [...page.quests, ...rest.quests],
    enrollments: [...page.enrollments, ...rest.enrollments],
    attempts: [...page.attempts, ...rest.attempts],
    badges: [...page.badges, ...rest.badges],
  };
}

export function athleteOf(
  url: () => string,
  { token, profile }: Session,
): TestAthlete {
  const client = clientFor(url, token);
  return {
    ...client,
    id: profile.id,
    email: profile.email ?? '',
    token,
    profile,
    pull: cursor => pull(client, cursor),
  };
}

/** A new account, onboarded if it is given a name. */
export async function signUp(
  url: () => string,
  displayName?: string,
): Promise<TestAthlete> {
  const session = await ok(
    clientFor(url).post<Session>('/auth/email', {
      mode: 'signUp',
      email: `${randomUUID()}@example.com`,
      password: PASSWORD,
    }),
  );
  if (displayName) {
    session.profile = await ok(
      clientFor(url, session.token).patch<Profile>('/profile', { displayName }),
    );
  }
  return athleteOf(url, session);
}
