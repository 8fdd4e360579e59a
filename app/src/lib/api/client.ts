import { ACCOUNT_DELETED } from '@eqt/core/api/accounts';
import { create } from 'axios';
import { t } from 'i18next';
import { store } from '~/store';
import { accountDeleted, sessionExpired } from '~/store/session';
import { readCredentials, type Credentials } from '../credentials';
import { ApiError } from './call';
import { createSend, type Send } from './send';
import { BUILT_IN_SERVER, chosenServer } from './server';
import { createApi } from './typed';

export const serverOf = (credentials: Credentials | null): string =>
  credentials?.server ?? BUILT_IN_SERVER;

export const sendTo = (baseURL: string, token?: string): Send =>
  createSend(create({ baseURL, timeout: 60_000 }), token);

/** A late answer from a server that has since been left must not be taken for the new one's. */
const publicRequest: Send = async (call, schema, options) => {
  const server = chosenServer();
  const reply = await sendTo(server)(call, schema, options);
  if (server === chosenServer()) return reply;
  throw new ApiError(null, 'server_changed', t('The server was changed.'));
};

/** Calls as this athlete, whoever signs in meanwhile. A 401 leads to sign-in. */
export function requestAs(credentials: Credentials | null): Send {
  const send = sendTo(serverOf(credentials), credentials?.token);
  return async (call, schema, options) => {
    try {
      return await send(call, schema, options);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 401) throw error;
      if (credentials && error.code === ACCOUNT_DELETED)
        store.dispatch(accountDeleted(credentials.accountId));
      else if ((await readCredentials())?.token === credentials?.token)
        store.dispatch(sessionExpired());
      throw error;
    }
  };
}

/** Calls as the signed-in athlete: `api('getImport', { id })`. It needs no screen, so background tasks can use it. */
export const api = createApi(
  async (call, schema, options) =>
    requestAs(await readCredentials())(call, schema, options),
  publicRequest,
);
