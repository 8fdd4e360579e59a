export interface Call {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

export class ApiError extends Error {
  constructor(
    /** Null when no answer came from our server. */
    readonly status: number | null,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}
