const setsTotal = (amount: string): string =>
  `total(iif(sport = 'strength', (SELECT total(${amount}) FROM json_each(summary, '$.sets')), 0))`;

/** Rows of `month_totals`, from the counting activities that meet a condition. */
export const sumsByMonth = (condition: string): string => `
  SELECT account_id, substr(started_at, 1, 7) AS month, sport, count(*), total(distance_m), total(moving_sec), total(elev_gain_m),
    ${setsTotal(`value ->> 'reps'`)}, ${setsTotal(`(value ->> 'reps') * (value ->> 'loadKg')`)}
  FROM activities INDEXED BY activities_counting WHERE duplicate_of IS NULL AND ${condition}
  GROUP BY account_id, sport, month`;

/** Counts a row's month again from its activities, so that no error can build up. */
function recount(row: 'old' | 'new'): string {
  const month = `substr(${row}.started_at, 1, 7)`;
  const same = `account_id = ${row}.account_id AND sport = ${row}.sport`;
  return `
    DELETE FROM month_totals WHERE ${same} AND month = ${month};
    INSERT INTO month_totals ${sumsByMonth(`${same} AND started_at BETWEEN ${month} AND ${month} || '~'`)};`;
}

/** Totals by UTC month, so that Profile never reads a whole history. */
export const monthTotalsTable = `
  CREATE TABLE month_totals (
    account_id TEXT NOT NULL,
    month TEXT NOT NULL,
    sport TEXT NOT NULL,
    activities INTEGER NOT NULL,
    distance_m REAL NOT NULL,
    moving_sec REAL NOT NULL,
    elev_gain_m REAL NOT NULL,
    reps REAL NOT NULL,
    volume_kg REAL NOT NULL,
    PRIMARY KEY (account_id, month, sport)
  ) WITHOUT ROWID;

  -- REPLACE would drop the old row without firing the trigger that recounts its month.
  CREATE TRIGGER activity_replaced BEFORE INSERT ON activities BEGIN
    DELETE FROM activities WHERE account_id = new.account_id AND id = new.id;
  END;
  CREATE TRIGGER month_gained AFTER INSERT ON activities BEGIN ${recount('new')} END;
  CREATE TRIGGER month_changed AFTER UPDATE ON activities BEGIN ${recount('old')} ${recount('new')} END;
  CREATE TRIGGER month_lost AFTER DELETE ON activities BEGIN ${recount('old')} END;

  INSERT INTO month_totals ${sumsByMonth('true')}
`;
