import { Refusal } from '@eqt/core/refusal';
import { toInstant } from '@eqt/core/time';

/** How far a first pull has come through what was there when it began. */
export interface Backlog {
  /** Quests, enrolments, attempts and badges come first, by revision. */
  after: number;
  /** Then the activities, newest first. */
  before: { startedAt: string; id: string };
}

export interface Place {
  /** Every change up to it has been given, or is in the backlog. */
  revision: number;
  backlog?: Backlog;
}

const CURSOR =
  /^([\w-]+)\.(\d{1,15})(?:\.(\d{1,15})\.(\d{1,15})\.([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}))?$/;

export const toCursor = (epoch: string, { revision, backlog }: Place): string =>
  [
    epoch,
    revision,
    ...(backlog
      ? [backlog.after, Date.parse(backlog.before.startedAt), backlog.before.id]
      : []),
  ].join('.');

/** Null for a client that has nothing yet, or whose cursor is from before a restore. */
export function fromCursor(epoch: string, cursor?: string): Place | null {
  if (!cursor) return null;
  const [, itsEpoch, revision, after, ms, id] = CURSOR.exec(cursor) ?? [];
  if (!revision || Number(ms) > Date.UTC(9999, 11)) {
    throw new Refusal(
      400,
      'invalid_input',
      'cursor: must come from an earlier reply',
    );
  }
  if (itsEpoch !== epoch) return null;
  return {
    revision: Number(revision),
    backlog: id
      ? {
          after: Number(after),
          before: { startedAt: toInstant(Number(ms)), id },
        }
      : undefined,
  };
}
