import type { Import } from '@eqt/core/api/imports';
import type { Services } from '../../services';
import type { Task } from './task';

/** What a failure means for the task that met it. */
export interface Setback {
  /** What the report says if the import stops over it. */
  error: NonNullable<Import['error']>;
  /** How often to try again, with growing waits, before it stops. */
  retries?: number;
  /** When a limit lifts. Waiting for that uses up no retry. */
  until?: number;
  /** The import keeps its place when it stops, since somebody can mend the cause. */
  mendable?: boolean;
}

/** What the runner needs to know about some kinds of task. Steps must be safe to repeat. */
export interface Source<Place = unknown> {
  kinds: Task['kind'][];
  /** How many of them one process works on at once. */
  slots: number;
  /** Tasks that share a lock take turns, across all processes. */
  lockOf(task: Pick<Task, 'id' | 'userId'>): string;
  /** False leaves the task due, for later or for another process. */
  canStart?(services: Services, task: Task<Place>): Promise<boolean>;
  /** Gives the task as it then stands, or nothing if it has ended. */
  step(
    services: Services,
    task: Task<Place>,
    stopping: AbortSignal,
  ): Promise<Task<Place> | undefined>;
  /** Gives nothing for a failure that is this server's own. */
  setbackOf?(error: unknown): Setback | undefined;
  /** What the report says when this server can't get through the task, if not the usual. */
  ownFault?: Setback['error'];
  /** Where to go on from after a wait, if not from where it stands. */
  placeToResume?(place: Place): Place;
  /** Called when the task has been given up. */
  cleanUp?(services: Services, task: Task<Place>): Promise<void>;
}
