CREATE TABLE "pet_edit_series" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"reached" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "pet_edit_series_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
DROP INDEX "pet_steps_pet_id_seq_index";--> statement-breakpoint
ALTER TABLE "pet_edit_series" ADD CONSTRAINT "pet_edit_series_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "pet_edit_series_at_index" ON "pet_edit_series" USING btree ("at");--> statement-breakpoint
CREATE INDEX "pet_steps_user_id_seq_index" ON "pet_steps" USING btree ("user_id","seq");