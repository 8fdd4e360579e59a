ALTER TABLE "enrollments" ADD COLUMN "finish_by" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "enrollments" ADD COLUMN "checkpoints" json DEFAULT '[]'::json NOT NULL;