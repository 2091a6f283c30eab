CREATE TABLE "last_import" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"number" integer NOT NULL,
	"imported_at" timestamp (3) with time zone NOT NULL,
	"detail" text NOT NULL,
	"undo" "bytea"
);
--> statement-breakpoint
ALTER TABLE "catalogue_state" ADD COLUMN "starter_hash" text;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "kind" text;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "demand" text;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "is_retired" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "is_undone" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "value_points" ADD COLUMN "import_number" integer;--> statement-breakpoint
ALTER TABLE "value_points" ADD COLUMN "value_before" bigint;