import type { Matchable } from './candidate';

export type DuplicateReason =
  /** The athlete chose the twin. */
  | 'chosen'
  /** One start time is hidden; the day, sport and distance agree. */
  | 'sameDay'
  | 'twoRecordings'
  | 'coveredByRecording'
  | 'twoImports'
  | 'coveredByImport';

type Side = Pick<Matchable, 'source' | 'hiddenStart' | 'choice'>;

/** Why `duplicate` is set aside for `twin`, the activity that its `duplicateOf` names. */
export function duplicateReason(duplicate: Side, twin: Side): DuplicateReason {
  if (twin.choice === 'instead') return 'chosen';
  if (duplicate.hiddenStart || twin.hiddenStart) return 'sameDay';
  if (twin.source === 'gps') {
    return duplicate.source === 'gps' ? 'twoRecordings' : 'coveredByRecording';
  }
  return duplicate.source === 'gps' ? 'coveredByImport' : 'twoImports';
}
