CREATE SEQUENCE "public"."revisions" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "activities" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"sport" text NOT NULL,
	"source" text NOT NULL,
	"origin" text,
	"status" text NOT NULL,
	"external_id" text,
	"title" text NOT NULL,
	"device_name" text,
	"started_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone NOT NULL,
	"hidden_start" boolean NOT NULL,
	"moving_sec" integer NOT NULL,
	"distance_m" double precision NOT NULL,
	"elev_gain_m" double precision NOT NULL,
	"polyline" text,
	"detail" json,
	"pauses" json NOT NULL,
	"sets" json NOT NULL,
	"duplicate_of" uuid,
	"choice" text,
	"before_edits" json NOT NULL,
	"deleted_at" timestamp with time zone,
	"revision" bigint DEFAULT nextval('revisions') NOT NULL
);
--> statement-breakpoint
CREATE TABLE "announced_milestones" (
	"enrollment_id" uuid PRIMARY KEY NOT NULL,
	"amount" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "apple_nonces" (
	"nonce_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "athletes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text,
	"password_hash" text,
	"apple_sub" text,
	"apple_refresh_token" text,
	"display_name" text DEFAULT 'Athlete' NOT NULL,
	"search_name" text DEFAULT '' NOT NULL,
	"tag" text NOT NULL,
	"units" text DEFAULT 'km' NOT NULL,
	"sports" text[] DEFAULT '{"run"}' NOT NULL,
	"onboarded" boolean DEFAULT false NOT NULL,
	"changes" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "athletes_email_unique" UNIQUE("email"),
	CONSTRAINT "athletes_appleSub_unique" UNIQUE("apple_sub")
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"template_id" uuid NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"windows_done" integer NOT NULL,
	"state" text NOT NULL,
	"ended_at" timestamp with time zone,
	"results" json NOT NULL,
	"due_at" timestamp with time zone,
	"revision" bigint DEFAULT nextval('revisions') NOT NULL
);
--> statement-breakpoint
CREATE TABLE "badges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"source_type" text NOT NULL,
	"source_id" uuid NOT NULL,
	"design_id" uuid NOT NULL,
	"title" text NOT NULL,
	"earned_at" timestamp with time zone NOT NULL,
	"revision" bigint DEFAULT nextval('revisions') NOT NULL
);
--> statement-breakpoint
CREATE TABLE "enrollments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"quest_id" uuid NOT NULL,
	"title" text NOT NULL,
	"kind" text NOT NULL,
	"sport" text NOT NULL,
	"target" double precision NOT NULL,
	"exercise" text,
	"started_at" timestamp with time zone NOT NULL,
	"deadline" timestamp with time zone,
	"previous_end_at" timestamp with time zone,
	"progress" double precision NOT NULL,
	"state" text NOT NULL,
	"completed_at" timestamp with time zone,
	"tally" json NOT NULL,
	"revision" bigint DEFAULT nextval('revisions') NOT NULL
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"id" uuid PRIMARY KEY NOT NULL,
	"requester_id" uuid NOT NULL,
	"addressee_id" uuid NOT NULL,
	"state" text NOT NULL,
	"alias_id" uuid,
	CONSTRAINT "friendships_aliasId_unique" UNIQUE("alias_id")
);
--> statement-breakpoint
CREATE TABLE "import_rows" (
	"import_id" uuid NOT NULL,
	"key" text NOT NULL,
	"position" integer NOT NULL,
	"outcome" text NOT NULL,
	"activity_id" uuid,
	"title" text NOT NULL,
	"started_at" timestamp with time zone,
	"distance_m" double precision,
	"match" text,
	"reason" text,
	CONSTRAINT "import_rows_import_id_key_pk" PRIMARY KEY("import_id","key")
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "imports_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"imported" integer DEFAULT 0 NOT NULL,
	"duplicates" integer DEFAULT 0 NOT NULL,
	"unsupported" integer DEFAULT 0 NOT NULL,
	"unreadable" integer DEFAULT 0 NOT NULL,
	"walks" integer DEFAULT 0 NOT NULL,
	"removed" integer DEFAULT 0 NOT NULL,
	"quests" json DEFAULT '[]'::json NOT NULL,
	"waiting" json,
	"error" json,
	"cancelled" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"finished_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_prefs" (
	"user_id" uuid NOT NULL,
	"friends" boolean NOT NULL,
	"milestones" boolean NOT NULL,
	"reminders" boolean NOT NULL,
	"windows" boolean NOT NULL,
	CONSTRAINT "notification_prefs_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"news" json NOT NULL,
	"sender_id" uuid,
	"friendship_id" uuid,
	"activity_id" uuid,
	"received_by" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "push_tokens_user_id_token_pk" PRIMARY KEY("user_id","token")
);
--> statement-breakpoint
CREATE TABLE "quests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"quest" json NOT NULL,
	"revision" bigint DEFAULT nextval('revisions') NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"user_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "reset_codes_user_id_pk" PRIMARY KEY("user_id"),
	CONSTRAINT "reset_codes_codeHash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "strava_budget" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"budget" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "strava_links" (
	"user_id" uuid NOT NULL,
	"athlete_id" bigint NOT NULL,
	"scope" text NOT NULL,
	"tokens" text,
	"held_until" timestamp with time zone,
	"reconnect" text,
	"include_walks" boolean DEFAULT false NOT NULL,
	"reads" json,
	"last_import_at" timestamp with time zone,
	"looked_at" timestamp with time zone,
	CONSTRAINT "strava_links_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "strava_sightings" (
	"user_id" uuid NOT NULL,
	"external_id" text NOT NULL,
	"athlete_id" bigint NOT NULL,
	"sees_private" boolean NOT NULL,
	"walk" boolean NOT NULL,
	"task_id" bigint NOT NULL,
	CONSTRAINT "strava_sightings_user_id_external_id_pk" PRIMARY KEY("user_id","external_id")
);
--> statement-breakpoint
CREATE TABLE "strava_states" (
	"digest" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "strava_tasks" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "strava_tasks_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"subject" text DEFAULT '' NOT NULL,
	"import_id" uuid,
	"range" json,
	"include_walks" boolean NOT NULL,
	"page" integer,
	"reread_before" integer DEFAULT 1 NOT NULL,
	"repeats" integer DEFAULT 0 NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"held_until" timestamp with time zone,
	CONSTRAINT "strava_tasks_once" UNIQUE("user_id","kind","subject")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"import_id" uuid NOT NULL,
	"name" text NOT NULL,
	"include_walks" boolean NOT NULL,
	"held_until" timestamp with time zone NOT NULL,
	"attempts" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_user_id_athletes_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."athletes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announced_milestones" ADD CONSTRAINT "announced_milestones_enrollment_id_enrollments_id_fk" FOREIGN KEY ("enrollment_id") REFERENCES "public"."enrollments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_user_id_athletes_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."athletes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "badges" ADD CONSTRAINT "badges_user_id_athletes_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."athletes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_user_id_athletes_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."athletes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_requester_id_athletes_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."athletes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_addressee_id_athletes_id_fk" FOREIGN KEY ("addressee_id") REFERENCES "public"."athletes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_rows" ADD CONSTRAINT "import_rows_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_user_id_athletes_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."athletes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_prefs" ADD CONSTRAINT "notification_prefs_user_id_athletes_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."athletes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox" ADD CONSTRAINT "outbox_user_id_athletes_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."athletes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox" ADD CONSTRAINT "outbox_sender_id_athletes_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."athletes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_user_id_athletes_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."athletes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quests" ADD CONSTRAINT "quests_user_id_athletes_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."athletes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_athletes_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."athletes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_athletes_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."athletes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "strava_links" ADD CONSTRAINT "strava_links_user_id_athletes_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."athletes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "strava_sightings" ADD CONSTRAINT "strava_sightings_user_id_athletes_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."athletes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "strava_states" ADD CONSTRAINT "strava_states_user_id_athletes_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."athletes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "strava_tasks" ADD CONSTRAINT "strava_tasks_user_id_athletes_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."athletes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "strava_tasks" ADD CONSTRAINT "strava_tasks_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_user_id_athletes_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."athletes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activities_changes" ON "activities" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "activities_by_start" ON "activities" USING btree ("user_id","started_at","id") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "activities_long" ON "activities" USING btree ("user_id","ended_at") WHERE deleted_at is null and ended_at - started_at > interval '24 hours';--> statement-breakpoint
CREATE INDEX "activities_feed" ON "activities" USING btree ("user_id","started_at","id") WHERE deleted_at is null and duplicate_of is null and origin is distinct from 'api';--> statement-breakpoint
CREATE INDEX "activities_duplicates" ON "activities" USING btree ("duplicate_of") WHERE duplicate_of is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "activities_external_id" ON "activities" USING btree ("user_id","external_id") WHERE external_id is not null;--> statement-breakpoint
CREATE INDEX "athletes_search" ON "athletes" USING gin (array_to_tsvector(string_to_array("search_name", ' ')));--> statement-breakpoint
CREATE INDEX "attempts_changes" ON "attempts" USING btree ("user_id","revision");--> statement-breakpoint
CREATE UNIQUE INDEX "attempts_one_open" ON "attempts" USING btree ("user_id") WHERE "attempts"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "attempts_due" ON "attempts" USING btree ("due_at") WHERE "attempts"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "badges_feed" ON "badges" USING btree ("user_id","earned_at","id");--> statement-breakpoint
CREATE INDEX "enrollments_owner" ON "enrollments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "enrollments_due" ON "enrollments" USING btree ("deadline") WHERE state = 'active' and deadline is not null;--> statement-breakpoint
CREATE INDEX "friendships_requester" ON "friendships" USING btree ("requester_id");--> statement-breakpoint
CREATE INDEX "friendships_addressee" ON "friendships" USING btree ("addressee_id");--> statement-breakpoint
CREATE UNIQUE INDEX "friendships_pair" ON "friendships" USING btree (least(requester_id, addressee_id),greatest(requester_id, addressee_id));--> statement-breakpoint
CREATE INDEX "import_rows_in_order" ON "import_rows" USING btree ("import_id","outcome","position");--> statement-breakpoint
CREATE INDEX "imports_by_athlete" ON "imports" USING btree ("user_id","number");--> statement-breakpoint
CREATE UNIQUE INDEX "outbox_once" ON "outbox" USING btree ("user_id","key");--> statement-breakpoint
CREATE INDEX "outbox_sender" ON "outbox" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "outbox_age" ON "outbox" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "quests_changes" ON "quests" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "sessions_owner" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expiry" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "strava_links_by_athlete" ON "strava_links" USING btree ("athlete_id");--> statement-breakpoint
CREATE INDEX "strava_tasks_due" ON "strava_tasks" USING btree ("due_at");