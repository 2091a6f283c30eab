CREATE INDEX "username_history_username_key_index" ON "username_history" USING btree ("username_key");--> statement-breakpoint
CREATE INDEX "value_points_recorded_at_index" ON "value_points" USING btree ("recorded_at");--> statement-breakpoint
CREATE INDEX "saved_trades_user_id_seq_index" ON "saved_trades" USING btree ("user_id","seq");