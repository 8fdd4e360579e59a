import { fork } from 'node:child_process';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { PASSWORD } from './app';
import { network } from './network';

/** Puts the real server, in a process of its own, where the in-memory one would be. */
export function withRealServer() {
  const agent = new Agent();
  let child, url;

  async function handle({ method, path, query = {}, body, token }) {
    const search = Object.entries(query)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
    const headers = {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    };
    const call = request(`${url}${path}?${search.join('&')}`, {
      method,
      headers,
      agent,
    });
    const [response] = await once(call.end(JSON.stringify(body)), 'response');
    return {
      status: response.statusCode,
      body: JSON.parse(await text(response)),
    };
  }

  /** Calls from outside the phone. */
  const callerWith = token => async (route, body?) => {
    const [method, path] = route.split(' ');
    const reply = await handle({ method, path, body, token });
    if (reply.status !== 200) throw new Error(reply.body.error.code);
    return reply.body;
  };

  async function enter(mode, email) {
    const session = await callerWith()('POST /auth/email', {
      mode,
      email,
      password: PASSWORD,
    });
    return { ...session, email, call: callerWith(session.token) };
  }

  beforeAll(async () => {
    // Real replies come when they like, and so outside act().
    const complain = console.error;
    console.error = (message, ...rest) =>
      /not wrapped in act/.test(message) || complain(message, ...rest);
    child = fork(require.resolve('./backstage.mts'), {
      execArgv: ['--import=tsx'],
    });
    [url] = await once(child, 'message');
  });
  beforeEach(() => {
    network.server = { handle };
  });
  afterAll(async () => {
    agent.destroy();
    child.disconnect();
    await once(child, 'exit');
  });

  return {
    handle,
    callerWith,
    backstage: (name, body = {}) =>
      callerWith()(`POST /backstage/${name}`, body),
    signIn: email => enter('signIn', email),
    async signUp(displayName) {
      const athlete = await enter(
        'signUp',
        `${crypto.randomUUID()}@example.com`,
      );
      return {
        ...athlete,
        profile: await athlete.call('PATCH /profile', { displayName }),
      };
    },
  };
}
