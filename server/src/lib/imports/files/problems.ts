/** One file or row can't be read. The rest of the upload goes on. */
export class Unreadable extends Error {}

/** The upload as a whole is refused, with a message for the athlete. */
export class UploadRefused extends Error {}

/** A value from a file, short enough for a message. */
export const quoted = (value: string): string =>
  JSON.stringify(
    value.length > 40
      ? `${value.slice(0, 40).replace(/\p{Surrogate}$/u, '')}…`
      : value,
  );

/** Words a library's error for the athlete, and lets our own pass. */
export function asProblem(error: unknown, what: string): Error {
  if (error instanceof Unreadable || error instanceof UploadRefused)
    return error;
  const cause = error instanceof Error ? error.message : String(error);
  return new Unreadable(`${what} (${cause.slice(0, 100)}).`);
}
