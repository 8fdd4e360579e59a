DROP INDEX "activities_by_start";--> statement-breakpoint
ALTER TABLE "enrollments" ALTER COLUMN "tally" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "edited_at" json DEFAULT '{}'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "bytes" integer GENERATED ALWAYS AS (700 + coalesce(octet_length(polyline), 0) + coalesce(octet_length(detail::text), 0) + octet_length(pauses::text) + octet_length(sets::text)) STORED;--> statement-breakpoint
ALTER TABLE "athletes" ADD COLUMN "rules_version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "athletes" ADD COLUMN "edited_at" json DEFAULT '{}'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "badges" ADD COLUMN "deleted_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "enrollments" ADD COLUMN "joined_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "enrollments" ADD COLUMN "abandoned_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "enrollments" ADD COLUMN "aliases" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "enrollments" ADD COLUMN "finish" json;--> statement-breakpoint
ALTER TABLE "enrollments" ADD COLUMN "edited_at" json DEFAULT '{}'::json NOT NULL;--> statement-breakpoint
CREATE INDEX "activities_by_start" ON "activities" USING btree ("user_id","started_at","id");--> statement-breakpoint
-- Edits from before their times were kept are older than any later one.
UPDATE "activities" SET "revision" = nextval('revisions'), "edited_at" = json_strip_nulls(json_build_object(
	'title', CASE WHEN "before_edits" -> 'title' IS NOT NULL THEN '1970-01-01T00:00:00.000Z' END,
	'sport', CASE WHEN "before_edits" -> 'sport' IS NOT NULL THEN '1970-01-01T00:00:00.000Z' END,
	'choice', CASE WHEN "choice" IS NOT NULL THEN '1970-01-01T00:00:00.000Z' END))
WHERE "before_edits"::text <> '{}' OR "choice" IS NOT NULL;--> statement-breakpoint
UPDATE "enrollments" SET "tally" = NULL;--> statement-breakpoint
ALTER TABLE "activities" DROP COLUMN "before_edits";--> statement-breakpoint
CREATE TABLE "import_settings" (
	"user_id" uuid NOT NULL,
	"include_walks" boolean DEFAULT false NOT NULL,
	"last_import_at" timestamp with time zone,
	"looked_at" timestamp with time zone,
	CONSTRAINT "import_settings_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "import_tasks" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "import_tasks_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"subject" text DEFAULT '' NOT NULL,
	"import_id" uuid,
	"place" json,
	"repeats" integer DEFAULT 0 NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"crashes" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"due_at" timestamp with time zone,
	CONSTRAINT "import_tasks_once" UNIQUE("user_id","kind","subject")
);
--> statement-breakpoint
CREATE TABLE "imported_walks" (
	"user_id" uuid NOT NULL,
	"external_id" text NOT NULL,
	"held" json,
	CONSTRAINT "imported_walks_user_id_external_id_pk" PRIMARY KEY("user_id","external_id")
);
--> statement-breakpoint
ALTER TABLE "import_rows" ADD COLUMN "file" text;--> statement-breakpoint
ALTER TABLE "import_rows" ADD COLUMN "elev_gain_m" double precision;--> statement-breakpoint
ALTER TABLE "imports" ADD COLUMN "name" text;--> statement-breakpoint
ALTER TABLE "imports" ADD COLUMN "twice" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "imports" ADD COLUMN "came" json;--> statement-breakpoint
ALTER TABLE "strava_sightings" ADD COLUMN "trackless" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "import_settings" ADD CONSTRAINT "import_settings_user_id_athletes_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."athletes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_tasks" ADD CONSTRAINT "import_tasks_user_id_athletes_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."athletes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_tasks" ADD CONSTRAINT "import_tasks_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_walks" ADD CONSTRAINT "imported_walks_user_id_athletes_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."athletes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "import_tasks_due" ON "import_tasks" USING btree ("due_at");--> statement-breakpoint
-- Tasks keep their ids and go on from the same counter, since sightings compare them.
INSERT INTO "import_tasks" (id, user_id, kind, subject, import_id, place, repeats, failures, created_at, due_at)
OVERRIDING SYSTEM VALUE
SELECT id, user_id, kind, subject, import_id,
	(range::jsonb || jsonb_build_object('page', page, 'rereadBefore', reread_before))::json,
	repeats, failures, created_at, due_at
FROM "strava_tasks";--> statement-breakpoint
SELECT setval('import_tasks_id_seq', nextval('strava_tasks_id_seq'));--> statement-breakpoint
INSERT INTO "import_tasks" (user_id, kind, subject, import_id, place, created_at, due_at)
SELECT u.user_id, 'upload', u.id::text, u.import_id, json_build_object('name', u.name, 'from', 0), i.created_at, i.created_at
FROM "uploads" u JOIN "imports" i ON i.id = u.import_id WHERE i.finished_at IS NULL;--> statement-breakpoint
INSERT INTO "imported_walks" (user_id, external_id)
SELECT user_id, external_id FROM "strava_sightings" JOIN "activities" USING (user_id, external_id)
WHERE walk AND deleted_at IS NULL;--> statement-breakpoint
-- Walks that count stay counted, and anyone who has begun an import is followed from then on.
INSERT INTO "import_settings" (user_id, include_walks, last_import_at, looked_at)
SELECT a.id,
	coalesce(l.include_walks, false)
		OR EXISTS (SELECT FROM "imported_walks" WHERE user_id = a.id)
		OR EXISTS (SELECT FROM "uploads" WHERE user_id = a.id AND include_walks),
	coalesce(l.last_import_at,
		(SELECT min(created_at) FROM "imports" WHERE user_id = a.id AND kind = 'strava'),
		(SELECT max(started_at) FROM "activities" WHERE user_id = a.id AND origin = 'api' AND deleted_at IS NULL)),
	l.looked_at
FROM "athletes" a LEFT JOIN "strava_links" l ON l.user_id = a.id;--> statement-breakpoint
UPDATE "import_rows" r SET elev_gain_m = a.elev_gain_m FROM "activities" a WHERE a.id = r.activity_id;--> statement-breakpoint
UPDATE "imports" i SET
	twice = (SELECT count(*) FROM "import_rows" WHERE import_id = i.id AND match = 'covered'),
	came = (SELECT json_build_object(
			'distanceM', coalesce(sum(distance_m), 0), 'elevGainM', coalesce(sum(elev_gain_m), 0),
			'firstAt', to_char(min(started_at) AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
			'lastAt', to_char(max(started_at) AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
		FROM "import_rows" WHERE import_id = i.id AND outcome = 'imported' HAVING count(*) > 0);--> statement-breakpoint
DROP TABLE "strava_tasks" CASCADE;--> statement-breakpoint
DROP TABLE "uploads" CASCADE;--> statement-breakpoint
ALTER TABLE "strava_links" DROP COLUMN "held_until";--> statement-breakpoint
ALTER TABLE "strava_links" DROP COLUMN "include_walks";--> statement-breakpoint
ALTER TABLE "strava_links" DROP COLUMN "last_import_at";--> statement-breakpoint
ALTER TABLE "strava_links" DROP COLUMN "looked_at";--> statement-breakpoint
ALTER TABLE "strava_sightings" DROP COLUMN "walk";--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "sport_guessed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "same_as" uuid;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "twins" json;--> statement-breakpoint
ALTER TABLE "enrollments" ADD COLUMN "finish_by" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "enrollments" ADD COLUMN "checkpoints" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
CREATE TABLE "deleted_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
DROP INDEX "activities_feed";--> statement-breakpoint
ALTER TABLE "athletes" ADD COLUMN "email_confirmed" boolean;--> statement-breakpoint
CREATE INDEX "athletes_tag" ON "athletes" USING btree ("tag");--> statement-breakpoint
CREATE INDEX "activities_feed" ON "activities" USING btree ("user_id","started_at","id") WHERE deleted_at is null and duplicate_of is null and source <> 'strava';--> statement-breakpoint
CREATE TABLE "friend_news" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"news" json NOT NULL,
	"activity_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "friend_news_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
ALTER TABLE "athletes" ADD COLUMN "written_bytes" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "friend_news" ADD CONSTRAINT "friend_news_user_id_athletes_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."athletes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
UPDATE "athletes" SET "written_bytes" = (SELECT coalesce(sum("bytes"), 0) FROM "activities" WHERE "user_id" = "athletes"."id");
