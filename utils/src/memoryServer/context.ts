import { Refusal } from '@eqt/core/refusal';
import type { Account } from './tables';

export interface Context {
  account: Account;
  id: string;
  body: unknown;
  query: Record<string, unknown>;
  now: number;
}

export type Handler = (context: Context) => unknown;

export function find<Row extends { id: string }>(
  rows: readonly Row[],
  id: string,
): Row {
  const row = rows.find(other => other.id === id);
  if (!row)
    throw new Refusal(404, 'not_found', 'There is nothing with that id.');
  return row;
}
