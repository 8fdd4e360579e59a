import type { UploadEntry } from '../report/entry';
import type { Allowance } from './bytes';

/** A file that an athlete sent, waiting on this server's disk. */
export interface Upload {
  path: string;
  /** As the athlete's device gave it: shown in the report, and never used as a path. */
  name: string;
}

/** Where reading goes on after a track has used up the reader's memory. */
export interface Progress {
  /** How many steps were read before. */
  from: number;
  /** The step whose track must be left unread. */
  oversized: number | null;
}

/** The report's lines for one row of an archive, or for a whole single file. */
export type Step = UploadEntry[];

/** Reads one step. Steps that were read before are skipped by never calling it. */
export type Part = (oversized: boolean) => Promise<Step>;
export type Parts = AsyncIterable<Part>;

/** What the readers of one upload share. */
export interface Reading {
  allowance: Allowance;
  /** Inside a zip that lay in the upload's own. */
  nested?: boolean;
}

export interface ReaderTask {
  upload: Upload;
  progress: Progress;
}

export type ReaderMessage =
  { step: Step } | { refused: string } | { done: true };
