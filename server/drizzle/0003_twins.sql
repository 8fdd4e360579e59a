ALTER TABLE "activities" ADD COLUMN "sport_guessed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "same_as" uuid;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "twins" json;