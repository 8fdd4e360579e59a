export interface SystemClock {
  /** Epoch ms. It can be wrong, and can be set at any moment. */
  now(): number;
  /** Ms from an arbitrary zero. Nobody can set it, but it may stand still while the phone sleeps. */
  steady(): number;
}

export const systemClock: SystemClock = {
  now: () => Date.now(),
  steady: () => performance.now(),
};
