export const dataTables = `
  CREATE TABLE activities (
    account_id TEXT NOT NULL,
    id TEXT NOT NULL,
    sport TEXT NOT NULL,
    started_at TEXT NOT NULL,
    ended_at TEXT NOT NULL,
    duplicate_of TEXT,
    distance_m REAL NOT NULL,
    moving_sec REAL NOT NULL,
    elev_gain_m REAL NOT NULL,
    summary TEXT NOT NULL,
    PRIMARY KEY (account_id, id)
  );
  CREATE INDEX activities_by_start ON activities (account_id, started_at, id);
  CREATE INDEX activities_by_end ON activities (account_id, ended_at);
  CREATE INDEX activities_by_twin ON activities (account_id, duplicate_of) WHERE duplicate_of IS NOT NULL;

  -- Holds all that lifetime totals need, so that they never read a whole row.
  CREATE INDEX activities_counting
    ON activities (account_id, sport, started_at, distance_m, moving_sec, elev_gain_m, duplicate_of)
    WHERE duplicate_of IS NULL;

  -- Apart from the activities, so that lists and sums never read a route.
  CREATE TABLE activity_tracks (
    account_id TEXT NOT NULL,
    id TEXT NOT NULL,
    track TEXT NOT NULL,
    PRIMARY KEY (account_id, id)
  );

  -- Every kind of row that is few in number.
  CREATE TABLE records (
    account_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (account_id, kind, id)
  );

  -- The server's last word on each row that was changed here; null if it has none.
  CREATE TABLE originals (
    account_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    subject TEXT,
    json TEXT,
    PRIMARY KEY (account_id, kind, id)
  );

  -- Calls that the server has not acknowledged.
  CREATE TABLE writes (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    account_id TEXT NOT NULL,
    subject TEXT NOT NULL,
    label TEXT NOT NULL,
    refusal TEXT,
    call TEXT NOT NULL
  );
  CREATE INDEX writes_by_subject ON writes (account_id, subject)
`;
