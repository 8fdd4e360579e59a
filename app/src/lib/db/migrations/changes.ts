const NOW = `strftime('%Y-%m-%dT%H:%M:%fZ', 'now')`;
const LONG_AGO = `'1970-01-01T00:00:00.000Z'`;

const withStamps = (activity: string): string =>
  `json_insert(${activity}, '$.editedAt',
     json(iif(${activity} ->> 'choice' IS NULL, '{}', json_object('choice', ${LONG_AGO}))))`;

const withNewFields = (table: string): string => `
  UPDATE ${table} SET json = CASE kind
    WHEN 'activity' THEN ${withStamps('json')}
    WHEN 'profile' THEN json_insert(json, '$.editedAt', json('{}'))
    WHEN 'badge' THEN json_insert(json, '$.deletedAt', NULL)
    WHEN 'enrollment' THEN json_insert(json, '$.joinedAt', NULL, '$.abandonedAt', NULL,
      '$.aliases', json('[]'), '$.finish', NULL, '$.tally', NULL, '$.editedAt', json('{}'))
    ELSE json END
  WHERE json IS NOT NULL`;

/** The queue holds changes in place of calls, and rows say when they were edited. */
export const changeTables = `
  UPDATE activities SET summary = ${withStamps('summary')};
  ${withNewFields('records')};
  ${withNewFields('originals')};
  ALTER TABLE originals DROP COLUMN subject;

  UPDATE records SET json = json_object(
    'id', id, 'userId', account_id, 'sport', 'run', 'source', 'manual', 'origin', NULL, 'status', 'finished',
    'externalId', NULL, 'title', 'Deleted activity', 'deviceName', NULL, 'startedAt', ${LONG_AGO}, 'endedAt', ${LONG_AGO},
    'hiddenStart', json('false'), 'movingSec', 0, 'distanceM', 0, 'elevGainM', 0, 'polyline', NULL, 'detail', NULL,
    'pauses', json('[]'), 'sets', json('[]'), 'duplicateOf', NULL, 'choice', NULL, 'deletedAt', ${NOW}, 'editedAt', json('{}'))
  WHERE kind = 'deletion';

  -- The few that an overlap search can't find by looking back a day from its start.
  DROP INDEX activities_by_end;
  CREATE INDEX activities_long ON activities (account_id, ended_at)
    WHERE julianday(ended_at) - julianday(started_at) >= 1;

  ALTER TABLE writes RENAME COLUMN call TO change;
  ALTER TABLE writes ADD COLUMN sent INTEGER NOT NULL DEFAULT 0;
  UPDATE writes SET change = json_set(
    coalesce(change -> 'body', change -> 'query', '{}'),
    '$.type', CASE (change ->> 'method') || ' ' || replace(change ->> 'path', '/' || subject, '/:id')
      WHEN 'PUT /activities/:id' THEN 'saveActivity'
      WHEN 'PATCH /activities/:id' THEN 'editActivity'
      WHEN 'DELETE /activities/:id' THEN 'deleteActivity'
      WHEN 'PUT /enrollments/:id' THEN 'joinQuest'
      WHEN 'POST /enrollments/:id/abandon' THEN 'abandonQuest'
      WHEN 'PUT /expeditions/:id' THEN 'saveExpedition'
      WHEN 'PUT /attempts/:id' THEN 'startAttempt'
      WHEN 'POST /attempts/:id/results' THEN 'reportWindow'
      WHEN 'POST /attempts/:id/cancel' THEN 'cancelAttempt'
      WHEN 'PUT /friendships/:id' THEN 'saveFriendship'
      WHEN 'DELETE /friendships/:id' THEN 'endFriendship'
      ELSE iif(subject = 'profile', 'editProfile', 'editNotificationPrefs') END,
    -- A millisecond apart, so that they keep their order.
    '$.at', strftime('%Y-%m-%dT%H:%M:%fZ', 'now', ((seq - (SELECT max(seq) FROM writes)) / 1000.0) || ' seconds'));
  UPDATE writes SET change = json_set(change, '$.id', subject) WHERE subject NOT IN ('profile', 'notificationPrefs')
`;
