CREATE INDEX "offers_created_at_index" ON "offers" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "trades_created_at_index" ON "trades" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "trades_completed_index" ON "trades" USING btree ("completed_at") WHERE "trades"."status" = 'completed';