CREATE TABLE "deleted_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
DROP INDEX "activities_feed";--> statement-breakpoint
ALTER TABLE "athletes" ADD COLUMN "email_confirmed" boolean;--> statement-breakpoint
CREATE INDEX "athletes_tag" ON "athletes" USING btree ("tag");--> statement-breakpoint
CREATE INDEX "activities_feed" ON "activities" USING btree ("user_id","started_at","id") WHERE deleted_at is null and duplicate_of is null and source <> 'strava';