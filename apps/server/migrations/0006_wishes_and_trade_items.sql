CREATE TABLE "admitted_guests" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trade_items" (
	"item_id" text NOT NULL,
	"side" text NOT NULL,
	"seq" bigint NOT NULL,
	"boosted_until" timestamp (3) with time zone,
	CONSTRAINT "trade_items_item_id_side_seq_pk" PRIMARY KEY("item_id","side","seq")
);
--> statement-breakpoint
CREATE TABLE "wish_lists" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"person_id" uuid NOT NULL,
	"item_ids" text[] NOT NULL,
	"is_told" boolean NOT NULL,
	"active_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "trades_feed_slot_0_index";--> statement-breakpoint
DROP INDEX "trades_boosted_slot_0_index";--> statement-breakpoint
DROP INDEX "trades_feed_slot_1_index";--> statement-breakpoint
DROP INDEX "trades_boosted_slot_1_index";--> statement-breakpoint
DROP INDEX "trades_feed_slot_2_index";--> statement-breakpoint
DROP INDEX "trades_boosted_slot_2_index";--> statement-breakpoint
DROP INDEX "trades_feed_slot_3_index";--> statement-breakpoint
DROP INDEX "trades_boosted_slot_3_index";--> statement-breakpoint
DROP INDEX "trades_feed_slot_4_index";--> statement-breakpoint
DROP INDEX "trades_boosted_slot_4_index";--> statement-breakpoint
DROP INDEX "trades_feed_slot_5_index";--> statement-breakpoint
DROP INDEX "trades_boosted_slot_5_index";--> statement-breakpoint
DROP INDEX "trades_feed_slot_6_index";--> statement-breakpoint
DROP INDEX "trades_boosted_slot_6_index";--> statement-breakpoint
DROP INDEX "trades_feed_slot_7_index";--> statement-breakpoint
DROP INDEX "trades_boosted_slot_7_index";--> statement-breakpoint
DROP INDEX "trades_feed_slot_8_index";--> statement-breakpoint
DROP INDEX "trades_boosted_slot_8_index";--> statement-breakpoint
ALTER TABLE "boosts" ADD COLUMN "is_announced" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "boosts" ADD COLUMN "typical" integer;--> statement-breakpoint
ALTER TABLE "wish_lists" ADD CONSTRAINT "wish_lists_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "admitted_guests_expires_at_index" ON "admitted_guests" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "trade_items_boosted_index" ON "trade_items" USING btree ("item_id","side","boosted_until","seq") WHERE "trade_items"."boosted_until" is not null;--> statement-breakpoint
CREATE INDEX "wish_lists_item_ids_index" ON "wish_lists" USING gin ("item_ids");--> statement-breakpoint
CREATE INDEX "notices_wish_index" ON "notices" USING btree ("created_at") WHERE kind = 'wish_boosted';--> statement-breakpoint
UPDATE "boosts" SET "is_announced" = true WHERE "during" IS NOT NULL;--> statement-breakpoint
CREATE OR REPLACE FUNCTION items_on_sides(give jsonb, get jsonb) RETURNS TABLE (item_id text, side text) LANGUAGE sql IMMUTABLE AS $$
  SELECT line ->> 'itemId', 'give' FROM jsonb_array_elements(give) line
  UNION ALL SELECT line ->> 'itemId', 'get' FROM jsonb_array_elements(get) line
$$;--> statement-breakpoint
CREATE OR REPLACE FUNCTION list_trade_items() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  item record;
BEGIN
  IF OLD.status = 'open' THEN
    -- One row at a time, so that each is found by its key whatever the table's statistics say.
    FOR item IN SELECT * FROM items_on_sides(OLD.give, OLD.get) LOOP
      DELETE FROM trade_items WHERE (item_id, side, seq) = (item.item_id, item.side, OLD.seq);
    END LOOP;
  END IF;
  IF NEW.status = 'open' THEN
    INSERT INTO trade_items (item_id, side, seq, boosted_until)
    SELECT item_id, side, NEW.seq, NEW.boosted_until FROM items_on_sides(NEW.give, NEW.get) ON CONFLICT DO NOTHING;
  END IF;
  RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER list_trade_items AFTER INSERT OR DELETE OR UPDATE OF "status", "boosted_until", "give", "get" ON "trades"
FOR EACH ROW EXECUTE FUNCTION list_trade_items();--> statement-breakpoint
INSERT INTO "trade_items" ("item_id", "side", "seq", "boosted_until")
SELECT DISTINCT "item_id", "side", "seq", "boosted_until" FROM "trades", items_on_sides("give", "get") WHERE "status" = 'open';
