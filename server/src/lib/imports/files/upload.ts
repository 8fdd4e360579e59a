import type { ImportEntry } from '../report/entry';

/** A file that an athlete sent, waiting on this server's disk. */
export interface Upload {
  path: string;
  /** As the athlete's device gave it: shown in the report, and never used as a path. */
  name: string;
  includeWalks: boolean;
}

/** Where reading goes on after a track has used up the reader's memory. */
export interface Progress {
  /** How many steps were read before. */
  from: number;
  /** The step whose track must be left unread. */
  oversized: number | null;
}

/** The report's lines for one row of an archive, or for a whole single file. */
export type Step = ImportEntry[];

export interface ReaderTask {
  upload: Upload;
  progress: Progress;
}

export type ReaderMessage =
  { step: Step } | { refused: string } | { done: true };
