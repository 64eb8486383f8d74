DROP INDEX "products_sku_index";--> statement-breakpoint
DROP INDEX "stock_levels_shortfall_index";--> statement-breakpoint
CREATE UNIQUE INDEX "products_sku_index" ON "products" USING btree (upper(sku) text_pattern_ops);--> statement-breakpoint
CREATE INDEX "stock_levels_shortfall_index" ON "stock_levels" USING btree ("location_id","product_id","is_low_stock","shortfall_qty","shortfall_qty_sold","reorder_point") WHERE shortfall_qty is not null;