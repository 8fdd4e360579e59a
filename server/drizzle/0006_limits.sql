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