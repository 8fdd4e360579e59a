import Constants from 'expo-constants';
import { t } from 'i18next';
import { store } from '~/store';

/** Empty in the browser, which talks to the server that served it, and in a build that names none. */
export const BUILT_IN_SERVER = (
  process.env.EXPO_PUBLIC_SERVER_URL ?? ''
).replace(/\/+$/, '');

/** Where sign-in goes. A signed-in athlete's calls go to the server that issued their token. */
export const chosenServer = (): string =>
  store.getState().connection.server ?? BUILT_IN_SERVER;

function parseUrl(text: string): URL | null {
  try {
    return new URL(/^\w+:\/\//.test(text) ? text : `https://${text}`);
  } catch {
    return null;
  }
}

/** What a typed address may mean, the likelier first: a pasted link often names a page of the site. */
export function serversMeantBy(typed: string): string[] {
  const url = parseUrl(typed.trim());
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password)
    throw new Error(t('Type an address such as quests.example.org.'));
  if (url.protocol === 'http:' && !Constants.expoConfig?.extra?.allowsPlainHttp)
    throw new Error(
      t('The address must start with https://, to keep your password safe.'),
    );
  const path = url.pathname.replace(/\/+$/, '');
  return path ? [url.origin + path, url.origin] : [url.origin];
}
