import type { Activity } from '../api/activities';
import type { Attempt } from '../api/challenges';
import type { Badge, Enrollment, Quest } from '../api/quests';
import type { Settleable } from '../duplicates/settle';
import type { Span } from '../duplicates/spans';
import type { Effort } from '../quests/contribution';

/** What duplicates and quests are worked out from: an activity without its track. */
export type Outline = Settleable & Effort;

/** One athlete's rows, within one transaction. */
export interface Store {
  /** Deleted ones too. */
  activities(ids: string[]): Promise<Activity[]>;
  /** Deleted ones too. */
  imported(externalIds: string[]): Promise<Activity[]>;
  duplicatesOf(id: string): Promise<Activity[]>;
  /** The undeleted activities that meet the span, and perhaps a few beside it. */
  outlines(span: Span): Promise<Outline[]>;
  /** The imports that start within the span, and that the athlete deleted. */
  deletedImports(span: Span): Promise<Activity[]>;
  /** The athlete's own, not the catalogue's. */
  quest(id: string): Promise<Quest | null>;
  enrollments(which: 'all' | 'unfinished'): Promise<Enrollment[]>;
  attempts(): Promise<Attempt[]>;

  putActivities(rows: Activity[]): Promise<void>;
  putQuests(rows: Quest[]): Promise<void>;
  putEnrollments(rows: Enrollment[]): Promise<void>;
  putAttempts(rows: Attempt[]): Promise<void>;
  putBadges(rows: Badge[]): Promise<void>;
}
