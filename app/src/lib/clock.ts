declare global {
  /** Defined by a page that plays a runner on a fast clock; never on a phone. */
  var simulator: Simulator | undefined;
  interface Simulator {
    now(): number;
  }
}

let serverOffsetMs = 0;

/** The clock that stamps GPS fixes. Use it for whatever is compared with a recording. */
export const deviceNow = (): number =>
  globalThis.simulator?.now() ?? Date.now();

/** The server's clock, by the last known offset. Use it for countdowns and deadlines. */
export const serverNow = (): number => deviceNow() + serverOffsetMs;

export function setServerOffset(offsetMs: number): void {
  serverOffsetMs = offsetMs;
}
