import type { Fix } from '@eqt/core/track/fix';
import { watchFixes } from './watch';

let receiver: (fixes: Fix[]) => Promise<void>;
let stopWatching: (() => void) | undefined;

export function onUpdates(receive: typeof receiver): void {
  receiver = receive;
}

/** Watches anew each time, since a watch ends for good when its permission is withdrawn. */
export async function startUpdates(): Promise<void> {
  stopWatching?.();
  stopWatching = watchFixes(receiver);
}

/** A page is never restarted without its screen. */
export async function thinUpdates(): Promise<void> {}

export async function stopUpdates(): Promise<void> {
  stopWatching?.();
  stopWatching = undefined;
}
