import { errorBodySchema } from '@eqt/core/api/common';
import {
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';
import { t } from 'i18next';
import type { z } from 'zod';
import { ApiError, type Call } from './call';

export type CallOptions = Pick<
  AxiosRequestConfig,
  'data' | 'timeout' | 'signal' | 'onUploadProgress'
>;

export type Send = <Schema extends z.ZodType>(
  call: Call,
  schema: Schema,
  options?: CallOptions,
) => Promise<z.output<Schema>>;

const unreachable = (): ApiError =>
  new ApiError(
    null,
    'unreachable',
    t("Can't reach the server. Check your connection and try again."),
  );

/** Only our own error body is a refusal. A hotel's Wi-Fi page or a proxy's 404 is no answer. */
export function errorFrom(status: number | undefined, body: unknown): ApiError {
  const error = errorBodySchema.safeParse(body).data?.error;
  if (status && error) return new ApiError(status, error.code, error.message);
  if (status !== 413) return unreachable();
  return new ApiError(
    null,
    'too_large_for_proxy',
    t(
      "That is more than the server's proxy lets through. Ask whoever runs the server to raise its limit.",
    ),
  );
}

export function createSend(http: AxiosInstance, token?: string): Send {
  return async ({ method, path, query, body }, schema, options) => {
    const { data } = await http
      .request<unknown>({
        method,
        url: path,
        params: query,
        data: body,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        ...options,
      })
      .catch((error: unknown) => {
        throw isAxiosError(error)
          ? errorFrom(error.response?.status, error.response?.data)
          : error;
      });
    if (typeof data !== 'object') throw unreachable();
    const reply = schema.safeParse(data);
    if (reply.success) return reply.data;
    throw new ApiError(
      null,
      'unreadable_reply',
      t("The server's answer could not be read. The app may need an update."),
    );
  };
}
