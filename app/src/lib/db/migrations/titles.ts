const REINDEX = `
    DELETE FROM titles WHERE account_id = new.account_id AND id = new.id;
    INSERT INTO titles (account_id, id) SELECT new.account_id, new.id WHERE new.duplicate_of IS NULL;`;

/** An index for search, of our own because the browser's SQLite lacks FTS. Triggers keep it in step with every writer. */
export const titleTables = `
  -- One row for each activity that counts. It waits, with no terms, until the app has read its title.
  CREATE TABLE titles (
    key INTEGER PRIMARY KEY,
    account_id TEXT NOT NULL,
    id TEXT NOT NULL,
    start_ms INTEGER,
    terms TEXT,
    UNIQUE (account_id, id)
  );
  CREATE INDEX titles_waiting ON titles (account_id) WHERE terms IS NULL;

  CREATE TABLE title_terms (
    term TEXT NOT NULL,
    start_ms INTEGER NOT NULL,
    title INTEGER NOT NULL,
    PRIMARY KEY (term, start_ms, title)
  ) WITHOUT ROWID;

  CREATE TRIGGER title_read AFTER UPDATE ON titles BEGIN
    INSERT INTO title_terms SELECT value, new.start_ms, new.key FROM json_each(new.terms);
  END;
  CREATE TRIGGER title_removed AFTER DELETE ON titles WHEN old.terms IS NOT NULL BEGIN
    DELETE FROM title_terms
    WHERE term IN (SELECT value FROM json_each(old.terms)) AND start_ms = old.start_ms AND title = old.key;
  END;

  CREATE TRIGGER activity_stored AFTER INSERT ON activities BEGIN ${REINDEX} END;
  CREATE TRIGGER activity_changed AFTER UPDATE ON activities BEGIN ${REINDEX} END;
  CREATE TRIGGER activity_removed AFTER DELETE ON activities BEGIN
    DELETE FROM titles WHERE account_id = old.account_id AND id = old.id;
  END;

  INSERT INTO titles (account_id, id) SELECT account_id, id FROM activities WHERE duplicate_of IS NULL
`;
