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
INSERT INTO "activities" VALUES('11111111-1111-4111-8111-111111111111','3933cd4b-c2f1-451e-b351-eb6bebeaf63d','run','2026-04-29T04:00:00.000Z','2026-04-29T10:00:00.000Z',NULL,50000.0,20000.0,1800.0,'{"sport":"run","source":"manual","externalId":null,"status":"finished","title":"Fifty","startedAt":"2026-04-29T04:00:00.000Z","endedAt":"2026-04-29T10:00:00.000Z","movingSec":20000,"distanceM":50000,"elevGainM":1800,"pauses":[],"sets":[],"id":"3933cd4b-c2f1-451e-b351-eb6bebeaf63d","userId":"11111111-1111-4111-8111-111111111111","origin":null,"deviceName":null,"hiddenStart":false,"duplicateOf":null,"choice":null,"deletedAt":null,"editedAt":{},"sportGuessed":false,"twins":null,"sameAs":null}');
INSERT INTO "activities" VALUES('11111111-1111-4111-8111-111111111111','6e7d4493-c641-429b-afab-29187eaa7d25','run','2026-05-01T06:00:00.000Z','2026-05-01T06:01:20.000Z',NULL,1.99999993965023975311e+02,80.0,0.0,'{"sport":"run","source":"gps","externalId":null,"title":"Morning run","startedAt":"2026-05-01T06:00:00.000Z","endedAt":"2026-05-01T06:01:20.000Z","movingSec":80,"distanceM":199.99999396502398,"elevGainM":0,"pauses":[],"sets":[],"id":"6e7d4493-c641-429b-afab-29187eaa7d25","userId":"11111111-1111-4111-8111-111111111111","origin":null,"status":"finished","deviceName":null,"hiddenStart":false,"duplicateOf":null,"choice":null,"deletedAt":null,"editedAt":{},"sportGuessed":false,"twins":null,"sameAs":null}');
CREATE TABLE activity_tracks (
    account_id TEXT NOT NULL,
    id TEXT NOT NULL,
    track TEXT NOT NULL,
    PRIMARY KEY (account_id, id)
  );
INSERT INTO "activity_tracks" VALUES('11111111-1111-4111-8111-111111111111','3933cd4b-c2f1-451e-b351-eb6bebeaf63d','{"polyline":null,"detail":null}');
INSERT INTO "activity_tracks" VALUES('11111111-1111-4111-8111-111111111111','6e7d4493-c641-429b-afab-29187eaa7d25','{"polyline":"_kwwG_evi@gJ?","detail":{"segmentStarts":[],"bridgeEnds":[],"kmSplits":[{"distanceM":200,"movingSec":80,"elevGainM":0}],"mileSplits":[{"distanceM":200,"movingSec":80,"elevGainM":0}],"heights":[[0,500],[14,500],[24,500],[34,500],[44,500],[54,500],[64,500],[74,500],[84,500],[94,500],[104,500],[114,500],[124,500],[134,500],[144,500],[154,500],[164,500],[174,500],[184,500],[194,500],[200,500]],"noGpsSec":0,"bridgedM":0}}');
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
INSERT INTO "month_totals" VALUES('11111111-1111-4111-8111-111111111111','2026-04','run',1,50000.0,20000.0,1800.0,0.0,0.0);
INSERT INTO "month_totals" VALUES('11111111-1111-4111-8111-111111111111','2026-05','run',1,1.99999993965023975311e+02,80.0,0.0,0.0,0.0);
CREATE TABLE originals (
    account_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    json TEXT,
    PRIMARY KEY (account_id, kind, id)
  );
INSERT INTO "originals" VALUES('11111111-1111-4111-8111-111111111111','activity','6e7d4493-c641-429b-afab-29187eaa7d25',NULL);
INSERT INTO "originals" VALUES('11111111-1111-4111-8111-111111111111','enrollment','bf932a0d-394c-4dd8-929b-0142eb0ab4c4','{"title":"The First Hundred","kind":"distance","sport":"run","target":100000,"exercise":null,"questId":"9c1df08c-6e60-5824-a315-694d6870657a","startedAt":"2026-04-27T02:00:00.000Z","id":"bf932a0d-394c-4dd8-929b-0142eb0ab4c4","userId":"11111111-1111-4111-8111-111111111111","deadline":null,"previousEndAt":null,"progress":50000,"state":"active","completedAt":null,"joinedAt":null,"abandonedAt":null,"aliases":[],"finish":null,"tally":null,"editedAt":{},"finishBy":null,"checkpoints":[]}');
CREATE TABLE recording_fixes (
    recording INTEGER NOT NULL REFERENCES recordings (key) ON DELETE CASCADE,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    alt_m REAL,
    accuracy_m REAL,
    PRIMARY KEY (recording, t)
  ) WITHOUT ROWID;
INSERT INTO "recording_fixes" VALUES(1,1777615200000,46.0,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615202000,4.60000449660789385592e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615204000,4.6000089932157877115e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615206000,4.60001348982368156708e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615208000,4.60001798643157542309e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615210000,4.60002248303946927867e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615212000,4.60002697964736313469e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615214000,4.60003147625525699027e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615216000,4.60003597286315155665e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615218000,4.60004046947104541223e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615220000,4.60004496607893926824e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615222000,4.60004946268683312382e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615224000,4.6000539592947269794e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615226000,4.60005845590262083541e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615228000,4.60006295251051469099e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615230000,4.60006744911840854701e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615232000,4.60007194572630240259e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615234000,4.60007644233419625817e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615236000,46.0008093894209,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615238000,4.60008543554998396976e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615240000,4.60008993215787782577e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615242000,4.60009442876577168135e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615244000,4.60009892537366553693e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615246000,46.0010342198156,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615248000,4.60010791858945395933e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615250000,4.60011241519734781491e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615252000,4.60011691180524167048e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615254000,4.6001214084131355265e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615256000,4.60012590502102938208e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615258000,4.60013040162892323809e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615260000,4.60013489823681709367e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615262000,4.60013939484471094925e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615264000,4.60014389145260480526e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615266000,4.60014838806049866084e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615268000,4.60015288466839251686e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615270000,4.60015738127628637244e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615272000,46.0016187788418,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615274000,4.60016637449207408403e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615276000,4.60017087109996865041e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615278000,4.60017536770786250599e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(1,1777615280000,4.60017986431575636157e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(2,1777616200000,46.0,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(2,1777616202000,4.60000449660789385592e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(2,1777616204000,4.6000089932157877115e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(2,1777616206000,4.60001348982368156708e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(2,1777616208000,4.60001798643157542309e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(2,1777616210000,4.60002248303946927867e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(2,1777616212000,4.60002697964736313469e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(2,1777616214000,4.60003147625525699027e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(2,1777616216000,4.60003597286315155665e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(2,1777616218000,4.60004046947104541223e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(2,1777616220000,4.60004496607893926824e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(2,1777616222000,4.60004946268683312382e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(2,1777616224000,4.6000539592947269794e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(2,1777616226000,4.60005845590262083541e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(2,1777616228000,4.60006295251051469099e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(2,1777616230000,4.60006744911840854701e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(2,1777616232000,4.60007194572630240259e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(2,1777616234000,4.60007644233419625817e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(2,1777616236000,46.0008093894209,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(2,1777616238000,4.60008543554998396976e+01,7.0,500.0,5.0);
INSERT INTO "recording_fixes" VALUES(2,1777616240000,4.60008993215787782577e+01,7.0,500.0,5.0);
CREATE TABLE recording_legs (
    recording INTEGER NOT NULL REFERENCES recordings (key) ON DELETE CASCADE,
    from_t INTEGER NOT NULL,
    to_t INTEGER NOT NULL,
    metres REAL NOT NULL,
    total_m REAL NOT NULL, moving_sec REAL, gain_m REAL, loss_m REAL, bridged_m REAL, no_gps_sec REAL,
    PRIMARY KEY (recording, to_t)
  ) WITHOUT ROWID;
INSERT INTO "recording_legs" VALUES(1,1777615200000,1777615203727,9.31673886607921275526e+00,9.31673886607921275526e+00,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615203727,1777615205724,4.99096215933685094512e+00,1.43077010254160636999e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615205724,1777615207723,4.99889893485964,1.93065999602757045749e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615207723,1777615209723,4.99986574356897506277e+00,2.43064657038446796377e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615209723,1777615211723,4.99998351321773348843e+00,2.93064492170624149016e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615211723,1777615213723,4.99999785883599479063e+00,3.43064470758984114691e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615213723,1777615215723,4.99999960808966203984e+00,3.93064466839880708457e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615215723,1777615217723,4.99999981825293,44.306446502241,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615217723,1777615219723,4.999999845905992224e+00,4.93064463481469914549e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615219723,1777615221723,4.99999984985642953461e+00,5.43064461980034209878e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615221723,1777615223723,4.9999998474861664377e+00,5.93064460454895865399e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615223723,1777615225723,4.99999984906634242776e+00,6.43064458945559351814e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615225723,1777615227723,4.9999998474861664377e+00,69.3064457420421,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615227723,1777615229723,4.99999985064651664146e+00,7.43064455926886182615e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615229723,1777615231723,4.99999984827625443273e+00,7.93064454409648789123e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615231723,1777615233723,4.99999984985642953461e+00,84.3064452908213,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615233723,1777615235723,4.99999984906634242776e+00,8.93064451398876428794e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615235723,1777615237723,4.99999984906634242776e+00,9.43064449889539844172e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615237723,1777615239723,4.99999984906634242776e+00,9.93064448380203259637e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615239723,1777615241723,4.99999984906634242776e+00,1.04306444687086667503e+02,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615241723,1777615243723,4.99999984906634242776e+00,1.09306444536153009035e+02,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615243723,1777615245723,4.99999984985642953461e+00,1.14306444386009445682e+02,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615245723,1777615247723,4.99999984906634242776e+00,1.19306444235075787213e+02,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615247723,1777615249723,4.99999984985642953461e+00,1.24306444084932223861e+02,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615249723,1777615251723,4.99999984906634242776e+00,1.29306443933998565403e+02,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615251723,1777615253723,4.99999984906634242776e+00,1.34306443783064906934e+02,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615253723,1777615255723,4.99999984906634242776e+00,1.39306443632131248477e+02,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615255723,1777615257723,4.99999984985642953461e+00,1.44306443481987685113e+02,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615257723,1777615259723,4.99999984827625443273e+00,1.49306443330263931561e+02,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615259723,1777615261723,4.99999984906634242776e+00,1.54306443179330273094e+02,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615261723,1777615263723,4.99999984985642953461e+00,1.5930644302918670974e+02,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615263723,1777615265723,4.99999984827625443273e+00,1.64306442877462956179e+02,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615265723,1777615267723,4.99999984906634242776e+00,1.69306442726529297717e+02,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615267723,1777615269723,4.99999984827625443273e+00,1.74306442574805544156e+02,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615269723,1777615271723,4.99999984985642953461e+00,1.79306442424661980792e+02,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615271723,1777615273723,4.99999984827625443273e+00,1.84306442272938227231e+02,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615273723,1777615275723,4.99999984985642953461e+00,1.89306442122794663877e+02,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615275723,1777615277723,4.99999984906634242776e+00,194.306441971861,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615277723,1777615279723,4.9999998474861664377e+00,1.99306441819347185178e+02,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(1,1777615279723,1777615280000,6.93552145676776921057e-01,1.99999993965023975311e+02,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(2,1777616200000,1777616203727,9.31673886607921275526e+00,9.31673886607921275526e+00,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(2,1777616203727,1777616205724,4.99096215933685094512e+00,1.43077010254160636999e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(2,1777616205724,1777616207723,4.99889893485964,1.93065999602757045749e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(2,1777616207723,1777616209723,4.99986574356897506277e+00,2.43064657038446796377e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(2,1777616209723,1777616211723,4.99998351321773348843e+00,2.93064492170624149016e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(2,1777616211723,1777616213723,4.99999785883599479063e+00,3.43064470758984114691e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(2,1777616213723,1777616215723,4.99999960808966203984e+00,3.93064466839880708457e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(2,1777616215723,1777616217723,4.99999981825293,44.306446502241,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(2,1777616217723,1777616219723,4.999999845905992224e+00,4.93064463481469914549e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(2,1777616219723,1777616221723,4.99999984985642953461e+00,5.43064461980034209878e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(2,1777616221723,1777616223723,4.9999998474861664377e+00,5.93064460454895865399e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(2,1777616223723,1777616225723,4.99999984906634242776e+00,6.43064458945559351814e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(2,1777616225723,1777616227723,4.9999998474861664377e+00,69.3064457420421,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(2,1777616227723,1777616229723,4.99999985064651664146e+00,7.43064455926886182615e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(2,1777616229723,1777616231723,4.99999984827625443273e+00,7.93064454409648789123e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(2,1777616231723,1777616233723,4.99999984985642953461e+00,84.3064452908213,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(2,1777616233723,1777616235723,4.99999984906634242776e+00,8.93064451398876428794e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(2,1777616235723,1777616237723,4.99999984906634242776e+00,9.43064449889539844172e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(2,1777616237723,1777616239723,4.99999984906634242776e+00,9.93064448380203259637e+01,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "recording_legs" VALUES(2,1777616239723,1777616240000,0.693552144096602,9.99999969821169258903e+01,NULL,NULL,NULL,NULL,NULL);
CREATE TABLE recording_log (
     recording INTEGER NOT NULL REFERENCES recordings (key) ON DELETE CASCADE,
     entry TEXT NOT NULL
   );
CREATE TABLE recording_outlines (
    recording INTEGER PRIMARY KEY REFERENCES recordings (key) ON DELETE CASCADE,
    track_version INTEGER NOT NULL,
    outline TEXT NOT NULL
  );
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
  , memory TEXT, cuts TEXT NOT NULL DEFAULT '[]');
INSERT INTO "recordings" VALUES(1,'6e7d4493-c641-429b-afab-29187eaa7d25','11111111-1111-4111-8111-111111111111','run',1777615200000,1777615280000,NULL,'[]',NULL,'[]');
INSERT INTO "recordings" VALUES(2,'6f4fe6d5-1fce-48ab-acfa-846c6e969cdb','11111111-1111-4111-8111-111111111111','run',1777616200000,NULL,NULL,'[]',NULL,'[]');
CREATE TABLE records (
    account_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (account_id, kind, id)
  );
INSERT INTO "records" VALUES('11111111-1111-4111-8111-111111111111','enrollment','adacfce7-c791-4b87-8e1a-e4e96dcb6eb7','{"title":"Pistoia-Abetone","kind":"distance","sport":"run","target":50000,"exercise":null,"questId":"f9b168c1-8788-544d-9471-fd93046ef09f","startedAt":"2026-04-27T02:00:00.000Z","id":"adacfce7-c791-4b87-8e1a-e4e96dcb6eb7","userId":"11111111-1111-4111-8111-111111111111","deadline":null,"previousEndAt":null,"progress":50000,"state":"completed","completedAt":"2026-04-29T10:00:00.000Z","joinedAt":null,"abandonedAt":null,"aliases":[],"finish":null,"tally":null,"editedAt":{},"finishBy":null,"checkpoints":[]}');
INSERT INTO "records" VALUES('11111111-1111-4111-8111-111111111111','badge','adacfce7-c791-4b87-8e1a-e4e96dcb6eb7','{"id":"adacfce7-c791-4b87-8e1a-e4e96dcb6eb7","userId":"11111111-1111-4111-8111-111111111111","sourceType":"quest","sourceId":"adacfce7-c791-4b87-8e1a-e4e96dcb6eb7","designId":"f9b168c1-8788-544d-9471-fd93046ef09f","title":"Pistoia-Abetone","earnedAt":"2026-04-29T10:00:00.000Z","deletedAt":null}');
INSERT INTO "records" VALUES('11111111-1111-4111-8111-111111111111','profile','profile','{"id":"11111111-1111-4111-8111-111111111111","authUserId":"11111111-1111-4111-8111-111111111111","displayName":"Ada","tag":"4ff6","email":"ada@example.com","units":"km","sports":["run"],"onboarded":true,"createdAt":"2026-05-01T06:00:00.000Z","editedAt":{}}');
INSERT INTO "records" VALUES('11111111-1111-4111-8111-111111111111','notificationPrefs','notificationPrefs','{"friends":false,"milestones":false,"reminders":false,"windows":false}');
INSERT INTO "records" VALUES('11111111-1111-4111-8111-111111111111','position','position','{"cursor":"6","epoch":"memory","more":false}');
INSERT INTO "records" VALUES('11111111-1111-4111-8111-111111111111','enrollment','bf932a0d-394c-4dd8-929b-0142eb0ab4c4','{"title":"The First Hundred","kind":"distance","sport":"run","target":100000,"exercise":null,"questId":"9c1df08c-6e60-5824-a315-694d6870657a","startedAt":"2026-04-27T02:00:00.000Z","id":"bf932a0d-394c-4dd8-929b-0142eb0ab4c4","userId":"11111111-1111-4111-8111-111111111111","deadline":null,"previousEndAt":null,"progress":50200,"state":"active","completedAt":null,"joinedAt":null,"abandonedAt":null,"aliases":[],"finish":null,"tally":null,"editedAt":{},"finishBy":null,"checkpoints":[]}');
INSERT INTO "records" VALUES('11111111-1111-4111-8111-111111111111','note','seen adacfce7-c791-4b87-8e1a-e4e96dcb6eb7 2026-04-27T02:00:00.000Z','{"id":"seen adacfce7-c791-4b87-8e1a-e4e96dcb6eb7 2026-04-27T02:00:00.000Z","value":50000}');
INSERT INTO "records" VALUES('11111111-1111-4111-8111-111111111111','note','seen bf932a0d-394c-4dd8-929b-0142eb0ab4c4 2026-04-27T02:00:00.000Z','{"id":"seen bf932a0d-394c-4dd8-929b-0142eb0ab4c4 2026-04-27T02:00:00.000Z","value":50200}');
CREATE TABLE title_terms (
    term TEXT NOT NULL,
    start_ms INTEGER NOT NULL,
    title INTEGER NOT NULL,
    PRIMARY KEY (term, start_ms, title)
  ) WITHOUT ROWID;
CREATE TABLE titles (
    key INTEGER PRIMARY KEY,
    account_id TEXT NOT NULL,
    id TEXT NOT NULL,
    start_ms INTEGER,
    terms TEXT,
    UNIQUE (account_id, id)
  );
INSERT INTO "titles" VALUES(3,'11111111-1111-4111-8111-111111111111','3933cd4b-c2f1-451e-b351-eb6bebeaf63d',NULL,NULL);
INSERT INTO "titles" VALUES(4,'11111111-1111-4111-8111-111111111111','6e7d4493-c641-429b-afab-29187eaa7d25',NULL,NULL);
CREATE TABLE writes (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    account_id TEXT NOT NULL,
    subject TEXT NOT NULL,
    label TEXT NOT NULL,
    refusal TEXT,
    change TEXT NOT NULL
  , sent INTEGER NOT NULL DEFAULT 0);
INSERT INTO "writes" VALUES(4,'11111111-1111-4111-8111-111111111111','6e7d4493-c641-429b-afab-29187eaa7d25','Morning run',NULL,'{"sport":"run","source":"gps","externalId":null,"title":"Morning run","startedAt":"2026-05-01T06:00:00.000Z","endedAt":"2026-05-01T06:01:20.000Z","movingSec":80,"distanceM":199.99999396502398,"elevGainM":0,"polyline":"_kwwG_evi@gJ?","detail":{"segmentStarts":[],"bridgeEnds":[],"kmSplits":[{"distanceM":200,"movingSec":80,"elevGainM":0}],"mileSplits":[{"distanceM":200,"movingSec":80,"elevGainM":0}],"heights":[[0,500],[14,500],[24,500],[34,500],[44,500],[54,500],[64,500],[74,500],[84,500],[94,500],[104,500],[114,500],[124,500],[134,500],[144,500],[154,500],[164,500],[174,500],[184,500],[194,500],[200,500]],"noGpsSec":0,"bridgedM":0},"pauses":[],"sets":[],"type":"saveActivity","at":"2027-01-06T12:18:13.943Z","id":"6e7d4493-c641-429b-afab-29187eaa7d25"}',0);
CREATE INDEX activities_by_start ON activities (account_id, started_at, id);
CREATE INDEX activities_by_twin ON activities (account_id, duplicate_of) WHERE duplicate_of IS NOT NULL;
CREATE INDEX activities_counting
    ON activities (account_id, sport, started_at, distance_m, moving_sec, elev_gain_m, duplicate_of)
    WHERE duplicate_of IS NULL;
CREATE INDEX writes_by_subject ON writes (account_id, subject)
;
CREATE INDEX recordings_by_end ON recordings (account_id, ended_at);
CREATE UNIQUE INDEX one_open_recording ON recordings (account_id) WHERE ended_at IS NULL;
CREATE INDEX recording_log_by_recording ON recording_log (recording);
CREATE INDEX activities_long ON activities (account_id, ended_at)
    WHERE julianday(ended_at) - julianday(started_at) >= 1;
CREATE INDEX titles_waiting ON titles (account_id) WHERE terms IS NULL;
CREATE TRIGGER title_read AFTER UPDATE ON titles BEGIN
    INSERT INTO title_terms SELECT value, new.start_ms, new.key FROM json_each(new.terms);
  END;
CREATE TRIGGER title_removed AFTER DELETE ON titles WHEN old.terms IS NOT NULL BEGIN
    DELETE FROM title_terms
    WHERE term IN (SELECT value FROM json_each(old.terms)) AND start_ms = old.start_ms AND title = old.key;
  END;
CREATE TRIGGER activity_stored AFTER INSERT ON activities BEGIN 
    DELETE FROM titles WHERE account_id = new.account_id AND id = new.id;
    INSERT INTO titles (account_id, id) SELECT new.account_id, new.id WHERE new.duplicate_of IS NULL; END;
CREATE TRIGGER activity_changed AFTER UPDATE ON activities BEGIN 
    DELETE FROM titles WHERE account_id = new.account_id AND id = new.id;
    INSERT INTO titles (account_id, id) SELECT new.account_id, new.id WHERE new.duplicate_of IS NULL; END;
CREATE TRIGGER activity_removed AFTER DELETE ON activities BEGIN
    DELETE FROM titles WHERE account_id = old.account_id AND id = old.id;
  END;
CREATE INDEX activities_in_question ON activities (account_id, started_at) WHERE (summary ->> '$.twins.question' IS NOT NULL OR summary ->> '$.sportGuessed')
;
CREATE TRIGGER try_seen_on_insert AFTER INSERT ON records WHEN new.kind = 'enrollment'
  BEGIN
    INSERT INTO records
    SELECT new.account_id, 'note', note, json_object('id', note, 'value', new.json ->> 'progress')
    FROM (SELECT 'seen ' || new.id || ' ' || (new.json ->> 'startedAt') AS note)
    WHERE NOT EXISTS (SELECT 1 FROM records WHERE account_id = new.account_id AND kind = 'note' AND id = note);
  END;
CREATE TRIGGER try_seen_on_update AFTER UPDATE ON records WHEN new.kind = 'enrollment'
  BEGIN
    INSERT INTO records
    SELECT new.account_id, 'note', note, json_object('id', note, 'value', new.json ->> 'progress')
    FROM (SELECT 'seen ' || new.id || ' ' || (new.json ->> 'startedAt') AS note)
    WHERE NOT EXISTS (SELECT 1 FROM records WHERE account_id = new.account_id AND kind = 'note' AND id = note);
  END;
CREATE INDEX recording_legs_by_distance ON recording_legs (recording, total_m) WHERE moving_sec IS NOT NULL;
CREATE TRIGGER activity_replaced BEFORE INSERT ON activities BEGIN
    DELETE FROM activities WHERE account_id = new.account_id AND id = new.id;
  END;
CREATE TRIGGER month_gained AFTER INSERT ON activities BEGIN 
    DELETE FROM month_totals WHERE account_id = new.account_id AND sport = new.sport AND month = substr(new.started_at, 1, 7);
    INSERT INTO month_totals 
  SELECT account_id, substr(started_at, 1, 7) AS month, sport, count(*), total(distance_m), total(moving_sec), total(elev_gain_m),
    total(iif(sport = 'strength', (SELECT total(value ->> 'reps') FROM json_each(summary, '$.sets')), 0)), total(iif(sport = 'strength', (SELECT total((value ->> 'reps') * (value ->> 'loadKg')) FROM json_each(summary, '$.sets')), 0))
  FROM activities INDEXED BY activities_counting WHERE duplicate_of IS NULL AND account_id = new.account_id AND sport = new.sport AND started_at BETWEEN substr(new.started_at, 1, 7) AND substr(new.started_at, 1, 7) || '~'
  GROUP BY account_id, sport, month; END;
CREATE TRIGGER month_changed AFTER UPDATE ON activities BEGIN 
    DELETE FROM month_totals WHERE account_id = old.account_id AND sport = old.sport AND month = substr(old.started_at, 1, 7);
    INSERT INTO month_totals 
  SELECT account_id, substr(started_at, 1, 7) AS month, sport, count(*), total(distance_m), total(moving_sec), total(elev_gain_m),
    total(iif(sport = 'strength', (SELECT total(value ->> 'reps') FROM json_each(summary, '$.sets')), 0)), total(iif(sport = 'strength', (SELECT total((value ->> 'reps') * (value ->> 'loadKg')) FROM json_each(summary, '$.sets')), 0))
  FROM activities INDEXED BY activities_counting WHERE duplicate_of IS NULL AND account_id = old.account_id AND sport = old.sport AND started_at BETWEEN substr(old.started_at, 1, 7) AND substr(old.started_at, 1, 7) || '~'
  GROUP BY account_id, sport, month; 
    DELETE FROM month_totals WHERE account_id = new.account_id AND sport = new.sport AND month = substr(new.started_at, 1, 7);
    INSERT INTO month_totals 
  SELECT account_id, substr(started_at, 1, 7) AS month, sport, count(*), total(distance_m), total(moving_sec), total(elev_gain_m),
    total(iif(sport = 'strength', (SELECT total(value ->> 'reps') FROM json_each(summary, '$.sets')), 0)), total(iif(sport = 'strength', (SELECT total((value ->> 'reps') * (value ->> 'loadKg')) FROM json_each(summary, '$.sets')), 0))
  FROM activities INDEXED BY activities_counting WHERE duplicate_of IS NULL AND account_id = new.account_id AND sport = new.sport AND started_at BETWEEN substr(new.started_at, 1, 7) AND substr(new.started_at, 1, 7) || '~'
  GROUP BY account_id, sport, month; END;
CREATE TRIGGER month_lost AFTER DELETE ON activities BEGIN 
    DELETE FROM month_totals WHERE account_id = old.account_id AND sport = old.sport AND month = substr(old.started_at, 1, 7);
    INSERT INTO month_totals 
  SELECT account_id, substr(started_at, 1, 7) AS month, sport, count(*), total(distance_m), total(moving_sec), total(elev_gain_m),
    total(iif(sport = 'strength', (SELECT total(value ->> 'reps') FROM json_each(summary, '$.sets')), 0)), total(iif(sport = 'strength', (SELECT total((value ->> 'reps') * (value ->> 'loadKg')) FROM json_each(summary, '$.sets')), 0))
  FROM activities INDEXED BY activities_counting WHERE duplicate_of IS NULL AND account_id = old.account_id AND sport = old.sport AND started_at BETWEEN substr(old.started_at, 1, 7) AND substr(old.started_at, 1, 7) || '~'
  GROUP BY account_id, sport, month; END;
CREATE INDEX activities_by_origin ON activities (account_id, (summary ->> '$.origin')) WHERE (summary ->> '$.origin') IS NOT NULL;
DELETE FROM "sqlite_sequence";
INSERT INTO "sqlite_sequence" VALUES('writes',4);
INSERT INTO "sqlite_sequence" VALUES('recordings',2);
COMMIT;
PRAGMA user_version = 2;
