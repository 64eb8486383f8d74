CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn-true');--> statement-breakpoint
-- One lexeme per character of each word: that character and up to two following ones. Unlike pg_trgm, it keeps
-- punctuation and can be searched by prefix. A word's first lexeme has the marker ' 1', ' 2' or, from the third
-- word on, ' 3'. COST makes the planner read the index instead of calling the function for each row.
CREATE FUNCTION extract_trigrams(search_text text) RETURNS tsvector LANGUAGE plpgsql IMMUTABLE STRICT COST 1000 AS $$
DECLARE
  word text;
  word_number int := 0;
  lexemes text[] := '{}';
BEGIN
  FOREACH word IN ARRAY string_to_array(search_text, ' ') LOOP
    word_number := least(word_number + 1, 3);
    CONTINUE WHEN word = '';
    lexemes := array_append(lexemes, ' ' || word_number::text || left(word, 3));
    FOR character_number IN 2..length(word) LOOP
      lexemes := array_append(lexemes, substr(word, character_number, 3));
    END LOOP;
  END LOOP;
  RETURN array_to_tsvector(lexemes);
END $$;--> statement-breakpoint
-- unaccent can insert a space, as in a fraction. The part before it lies within one indexed word.
CREATE FUNCTION normalize_word(word text) RETURNS text LANGUAGE plpgsql IMMUTABLE STRICT AS $$
BEGIN
  RETURN split_part(trim(normalize_text(word)), ' ', 1);
END $$;--> statement-breakpoint
-- Matches the lexemes of a text that contains `word`, whose first lexeme has one of `markers` ('' inside a word).
-- The text form of a tsvector quotes its lexeme as a tsquery requires.
CREATE FUNCTION build_trigram_query(word text, markers text[]) RETURNS tsquery LANGUAGE plpgsql IMMUTABLE STRICT AS $$
DECLARE
  marker text;
  query_text text;
BEGIN
  FOREACH marker IN ARRAY markers LOOP
    CONTINUE WHEN marker || word = '';
    query_text := concat_ws('|', query_text,
      array_to_tsvector(ARRAY[marker || left(word, 3)])::text || CASE WHEN length(word) < 3 THEN ':*' ELSE '' END);
  END LOOP;
  query_text := '(' || query_text || ')';
  FOR character_number IN 2..length(word) - 2 LOOP
    query_text := query_text || '&' || array_to_tsvector(ARRAY[substr(word, character_number, 3)])::text;
  END LOOP;
  RETURN query_text::tsquery;
END $$;--> statement-breakpoint
CREATE TABLE "stocked_locations" (
	"product_id" uuid PRIMARY KEY NOT NULL,
	"location_ids" uuid[] NOT NULL
);
--> statement-breakpoint
DROP INDEX "audit_entries_search_text_index";--> statement-breakpoint
DROP INDEX "customers_search_name_index";--> statement-breakpoint
DROP INDEX "customers_search_text_index";--> statement-breakpoint
DROP INDEX "source_orders_search_text_index";--> statement-breakpoint
DROP INDEX "incidents_search_text_index";--> statement-breakpoint
DROP INDEX "products_search_text_index";--> statement-breakpoint
DROP INDEX "stock_levels_low_stock_index";--> statement-breakpoint
DROP INDEX "stock_levels_location_id_bin_code_index";--> statement-breakpoint
DROP INDEX "stock_levels_bin_index";--> statement-breakpoint
DROP INDEX "transfers_search_text_index";--> statement-breakpoint
DROP INDEX "user_notifications_user_id_created_at_id_index";--> statement-breakpoint
DROP INDEX "orders_number_prefix_index";--> statement-breakpoint
DROP INDEX "orders_channel_created_at_id_index";--> statement-breakpoint
DROP INDEX "orders_search_text_index";--> statement-breakpoint
DROP INDEX "purchase_orders_search_text_index";--> statement-breakpoint
DROP INDEX "returns_search_text_index";--> statement-breakpoint
ALTER TABLE "stock_levels" ADD COLUMN "is_near_reorder_point" boolean GENERATED ALWAYS AS (on_hand::bigint - reserved - reorder_point <= 3) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "stocked_locations_empty_index" ON "stocked_locations" USING btree ("product_id") WHERE location_ids = '{}';--> statement-breakpoint
CREATE INDEX "audit_entries_trigram_index" ON "audit_entries" USING gin (extract_trigrams(search_text)) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "customers_name_prefix_index" ON "customers" USING btree (left(split_part(search_text, ' ', 1), 16) text_pattern_ops,"name","id","search_text");--> statement-breakpoint
CREATE INDEX "customers_name_trigram_index" ON "customers" USING gin (extract_trigrams(search_name)) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "customers_trigram_index" ON "customers" USING gin (extract_trigrams(search_text)) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "stops_failed_index" ON "stops" USING btree ("order_id") WHERE status = 'failed';--> statement-breakpoint
CREATE INDEX "source_orders_number_prefix_index" ON "source_orders" USING btree ("outcome","connection_id",left(split_part(search_text, ' ', 1), 16) text_pattern_ops,"updated_at","source_id","search_text");--> statement-breakpoint
CREATE INDEX "source_orders_trigram_index" ON "source_orders" USING gin (extract_trigrams(search_text)) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "incidents_trigram_index" ON "incidents" USING gin (extract_trigrams(search_text)) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "products_name_prefix_index" ON "products" USING btree (left(split_part(search_text, ' ', 2), 16) text_pattern_ops,"name","id","search_text") WHERE archived_at is null;--> statement-breakpoint
CREATE INDEX "products_archived_id_index" ON "products" USING btree ("id") WHERE archived_at is not null;--> statement-breakpoint
CREATE INDEX "products_trigram_index" ON "products" USING gin (extract_trigrams(search_text)) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "stock_levels_reorder_index" ON "stock_levels" USING btree ("location_id","is_low_stock","product_id") WHERE is_low_stock or is_near_reorder_point;--> statement-breakpoint
CREATE INDEX "stock_levels_bin_order_index" ON "stock_levels" USING btree ("location_id",bin_code collate natural_order,"product_id");--> statement-breakpoint
CREATE INDEX "stock_levels_bin_code_index" ON "stock_levels" USING btree ("bin_code" text_pattern_ops,"location_id","product_id") WHERE bin_code is not null;--> statement-breakpoint
CREATE INDEX "transfers_trigram_index" ON "transfers" USING gin (extract_trigrams(search_text)) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "user_notifications_list_index" ON "user_notifications" USING btree ("user_id","created_at","id","notification_id");--> statement-breakpoint
CREATE INDEX "order_lines_order_reservation_index" ON "order_lines" USING btree ("order_id","product_id","qty_reserved") WHERE qty_reserved > 0;--> statement-breakpoint
CREATE INDEX "orders_number_word_index" ON "orders" USING btree (left(split_part(search_text, ' ', 1), 16) text_pattern_ops,"created_at");--> statement-breakpoint
CREATE INDEX "orders_source_word_index" ON "orders" USING btree (left(split_part(search_text, ' ', 2), 16) text_pattern_ops,"created_at");--> statement-breakpoint
CREATE INDEX "orders_filter_index" ON "orders" USING btree ("status","label_status","channel","fulfillment_method","fulfillment_location_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_trigram_index" ON "orders" USING gin (extract_trigrams(search_text)) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "purchase_orders_trigram_index" ON "purchase_orders" USING gin (extract_trigrams(search_text)) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "returns_trigram_index" ON "returns" USING gin (extract_trigrams(search_text)) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE FUNCTION insert_stocked_locations() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO stocked_locations (product_id, location_ids) SELECT id, '{}' FROM inserted ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER insert_stocked_locations AFTER INSERT ON products REFERENCING NEW TABLE AS inserted
FOR EACH STATEMENT EXECUTE FUNCTION insert_stocked_locations();--> statement-breakpoint
-- Unlike an update, an upsert uses the primary key even if it was planned while the table was small.
CREATE FUNCTION append_stocked_location() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO stocked_locations (product_id, location_ids) VALUES (NEW.product_id, ARRAY[NEW.location_id])
  ON CONFLICT (product_id) DO UPDATE SET location_ids = stocked_locations.location_ids || excluded.location_ids;
  RETURN NULL;
END $$;--> statement-breakpoint
-- It runs after the statement has locked all of its levels, and in their order, so it cannot cause a deadlock.
CREATE TRIGGER append_stocked_location AFTER INSERT ON stock_levels
FOR EACH ROW EXECUTE FUNCTION append_stocked_location();--> statement-breakpoint
INSERT INTO stocked_locations (product_id, location_ids)
SELECT id, array_remove(array_agg(location_id), NULL) FROM products LEFT JOIN stock_levels ON product_id = id GROUP BY id;--> statement-breakpoint
-- An index on an expression has no statistics until its table is analyzed.
ANALYZE audit_entries, customers, incidents, orders, products, purchase_orders, returns, source_orders, stock_levels,
  stocked_locations, transfers;
