import type { Activity } from '@eqt/core/api/activities';

/** Later times don't sort as text. */
export const LAST_INSTANT = Date.UTC(9999, 0);

/** A run or ride as a source states it, with times from `toInstant`. The batch checks its values. */
export type ImportedActivity = Pick<
  Activity,
  | 'sport'
  | 'title'
  | 'startedAt'
  | 'endedAt'
  | 'movingSec'
  | 'distanceM'
  | 'elevGainM'
  | 'polyline'
> &
  Partial<
    Pick<
      Activity,
      'detail' | 'pauses' | 'deviceName' | 'hiddenStart' | 'sportGuessed'
    >
  > & {
    origin: NonNullable<Activity['origin']>;
    /** Strava's id in decimal, or a label for a file's content. */
    externalId: string;
  };

export interface LeftOut {
  outcome: 'unsupported' | 'unreadable';
  title: string;
  reason: string;
  startedAt?: string;
  /** The switch for walks and hikes would have let it in. */
  walk?: boolean;
}

/** One line of a report. A `key` that the import has seen is ignored, so a job may start over. */
export type ImportEntry = { key: string; file?: string } & (
  { activity: ImportedActivity; note?: string; walk?: boolean } | LeftOut
);

/** A row of the app's own export, whole. */
export type CopyEntry = Pick<ImportEntry, 'key' | 'file'> & { copy: Activity };

export type UploadEntry = ImportEntry | CopyEntry;
