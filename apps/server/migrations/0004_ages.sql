ALTER TABLE "users" ADD COLUMN "child_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "has_moderator_mark" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "is_phrase" boolean DEFAULT false NOT NULL;