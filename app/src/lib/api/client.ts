import { create } from 'axios';
import { store } from '~/store';
import { sessionExpired } from '~/store/session';
import { readCredentials, type Credentials } from '../session/credentials';
import { ApiError } from './call';
import { createSend, type Send } from './send';
import { createApi } from './typed';

/** Empty in the browser, which talks to the server that served it. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(
  /\/+$/,
  '',
);

const http = create({ baseURL: SERVER_URL, timeout: 60_000 });

/** Calls as this athlete, whoever signs in meanwhile. A 401 leads to sign-in. */
export function requestAs(credentials: Credentials | null): Send {
  const send = createSend(http, credentials?.token);
  return async (call, schema, options) => {
    try {
      return await send(call, schema, options);
    } catch (error) {
      const refused = error instanceof ApiError && error.status === 401;
      if (refused && (await readCredentials())?.token === credentials?.token)
        store.dispatch(sessionExpired());
      throw error;
    }
  };
}

/** Calls as the signed-in athlete: `api('getImport', { id })`. It needs no screen, so background tasks can use it. */
export const api = createApi(
  async (call, schema, options) =>
    requestAs(await readCredentials())(call, schema, options),
  createSend(http),
);
