import type { Account } from './tables';

export interface Context {
  account: Account;
  id: string;
  body: unknown;
  query: Record<string, unknown>;
  now: number;
}

export type Handler = (context: Context) => unknown;
