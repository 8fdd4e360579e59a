/** A rule said no. The server answers with its status, and the phone shows its message. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    /** For a 429: when it is worth trying again. */
    readonly retryAfterSec?: number,
  ) {
    super(message);
  }
}
