import { vault } from './vault';

const KEY = 'credentials';

/** Stored as one value, so that a token can never be paired with another account's data or sent to another server. */
export interface Credentials {
  accountId: string;
  token: string;
  /** Absent for the build's own. */
  server?: string;
}

/** A failed read throws: it does not mean that the athlete signed out. */
export async function readCredentials(): Promise<Credentials | null> {
  return JSON.parse((await vault.getItem(KEY)) ?? 'null');
}

export const saveCredentials = (credentials: Credentials): Promise<void> =>
  vault.setItem(KEY, JSON.stringify(credentials));

export const clearCredentials = (): Promise<void> => vault.removeItem(KEY);
