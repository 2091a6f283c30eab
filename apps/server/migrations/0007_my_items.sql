CREATE TABLE "owned_edit_receipts" (
	"user_id" uuid NOT NULL,
	"edit_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "owned_edit_receipts_user_id_edit_id_pk" PRIMARY KEY("user_id","edit_id")
);
--> statement-breakpoint
CREATE TABLE "owned_lists" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"stacks" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "owned_edit_receipts" ADD CONSTRAINT "owned_edit_receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "owned_lists" ADD CONSTRAINT "owned_lists_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "owned_edit_receipts_at_index" ON "owned_edit_receipts" USING btree ("at");