export type Random = () => number;

/** The same seed always gives the same numbers, from 0 to 1. */
export function randomFrom(seed: string): Random {
  let state = [...seed].reduce(
    (hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 2_147_483_647,
    7,
  );
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}
