import type { NotificationKind } from '@eqt/core/api/notifications';

export type Destination =
  | { screen: 'Profile' | 'Feed' | 'History' | 'Record' | 'Import' }
  | { screen: 'Quest' | 'Badge' | 'LiveChallenge'; id: string };

export interface Push {
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  destination: Destination;
}

export interface PlannedPush extends Push {
  /** By the server's clock. */
  at: number;
}

export type Permission = 'granted' | 'refused' | 'unasked';

/** Returns the function that stops listening. */
type Subscribe = (handler: (push: Push) => void) => () => void;

export interface PushGateway {
  /** Looks without asking. */
  permission(): Promise<Permission>;
  /** Asks for permission if need be. The token is null when that is refused. */
  register(): Promise<string | null>;
  onReceive: Subscribe;
  onOpen: Subscribe;
  raise(push: Push): Promise<void>;
  /** Replaces the whole schedule. */
  schedule(pushes: PlannedPush[]): Promise<void>;
  /** Takes away what is scheduled and what is showing. */
  clear(): Promise<void>;
}
