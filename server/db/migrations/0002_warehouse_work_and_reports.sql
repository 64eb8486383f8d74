CREATE TYPE "public"."pick_list_status" AS ENUM('picking', 'picked', 'completed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."pick_release_reason" AS ENUM('packed', 'cancelled', 'removed');--> statement-breakpoint
CREATE TYPE "public"."stocktake_status" AS ENUM('open', 'posted', 'cancelled');--> statement-breakpoint
CREATE SEQUENCE "public"."pick_list_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1001 CACHE 1;--> statement-breakpoint
CREATE SEQUENCE "public"."stocktake_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1001 CACHE 1;--> statement-breakpoint
CREATE TABLE "box_items" (
	"box_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	CONSTRAINT "box_items_box_id_product_id_pk" PRIMARY KEY("box_id","product_id"),
	CONSTRAINT "box_items_qty_check" CHECK (qty > 0)
);
--> statement-breakpoint
CREATE TABLE "pick_events" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "pick_events_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"pick_list_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"qty_delta" integer NOT NULL,
	"actor_id" uuid NOT NULL,
	"occurred_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pick_items" (
	"pick_list_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	"qty_picked" integer DEFAULT 0 NOT NULL,
	"qty_packed" integer DEFAULT 0 NOT NULL,
	"short_at" timestamp(3) with time zone,
	"last_picked_at" timestamp(3) with time zone,
	CONSTRAINT "pick_items_pick_list_id_order_id_product_id_pk" PRIMARY KEY("pick_list_id","order_id","product_id"),
	CONSTRAINT "pick_items_qty_check" CHECK (qty_packed between 0 and least(qty, qty_picked))
);
--> statement-breakpoint
CREATE TABLE "pick_list_orders" (
	"pick_list_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"tote_number" integer NOT NULL,
	"release_reason" "pick_release_reason",
	"released_at" timestamp(3) with time zone,
	CONSTRAINT "pick_list_orders_pick_list_id_order_id_pk" PRIMARY KEY("pick_list_id","order_id"),
	CONSTRAINT "pick_list_orders_release_check" CHECK ((release_reason is null) = (released_at is null))
);
--> statement-breakpoint
CREATE TABLE "pick_lists" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" text DEFAULT 'PL-' || nextval('pick_list_numbers') NOT NULL,
	"status" "pick_list_status" DEFAULT 'picking' NOT NULL,
	"is_open" boolean DEFAULT true NOT NULL,
	"location_id" uuid NOT NULL,
	"assignee_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "pick_lists_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "product_cost_changes" (
	"product_id" uuid NOT NULL,
	"changed_at" timestamp(3) with time zone NOT NULL,
	"previous_cost" numeric(20, 2) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_changes" (
	"summary" text NOT NULL,
	"record_id" uuid,
	"occurred_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "report_delivery_days" (
	"date" date NOT NULL,
	"location_id" uuid NOT NULL,
	"driver_id" uuid,
	"fail_reason" text,
	"attempt_count" integer NOT NULL,
	"first_attempt_count" integer NOT NULL,
	"promised_count" integer NOT NULL,
	"on_time_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_dispatch_days" (
	"date" date NOT NULL,
	"location_id" uuid NOT NULL,
	"lead_minutes" integer[] NOT NULL,
	"total_minutes" bigint NOT NULL,
	"slowest_order_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_order_days" (
	"date" date NOT NULL,
	"location_id" uuid NOT NULL,
	"channel" "order_channel" NOT NULL,
	"currency" text NOT NULL,
	"order_count" integer NOT NULL,
	"cancelled_count" integer NOT NULL,
	"value" numeric(20, 2) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_purchase_fills" (
	"po_id" uuid PRIMARY KEY NOT NULL,
	"qty_ordered" bigint NOT NULL,
	"qty_filled" bigint NOT NULL,
	"qty_on_time" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_state" (
	"is_singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"time_zone" text NOT NULL,
	CONSTRAINT "report_state_singleton" CHECK (is_singleton)
);
--> statement-breakpoint
CREATE TABLE "report_stock_histories" (
	"location_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"dates" date[] NOT NULL,
	"on_hand_totals" bigint[] NOT NULL,
	"sold_totals" bigint[] NOT NULL,
	CONSTRAINT "report_stock_histories_location_id_product_id_pk" PRIMARY KEY("location_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "stocktake_counts" (
	"stocktake_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "stocktake_counts_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	"occurred_at" timestamp(3) with time zone NOT NULL,
	"is_voided" boolean NOT NULL,
	CONSTRAINT "stocktake_counts_stocktake_id_product_id_seq_pk" PRIMARY KEY("stocktake_id","product_id","seq"),
	CONSTRAINT "stocktake_counts_qty_check" CHECK (qty >= 0)
);
--> statement-breakpoint
CREATE TABLE "stocktake_lines" (
	"stocktake_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"bin_code" text,
	"qty_shelf" integer,
	"counted_at" timestamp(3) with time zone,
	"qty_packed" integer DEFAULT 0 NOT NULL,
	"qty_expected" integer NOT NULL,
	"qty_moved" integer DEFAULT 0 NOT NULL,
	"unit_cost" numeric(20, 2),
	"has_moved" boolean DEFAULT false NOT NULL,
	"is_superseded" boolean DEFAULT false NOT NULL,
	"is_out_of_range" boolean DEFAULT false NOT NULL,
	"is_skipped" boolean DEFAULT false NOT NULL,
	"is_zeroed" boolean DEFAULT false NOT NULL,
	"recount_requested_at" timestamp(3) with time zone,
	"late_document_id" uuid,
	"status" text GENERATED ALWAYS AS (
      case when is_zeroed then 'zeroed'
        when is_skipped then 'skipped'
        when qty_shelf is null and recount_requested_at is null then 'uncounted'
        when qty_shelf is null then 'recount'
        when is_superseded then 'superseded'
        when qty_shelf + qty_packed = qty_expected then 'matched'
        else 'variance' end) STORED NOT NULL,
	"qty_variance" integer GENERATED ALWAYS AS (
  case when is_zeroed or (qty_shelf is not null and not is_skipped and not is_superseded)
    then coalesce(qty_shelf, 0) + qty_packed - qty_expected else 0 end) STORED NOT NULL,
	"absolute_variance_cents" bigint GENERATED ALWAYS AS (least(abs(
  case when is_zeroed or (qty_shelf is not null and not is_skipped and not is_superseded)
    then coalesce(qty_shelf, 0) + qty_packed - qty_expected else 0 end) * coalesce(unit_cost, 0) * 100, 9e15)) STORED NOT NULL,
	CONSTRAINT "stocktake_lines_stocktake_id_product_id_pk" PRIMARY KEY("stocktake_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "stocktakes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" text DEFAULT 'ST-' || nextval('stocktake_numbers') NOT NULL,
	"status" "stocktake_status" DEFAULT 'open' NOT NULL,
	"location_id" uuid NOT NULL,
	"from_bin_code" text,
	"to_bin_code" text,
	"note" text,
	"version" integer DEFAULT 1 NOT NULL,
	"totals" jsonb NOT NULL,
	"document_id" uuid,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"closed_by" uuid,
	"closed_at" timestamp(3) with time zone,
	"search_text" text GENERATED ALWAYS AS (normalize_text(number || ' ' || coalesce(note, ''))) STORED NOT NULL,
	CONSTRAINT "stocktakes_number_unique" UNIQUE("number")
);
--> statement-breakpoint
DROP INDEX "customers_name_id_index";--> statement-breakpoint
DROP INDEX "stock_movements_product_id_occurred_at_id_index";--> statement-breakpoint
DROP INDEX "user_notifications_notification_id_index";--> statement-breakpoint
DROP INDEX "source_orders_outcome_index";--> statement-breakpoint
ALTER TABLE "sku_mappings" ADD COLUMN "search_text" text GENERATED ALWAYS AS (normalize_text(coalesce(source_sku, '') || ' ' || source_title)) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "source_orders" ADD COLUMN "search_text" text GENERATED ALWAYS AS (normalize_text(case when length(source_number) <= 100 then source_number else '' end)) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "incidents" ADD COLUMN "search_text" text GENERATED ALWAYS AS (normalize_text(coalesce(content #>> '{orderNumber}', '') || ' ' || coalesce(content #>> '{productName}', '') || ' ' || coalesce(content #>> '{connectionName}', '') || ' ' || coalesce(content #>> '{userName}', '') || ' ' || coalesce(content #>> '{subject,number}', ''))) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "search_text" text GENERATED ALWAYS AS (normalize_text(coalesce(content->>'orderNumber', '') || ' ' || coalesce(content->>'productName', ''))) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "password_expires_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "box_items" ADD CONSTRAINT "box_items_box_id_boxes_id_fk" FOREIGN KEY ("box_id") REFERENCES "public"."boxes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "box_items" ADD CONSTRAINT "box_items_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pick_events" ADD CONSTRAINT "pick_events_pick_list_id_pick_lists_id_fk" FOREIGN KEY ("pick_list_id") REFERENCES "public"."pick_lists"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pick_events" ADD CONSTRAINT "pick_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pick_items" ADD CONSTRAINT "pick_items_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pick_items" ADD CONSTRAINT "pick_items_order_fk" FOREIGN KEY ("pick_list_id","order_id") REFERENCES "public"."pick_list_orders"("pick_list_id","order_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pick_list_orders" ADD CONSTRAINT "pick_list_orders_pick_list_id_pick_lists_id_fk" FOREIGN KEY ("pick_list_id") REFERENCES "public"."pick_lists"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pick_list_orders" ADD CONSTRAINT "pick_list_orders_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pick_lists" ADD CONSTRAINT "pick_lists_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pick_lists" ADD CONSTRAINT "pick_lists_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stocktake_counts" ADD CONSTRAINT "stocktake_counts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stocktakes" ADD CONSTRAINT "stocktakes_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stocktakes" ADD CONSTRAINT "stocktakes_document_id_stock_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."stock_documents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stocktakes" ADD CONSTRAINT "stocktakes_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stocktakes" ADD CONSTRAINT "stocktakes_closed_by_users_id_fk" FOREIGN KEY ("closed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "pick_events_product_id_occurred_at_index" ON "pick_events" USING btree ("product_id","occurred_at");--> statement-breakpoint
CREATE INDEX "pick_items_in_tote_index" ON "pick_items" USING btree ("product_id") WHERE qty_picked > qty_packed;--> statement-breakpoint
CREATE UNIQUE INDEX "pick_list_orders_active_index" ON "pick_list_orders" USING btree ("order_id") WHERE released_at is null;--> statement-breakpoint
CREATE INDEX "pick_list_orders_released_at_index" ON "pick_list_orders" USING btree ("released_at");--> statement-breakpoint
CREATE INDEX "pick_lists_created_at_id_index" ON "pick_lists" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "pick_lists_is_open_created_at_id_index" ON "pick_lists" USING btree ("is_open","created_at","id");--> statement-breakpoint
CREATE INDEX "report_delivery_days_date_index" ON "report_delivery_days" USING btree ("date");--> statement-breakpoint
CREATE INDEX "report_dispatch_days_date_index" ON "report_dispatch_days" USING btree ("date");--> statement-breakpoint
CREATE INDEX "report_order_days_date_index" ON "report_order_days" USING btree ("date");--> statement-breakpoint
CREATE INDEX "stocktake_lines_stocktake_id_seq_index" ON "stocktake_lines" USING btree ("stocktake_id","seq");--> statement-breakpoint
CREATE INDEX "stocktake_lines_variance_index" ON "stocktake_lines" USING btree ("stocktake_id","absolute_variance_cents","seq");--> statement-breakpoint
CREATE INDEX "stocktakes_created_at_id_index" ON "stocktakes" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "stocktakes_status_created_at_id_index" ON "stocktakes" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "customers_name_id_search_text_index" ON "customers" USING btree ("name","id","search_text");--> statement-breakpoint
CREATE INDEX "customers_id_search_name_index" ON "customers" USING btree ("id","search_name");--> statement-breakpoint
CREATE INDEX "stops_closed_at_index" ON "stops" USING btree ("closed_at") WHERE closed_at is not null;--> statement-breakpoint
CREATE INDEX "sku_mappings_product_id_index" ON "sku_mappings" USING btree ("product_id");--> statement-breakpoint
CREATE INDEX "source_orders_search_text_index" ON "source_orders" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "incidents_search_text_index" ON "incidents" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "products_padded_sku_index" ON "products" USING btree (ltrim(sku, '0')) WHERE sku like '0%';--> statement-breakpoint
CREATE INDEX "stock_levels_low_stock_product_index" ON "stock_levels" USING btree ("product_id") WHERE is_low_stock;--> statement-breakpoint
CREATE INDEX "stock_levels_location_id_bin_code_index" ON "stock_levels" USING btree ("location_id","bin_code");--> statement-breakpoint
CREATE INDEX "stock_levels_bin_index" ON "stock_levels" USING btree ("bin_code","location_id") WHERE bin_code is not null;--> statement-breakpoint
CREATE INDEX "stock_movements_product_index" ON "stock_movements" USING btree ("product_id","occurred_at","id","location_id","on_hand_delta");--> statement-breakpoint
CREATE INDEX "user_notifications_notification_id_user_id_index" ON "user_notifications" USING btree ("notification_id","user_id");--> statement-breakpoint
CREATE INDEX "orders_location_status_index" ON "orders" USING btree ("fulfillment_location_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_pickable_index" ON "orders" USING btree ("fulfillment_location_id",coalesce(due_date, (created_at at time zone 'UTC')::date),"created_at","id") WHERE status = 'confirmed' and not needs_review and not is_backordered;--> statement-breakpoint
CREATE INDEX "shipments_dispatched_index" ON "shipments" USING btree ("dispatched_at") WHERE dispatched_at is not null;--> statement-breakpoint
CREATE INDEX "shipments_failed_index" ON "shipments" USING btree ("order_id") WHERE voided_at is null and status = 'failed';--> statement-breakpoint
CREATE INDEX "purchase_orders_awaited_index" ON "purchase_orders" USING btree ("expected_date","id") WHERE status in ('open', 'partial');--> statement-breakpoint
CREATE INDEX "purchase_orders_supplier_created_at_index" ON "purchase_orders" USING btree ("supplier","created_at");--> statement-breakpoint
CREATE INDEX "source_orders_outcome_index" ON "source_orders" USING btree ("outcome","connection_id","updated_at","source_id","search_text");