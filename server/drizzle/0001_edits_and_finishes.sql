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
ALTER TABLE "activities" DROP COLUMN "before_edits";