// The phone's clock. It follows `Date.now` until a test stops it, and outlives a restart.
const mockClock = (globalThis.clockState ??= {
  /** The true time, or null for the machine's. */
  at: null,
  /** How far the phone's clock is ahead of the true time. */
  errorMs: 0,
});

jest.mock('~/lib/systemClock', () => {
  const steady = () => mockClock.at ?? Date.now();
  return { systemClock: { steady, now: () => steady() + mockClock.errorMs } };
});

module.exports = { clock: mockClock };
