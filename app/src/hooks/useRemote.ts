import type { z } from 'zod';
import type { Call } from '~/lib/api/call';
import { request } from '~/lib/api/client';
import { useLoading, type Loading } from './useLoading';

/** Reads from the server, for what is not kept on the phone. A null path reads nothing. */
export const useRemote = <Schema extends z.ZodType>(
  path: string | null,
  schema: Schema,
  query?: Call['query'],
): Loading<z.output<Schema>> =>
  useLoading(path && JSON.stringify([path, query]), () =>
    request({ method: 'GET', path: path ?? '', query }, schema),
  );
