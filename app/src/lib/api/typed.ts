import { emptySchema } from '@eqt/core/api/common';
import {
  contract,
  type CallName,
  type Contract,
} from '@eqt/core/api/contract/index';
import type { CallSpec, Given, Reply } from '@eqt/core/api/contract/types';
import type { Call } from './call';
import type { CallOptions, Send } from './send';

export type Input<Name extends CallName> = Given<Contract[Name]>;
export type Output<Name extends CallName> = Reply<Contract[Name]>;

export type Api = <Name extends CallName>(
  name: Name,
  ...rest: void extends Input<Name>
    ? [input?: void, options?: CallOptions]
    : [input: Input<Name>, options?: CallOptions]
) => Promise<Output<Name>>;

/** Fields that the route names go in the path, and the others in the query or the body. */
export function toCall(name: CallName, input?: unknown): Call {
  const [verb, pattern] = contract[name].route.split(' ') as [string, string];
  const method = verb.toUpperCase() as Call['method'];
  const fields = { ...(input as Call['query']) };
  const path = pattern.replace(/:(\w+)/g, (_match, key: string) => {
    const value = String(fields[key]);
    delete fields[key];
    return encodeURIComponent(value);
  });
  return method === 'GET' || method === 'DELETE'
    ? { method, path, query: fields }
    : { method, path, body: fields };
}

/** Public calls go without the token: a wrong password's 401 must not end a session. */
export const createApi = (send: Send, sendPublic = send): Api =>
  (async (name: CallName, input?: unknown, options?: CallOptions) => {
    const spec: CallSpec = contract[name];
    return (spec.public ? sendPublic : send)(
      toCall(name, input),
      spec.output ?? emptySchema,
      options,
    );
  }) as Api;
