const withGoalFields = (table: string): string => `
  UPDATE ${table} SET json = json_insert(json, '$.finishBy', NULL, '$.checkpoints', json('[]'))
  WHERE kind = 'enrollment' AND json IS NOT NULL`;

/** Notes where a try stands when this phone first stores it, or stores it with a new start. */
const firstSight = (event: 'INSERT' | 'UPDATE'): string => `
  CREATE TRIGGER try_seen_on_${event.toLowerCase()} AFTER ${event} ON records WHEN new.kind = 'enrollment'
  BEGIN
    INSERT INTO records
    SELECT new.account_id, 'note', note, json_object('id', note, 'value', new.json ->> 'progress')
    FROM (SELECT 'seen ' || new.id || ' ' || (new.json ->> 'startedAt') AS note)
    WHERE NOT EXISTS (SELECT 1 FROM records WHERE account_id = new.account_id AND kind = 'note' AND id = note);
  END`;

/** Enrolments gain a finish-by date and their own race's checkpoints, and arrivals a baseline. */
export const goalTables = `
  ${firstSight('INSERT')};
  ${firstSight('UPDATE')};
  ${withGoalFields('records')};
  ${withGoalFields('originals')}
`;
