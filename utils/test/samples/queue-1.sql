BEGIN TRANSACTION;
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
INSERT INTO "activities" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','414b6a2b-44de-45d4-a4c8-3d26d9d7a658','run','2026-05-23T00:00:00.000Z','2026-05-23T01:00:00.000Z',NULL,10000.0,3600.0,50.0,'{"sport":"run","source":"gps","externalId":null,"status":"finished","title":"Club hills","startedAt":"2026-05-23T00:00:00.000Z","endedAt":"2026-05-23T01:00:00.000Z","movingSec":3600,"distanceM":10000,"elevGainM":50,"pauses":[],"sets":[],"id":"414b6a2b-44de-45d4-a4c8-3d26d9d7a658","userId":"9075fb48-57ef-4c21-844e-280d883a8264","origin":null,"deviceName":null,"hiddenStart":false,"duplicateOf":null,"choice":null,"deletedAt":null}');
INSERT INTO "activities" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','00379c99-b678-480e-82cd-eb99ed111a1a','run','2026-05-30T00:00:00.000Z','2026-05-30T01:00:00.000Z',NULL,12000.0,3600.0,50.0,'{"sport":"run","source":"gps","externalId":null,"title":"Morning run","startedAt":"2026-05-30T00:00:00.000Z","endedAt":"2026-05-30T01:00:00.000Z","movingSec":3600,"distanceM":12000,"elevGainM":50,"pauses":[],"sets":[],"id":"00379c99-b678-480e-82cd-eb99ed111a1a","userId":"9075fb48-57ef-4c21-844e-280d883a8264","origin":null,"status":"finished","deviceName":null,"hiddenStart":false,"duplicateOf":null,"choice":null,"deletedAt":null}');
CREATE TABLE activity_tracks (
    account_id TEXT NOT NULL,
    id TEXT NOT NULL,
    track TEXT NOT NULL,
    PRIMARY KEY (account_id, id)
  );
INSERT INTO "activity_tracks" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','414b6a2b-44de-45d4-a4c8-3d26d9d7a658','{"polyline":null,"detail":null}');
INSERT INTO "activity_tracks" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','00379c99-b678-480e-82cd-eb99ed111a1a','{"polyline":null,"detail":null}');
CREATE TABLE originals (
    account_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    subject TEXT,
    json TEXT,
    PRIMARY KEY (account_id, kind, id)
  );
INSERT INTO "originals" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','enrollment','8c61e99a-af69-4478-84a9-af97a8a72e9f','8c61e99a-af69-4478-84a9-af97a8a72e9f',NULL);
INSERT INTO "originals" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','activity','414b6a2b-44de-45d4-a4c8-3d26d9d7a658','414b6a2b-44de-45d4-a4c8-3d26d9d7a658','{"sport":"run","source":"gps","externalId":null,"status":"finished","title":"Morning run","startedAt":"2026-05-23T00:00:00.000Z","endedAt":"2026-05-23T01:00:00.000Z","movingSec":3600,"distanceM":10000,"elevGainM":50,"pauses":[],"sets":[],"id":"414b6a2b-44de-45d4-a4c8-3d26d9d7a658","userId":"9075fb48-57ef-4c21-844e-280d883a8264","origin":null,"deviceName":null,"hiddenStart":false,"duplicateOf":null,"choice":null,"deletedAt":null,"polyline":null,"detail":null}');
INSERT INTO "originals" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','activity','25093cee-a61c-4bcf-9aa0-190a29055151','25093cee-a61c-4bcf-9aa0-190a29055151','{"sport":"run","source":"gps","externalId":null,"status":"finished","title":"Morning run","startedAt":"2026-05-24T00:00:00.000Z","endedAt":"2026-05-24T01:00:00.000Z","movingSec":3600,"distanceM":10000,"elevGainM":50,"pauses":[],"sets":[],"id":"25093cee-a61c-4bcf-9aa0-190a29055151","userId":"9075fb48-57ef-4c21-844e-280d883a8264","origin":null,"deviceName":null,"hiddenStart":false,"duplicateOf":null,"choice":null,"deletedAt":null,"polyline":null,"detail":null}');
INSERT INTO "originals" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','activity','00379c99-b678-480e-82cd-eb99ed111a1a','00379c99-b678-480e-82cd-eb99ed111a1a',NULL);
INSERT INTO "originals" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','enrollment','adefa472-c4b1-4f17-833f-04e26c6eab3d','adefa472-c4b1-4f17-833f-04e26c6eab3d','{"title":"1,000 Pull-ups","kind":"reps","sport":"strength","target":1000,"exercise":"pull-up","questId":"5310f08e-09b3-5951-ba45-3ee108a01571","startedAt":"2026-05-12T00:00:00.000Z","id":"adefa472-c4b1-4f17-833f-04e26c6eab3d","userId":"9075fb48-57ef-4c21-844e-280d883a8264","deadline":null,"previousEndAt":null,"progress":0,"state":"active","completedAt":null}');
INSERT INTO "originals" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','quest','545b389d-0866-4ea0-830d-a056e0304cf2','545b389d-0866-4ea0-830d-a056e0304cf2',NULL);
INSERT INTO "originals" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','enrollment','545b389d-0866-4ea0-830d-a056e0304cf2','545b389d-0866-4ea0-830d-a056e0304cf2',NULL);
INSERT INTO "originals" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','attempt','c6e7b404-36a7-4130-b031-0dc9ec49e7fa','c6e7b404-36a7-4130-b031-0dc9ec49e7fa',NULL);
INSERT INTO "originals" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','profile','profile','profile','{"id":"9075fb48-57ef-4c21-844e-280d883a8264","authUserId":"9075fb48-57ef-4c21-844e-280d883a8264","displayName":"Athlete","tag":"4q8p","email":"ada@example.com","units":"km","sports":["run"],"onboarded":false,"createdAt":"2026-06-01T00:00:00.000Z"}');
INSERT INTO "originals" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','notificationPrefs','notificationPrefs','notificationPrefs','{"friends":false,"milestones":false,"reminders":false,"windows":false}');
INSERT INTO "originals" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','friendship','8e006887-c23c-472b-aa66-313da5595688','8e006887-c23c-472b-aa66-313da5595688',NULL);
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
CREATE TABLE records (
    account_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (account_id, kind, id)
  );
INSERT INTO "records" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','deletion','195c26c6-d68d-43e7-94e6-7d249fd5095c','{"id":"195c26c6-d68d-43e7-94e6-7d249fd5095c"}');
INSERT INTO "records" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','position','position','{"cursor":"A-kC023LjI9eGKit48XyQ5wXKdLwxtPxl4If1HtskSI.5","epoch":"A-kC023LjI9eGKit48XyQ5wXKdLwxtPxl4If1HtskSI","more":false}');
INSERT INTO "records" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','deletion','25093cee-a61c-4bcf-9aa0-190a29055151','{"id":"25093cee-a61c-4bcf-9aa0-190a29055151"}');
INSERT INTO "records" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','enrollment','8c61e99a-af69-4478-84a9-af97a8a72e9f','{"id":"8c61e99a-af69-4478-84a9-af97a8a72e9f","userId":"9075fb48-57ef-4c21-844e-280d883a8264","questId":"1cf3925e-e2fa-58f1-9d5c-cffd41324244","title":"100 km del Passatore","kind":"distance","sport":"run","target":100000,"exercise":null,"startedAt":"2026-05-22T00:00:00.000Z","deadline":null,"previousEndAt":null,"progress":22000,"state":"active","completedAt":null}');
INSERT INTO "records" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','enrollment','adefa472-c4b1-4f17-833f-04e26c6eab3d','{"title":"1,000 Pull-ups","kind":"reps","sport":"strength","target":1000,"exercise":"pull-up","questId":"5310f08e-09b3-5951-ba45-3ee108a01571","startedAt":"2026-05-12T00:00:00.000Z","id":"adefa472-c4b1-4f17-833f-04e26c6eab3d","userId":"9075fb48-57ef-4c21-844e-280d883a8264","deadline":null,"previousEndAt":null,"progress":0,"state":"abandoned","completedAt":null}');
INSERT INTO "records" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','quest','545b389d-0866-4ea0-830d-a056e0304cf2','{"id":"545b389d-0866-4ea0-830d-a056e0304cf2","ownerId":"9075fb48-57ef-4c21-844e-280d883a8264","title":"To the coast","description":"","kind":"distance","sport":"ride","target":111195,"exercise":null,"timeLimitDays":null,"inspiredBy":null,"routeGeoJson":{"type":"LineString","coordinates":[[5,60],[5,61]]},"checkpoints":[]}');
INSERT INTO "records" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','enrollment','545b389d-0866-4ea0-830d-a056e0304cf2','{"id":"545b389d-0866-4ea0-830d-a056e0304cf2","userId":"9075fb48-57ef-4c21-844e-280d883a8264","questId":"545b389d-0866-4ea0-830d-a056e0304cf2","title":"To the coast","kind":"distance","sport":"ride","target":111195,"exercise":null,"startedAt":"2026-06-01T00:00:00.000Z","deadline":null,"previousEndAt":null,"progress":0,"state":"active","completedAt":null}');
INSERT INTO "records" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','attempt','c6e7b404-36a7-4130-b031-0dc9ec49e7fa','{"templateId":"6d4ac608-016a-47f9-bfbf-905daf43f060","startAt":"2026-05-31T23:45:36.000Z","id":"c6e7b404-36a7-4130-b031-0dc9ec49e7fa","userId":"9075fb48-57ef-4c21-844e-280d883a8264","windowsDone":1,"state":"cancelled","endedAt":"2026-06-01T00:00:00.000Z","results":[{"index":1,"doneM":0,"measuredAt":null,"loopMarkedAt":"2026-06-01T00:00:00.000Z","passed":true}]}');
INSERT INTO "records" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','profile','profile','{"id":"9075fb48-57ef-4c21-844e-280d883a8264","authUserId":"9075fb48-57ef-4c21-844e-280d883a8264","displayName":"Ada","tag":"4q8p","email":"ada@example.com","units":"km","sports":["run"],"onboarded":true,"createdAt":"2026-06-01T00:00:00.000Z"}');
INSERT INTO "records" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','notificationPrefs','notificationPrefs','{"friends":false,"milestones":true,"reminders":false,"windows":false}');
INSERT INTO "records" VALUES('9075fb48-57ef-4c21-844e-280d883a8264','friendship','8e006887-c23c-472b-aa66-313da5595688','{"id":"8e006887-c23c-472b-aa66-313da5595688","requesterId":"9075fb48-57ef-4c21-844e-280d883a8264","addresseeId":"52254a0a-8aa3-4649-b425-354d6307f43b","state":"pending","other":{"id":"52254a0a-8aa3-4649-b425-354d6307f43b","displayName":"Bea","tag":"bbbb"}}');
CREATE TABLE writes (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    account_id TEXT NOT NULL,
    subject TEXT NOT NULL,
    label TEXT NOT NULL,
    refusal TEXT,
    call TEXT NOT NULL
  );
INSERT INTO "writes" VALUES(6,'9075fb48-57ef-4c21-844e-280d883a8264','8c61e99a-af69-4478-84a9-af97a8a72e9f','100 km del Passatore',NULL,'{"method":"PUT","path":"/enrollments/8c61e99a-af69-4478-84a9-af97a8a72e9f","body":{"questId":"1cf3925e-e2fa-58f1-9d5c-cffd41324244","startedAt":"2026-05-22T00:00:00.000Z"}}');
INSERT INTO "writes" VALUES(7,'9075fb48-57ef-4c21-844e-280d883a8264','414b6a2b-44de-45d4-a4c8-3d26d9d7a658','Second thoughts',NULL,'{"method":"PATCH","path":"/activities/414b6a2b-44de-45d4-a4c8-3d26d9d7a658","body":{"title":"Second thoughts"}}');
INSERT INTO "writes" VALUES(8,'9075fb48-57ef-4c21-844e-280d883a8264','414b6a2b-44de-45d4-a4c8-3d26d9d7a658','Club hills',NULL,'{"method":"PATCH","path":"/activities/414b6a2b-44de-45d4-a4c8-3d26d9d7a658","body":{"title":"Club hills"}}');
INSERT INTO "writes" VALUES(9,'9075fb48-57ef-4c21-844e-280d883a8264','25093cee-a61c-4bcf-9aa0-190a29055151','Morning run',NULL,'{"method":"DELETE","path":"/activities/25093cee-a61c-4bcf-9aa0-190a29055151","query":{}}');
INSERT INTO "writes" VALUES(10,'9075fb48-57ef-4c21-844e-280d883a8264','00379c99-b678-480e-82cd-eb99ed111a1a','Morning run',NULL,'{"method":"PUT","path":"/activities/00379c99-b678-480e-82cd-eb99ed111a1a","body":{"sport":"run","source":"gps","externalId":null,"title":"Morning run","startedAt":"2026-05-30T00:00:00.000Z","endedAt":"2026-05-30T01:00:00.000Z","movingSec":3600,"distanceM":30000,"elevGainM":50,"polyline":null,"detail":null,"pauses":[],"sets":[]}}');
INSERT INTO "writes" VALUES(11,'9075fb48-57ef-4c21-844e-280d883a8264','00379c99-b678-480e-82cd-eb99ed111a1a','Morning run',NULL,'{"method":"PUT","path":"/activities/00379c99-b678-480e-82cd-eb99ed111a1a","body":{"sport":"run","source":"gps","externalId":null,"title":"Morning run","startedAt":"2026-05-30T00:00:00.000Z","endedAt":"2026-05-30T01:00:00.000Z","movingSec":3600,"distanceM":12000,"elevGainM":50,"polyline":null,"detail":null,"pauses":[],"sets":[]}}');
INSERT INTO "writes" VALUES(12,'9075fb48-57ef-4c21-844e-280d883a8264','adefa472-c4b1-4f17-833f-04e26c6eab3d','1,000 Pull-ups',NULL,'{"method":"POST","path":"/enrollments/adefa472-c4b1-4f17-833f-04e26c6eab3d/abandon"}');
INSERT INTO "writes" VALUES(13,'9075fb48-57ef-4c21-844e-280d883a8264','545b389d-0866-4ea0-830d-a056e0304cf2','To the coast',NULL,'{"method":"PUT","path":"/expeditions/545b389d-0866-4ea0-830d-a056e0304cf2","body":{"title":"To the coast","sport":"ride","waypoints":[{"lat":60,"lon":5},{"lat":61,"lon":5}],"startedAt":"2026-06-01T00:00:00.000Z"}}');
INSERT INTO "writes" VALUES(14,'9075fb48-57ef-4c21-844e-280d883a8264','c6e7b404-36a7-4130-b031-0dc9ec49e7fa','One loop every hour until failure',NULL,'{"method":"PUT","path":"/attempts/c6e7b404-36a7-4130-b031-0dc9ec49e7fa","body":{"templateId":"6d4ac608-016a-47f9-bfbf-905daf43f060","startAt":"2026-05-31T23:45:36.000Z"}}');
INSERT INTO "writes" VALUES(15,'9075fb48-57ef-4c21-844e-280d883a8264','c6e7b404-36a7-4130-b031-0dc9ec49e7fa','One loop every hour until failure',NULL,'{"method":"POST","path":"/attempts/c6e7b404-36a7-4130-b031-0dc9ec49e7fa/results","body":{"index":1,"doneM":0,"measuredAt":null,"loopMarkedAt":"2026-06-01T00:00:00.000Z"}}');
INSERT INTO "writes" VALUES(16,'9075fb48-57ef-4c21-844e-280d883a8264','c6e7b404-36a7-4130-b031-0dc9ec49e7fa','One loop every hour until failure',NULL,'{"method":"POST","path":"/attempts/c6e7b404-36a7-4130-b031-0dc9ec49e7fa/cancel","body":{"endedAt":"2026-06-01T00:00:00.000Z"}}');
INSERT INTO "writes" VALUES(17,'9075fb48-57ef-4c21-844e-280d883a8264','profile','Profile',NULL,'{"method":"PATCH","path":"/profile","body":{"displayName":"Ada"}}');
INSERT INTO "writes" VALUES(18,'9075fb48-57ef-4c21-844e-280d883a8264','notificationPrefs','Notification settings',NULL,'{"method":"PATCH","path":"/notification-prefs","body":{"milestones":true}}');
INSERT INTO "writes" VALUES(19,'9075fb48-57ef-4c21-844e-280d883a8264','8e006887-c23c-472b-aa66-313da5595688','Friendship with Bea',NULL,'{"method":"PUT","path":"/friendships/8e006887-c23c-472b-aa66-313da5595688","body":{"addresseeId":"52254a0a-8aa3-4649-b425-354d6307f43b"}}');
CREATE INDEX activities_by_start ON activities (account_id, started_at, id);
CREATE INDEX activities_by_end ON activities (account_id, ended_at);
CREATE INDEX activities_by_twin ON activities (account_id, duplicate_of) WHERE duplicate_of IS NOT NULL;
CREATE INDEX activities_counting
    ON activities (account_id, sport, started_at, distance_m, moving_sec, elev_gain_m, duplicate_of)
    WHERE duplicate_of IS NULL;
CREATE INDEX writes_by_subject ON writes (account_id, subject)
;
CREATE INDEX recordings_by_end ON recordings (account_id, ended_at);
CREATE UNIQUE INDEX one_open_recording ON recordings (account_id) WHERE ended_at IS NULL;
DELETE FROM "sqlite_sequence";
INSERT INTO "sqlite_sequence" VALUES('writes',19);
COMMIT;
PRAGMA user_version = 1;
