/**
 * Raise it when a change to the rules for duplicates or progress can alter what was worked out
 * from the same activities. Servers and phones then settle and count every history once more.
 */
export const RULES_VERSION = 4;
