/**
 * Times are epoch milliseconds. `recordings` and `recording_fixes` are the truth. The other
 * two tables are worked out from them, and can be worked out again.
 */
export const recorderTables = `
  CREATE TABLE recordings (
    key INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    account_id TEXT NOT NULL,
    sport TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    ended_at INTEGER,
    too_fast_from INTEGER,
    pauses TEXT NOT NULL DEFAULT '[]'
  );
  CREATE INDEX recordings_by_end ON recordings (account_id, ended_at);
  CREATE UNIQUE INDEX one_open_recording ON recordings (account_id) WHERE ended_at IS NULL;

  CREATE TABLE recording_fixes (
    recording INTEGER NOT NULL REFERENCES recordings (key) ON DELETE CASCADE,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    alt_m REAL,
    accuracy_m REAL,
    PRIMARY KEY (recording, t)
  ) WITHOUT ROWID;

  CREATE TABLE recording_legs (
    recording INTEGER NOT NULL REFERENCES recordings (key) ON DELETE CASCADE,
    from_t INTEGER NOT NULL,
    to_t INTEGER NOT NULL,
    metres REAL NOT NULL,
    total_m REAL NOT NULL,
    PRIMARY KEY (recording, to_t)
  ) WITHOUT ROWID;

  CREATE TABLE recording_snapshots (
    recording INTEGER NOT NULL REFERENCES recordings (key) ON DELETE CASCADE,
    slot INTEGER NOT NULL,
    t INTEGER NOT NULL,
    app_version TEXT NOT NULL,
    replay TEXT NOT NULL,
    PRIMARY KEY (recording, slot)
  );
`;

/**
 * Legs get every running total, and a finished recording its outline. Older ones get both when they
 * are first cut. An end that was trimmed becomes a cut.
 */
export const cutTables = `
  ALTER TABLE recording_legs ADD COLUMN moving_sec REAL;
  ALTER TABLE recording_legs ADD COLUMN gain_m REAL;
  ALTER TABLE recording_legs ADD COLUMN loss_m REAL;
  ALTER TABLE recording_legs ADD COLUMN bridged_m REAL;
  ALTER TABLE recording_legs ADD COLUMN no_gps_sec REAL;
  CREATE INDEX recording_legs_by_distance ON recording_legs (recording, total_m) WHERE moving_sec IS NOT NULL;

  CREATE TABLE recording_outlines (
    recording INTEGER PRIMARY KEY REFERENCES recordings (key) ON DELETE CASCADE,
    track_version INTEGER NOT NULL,
    outline TEXT NOT NULL
  );

  ALTER TABLE recordings ADD COLUMN cuts TEXT NOT NULL DEFAULT '[]';
  UPDATE recordings SET cuts = json_array(json_array(ended_at, ${Number.MAX_SAFE_INTEGER}))
  WHERE ended_at + 30000 < (SELECT max(t) FROM recording_fixes WHERE recording = key)
`;

/** What the location task must remember across restarts, and the recording's log. */
export const logTables = `ALTER TABLE recordings ADD COLUMN memory TEXT;
   CREATE TABLE recording_log (
     recording INTEGER NOT NULL REFERENCES recordings (key) ON DELETE CASCADE,
     entry TEXT NOT NULL
   );
   CREATE INDEX recording_log_by_recording ON recording_log (recording)`;
