const MB = 1e6;
const GB = 1e9;

/** docs/files.md lists these for operators. */
export const FILE_LIMITS = {
  entries: 200_000,
  innerZipBytes: 256 * MB,
  csvBytes: 64 * MB,
  csvRowBytes: MB,
  rows: 50_000,
  exportBytes: 4 * GB,
  exportedActivities: 200_000,
  fitBytes: 64 * MB,
  xmlBytes: 512 * MB,
  xmlDepth: 32,
  xmlTextChars: MB,
  points: 1_000_000,
  outings: 1000,
  heapMb: 512,
} as const;

/** Real tracks unpack to at most some 30 times their size; a zip bomb to 1,000 times or more. */
export const unpackedLimit = (uploadBytes: number): number =>
  Math.min(32 * GB, 64 * MB + 100 * uploadBytes);

export const inMb = (bytes: number): string =>
  `${Math.round(bytes / MB).toLocaleString('en')} MB`;
