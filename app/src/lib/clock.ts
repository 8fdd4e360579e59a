import { systemClock } from './systemClock';

let serverOffsetMs = 0;

/** The clock that dates a recording's start. Use it for whatever is compared with that. */
export const deviceNow = (): number => systemClock.now();

/** The server's clock, by the last known offset. Use it for countdowns and deadlines. */
export const serverNow = (): number => deviceNow() + serverOffsetMs;

export function setServerOffset(offsetMs: number): void {
  serverOffsetMs = offsetMs;
}
