CREATE TYPE "public"."unit_system" AS ENUM('metric', 'imperial');--> statement-breakpoint
CREATE TYPE "public"."route_status" AS ENUM('draft', 'active', 'done');--> statement-breakpoint
CREATE TYPE "public"."stop_status" AS ENUM('pending', 'arrived', 'delivered', 'failed');--> statement-breakpoint
CREATE TYPE "public"."movement_source_type" AS ENUM('order', 'purchase_order', 'return', 'transfer', 'stock_document');--> statement-breakpoint
CREATE TYPE "public"."movement_type" AS ENUM('reservation', 'release', 'dispatch', 'restock', 'receipt', 'receipt_reversal', 'return', 'count', 'count_correction', 'adjustment', 'write_off', 'counter_sale', 'transfer_out', 'transfer_in');--> statement-breakpoint
CREATE TYPE "public"."transfer_status" AS ENUM('in_transit', 'partial', 'received', 'closed_short', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."location_type" AS ENUM('store', 'warehouse');--> statement-breakpoint
CREATE TYPE "public"."fulfillment_method" AS ENUM('own_delivery', 'carrier', 'pickup');--> statement-breakpoint
CREATE TYPE "public"."label_status" AS ENUM('none', 'pending', 'ready', 'failed');--> statement-breakpoint
CREATE TYPE "public"."order_channel" AS ENUM('web', 'marketplace', 'phone', 'store');--> statement-breakpoint
CREATE TYPE "public"."order_status" AS ENUM('new', 'confirmed', 'packed', 'labelled', 'dispatched', 'out_for_delivery', 'delivered', 'cancelled', 'returned');--> statement-breakpoint
CREATE TYPE "public"."shipment_status" AS ENUM('ready', 'in_transit', 'delivered', 'failed');--> statement-breakpoint
CREATE TYPE "public"."purchase_order_status" AS ENUM('open', 'partial', 'received', 'closed');--> statement-breakpoint
CREATE TYPE "public"."return_condition" AS ENUM('resellable', 'damaged');--> statement-breakpoint
CREATE TYPE "public"."return_status" AS ENUM('open', 'checked_in', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('warehouse', 'driver', 'office', 'manager');--> statement-breakpoint
CREATE SEQUENCE "public"."transfer_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1001 CACHE 1;--> statement-breakpoint
CREATE SEQUENCE "public"."box_marks" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1000001 CACHE 1;--> statement-breakpoint
CREATE SEQUENCE "public"."order_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1001 CACHE 1;--> statement-breakpoint
CREATE SEQUENCE "public"."tracking_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1000000001 CACHE 1;--> statement-breakpoint
CREATE SEQUENCE "public"."purchase_order_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1001 CACHE 1;--> statement-breakpoint
CREATE SEQUENCE "public"."return_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1001 CACHE 1;--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"category" text NOT NULL,
	"action" text NOT NULL,
	"actor_id" uuid,
	"actor_name" text,
	"subject_id" uuid,
	"subject_name" text NOT NULL,
	"changes" jsonb NOT NULL,
	"client_address" text,
	"search_text" text GENERATED ALWAYS AS (normalize_text(subject_name || ' ' || coalesce(actor_name, '') || ' ' || coalesce(client_address, ''))) STORED NOT NULL,
	CONSTRAINT "audit_entries_sequence_unique" UNIQUE("sequence")
);
--> statement-breakpoint
CREATE TABLE "authenticators" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"encrypted_secret" text NOT NULL,
	"is_confirmed" boolean DEFAULT false NOT NULL,
	"last_used_step" integer DEFAULT 0 NOT NULL,
	"recovery_code_hashes" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "known_devices" (
	"device_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"last_sign_in_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "known_devices_device_hash_user_id_pk" PRIMARY KEY("device_hash","user_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"client_address" text DEFAULT '' NOT NULL,
	"device_name" text,
	"device_hash" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"last_used_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "carriers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"auto_deliver_after_days" integer,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "company_settings" (
	"is_singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"name" text,
	"time_zone" text NOT NULL,
	"currency" text NOT NULL,
	"unit_system" "unit_system" NOT NULL,
	"is_code_required" boolean DEFAULT false NOT NULL,
	"is_checklist_hidden" boolean DEFAULT false NOT NULL,
	CONSTRAINT "company_settings_singleton" CHECK (is_singleton)
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text collate "und-x-icu" NOT NULL,
	"email" text,
	"phone" text,
	"default_address" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"search_name" text GENERATED ALWAYS AS (normalize_text(name)) STORED NOT NULL,
	"search_text" text GENERATED ALWAYS AS (normalize_text(name || ' ' || coalesce(email, '') || ' ' || regexp_replace(coalesce(phone, ''), '[^0-9]', '', 'g'))) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "traffic_factors" (
	"location_id" uuid NOT NULL,
	"hour" integer,
	"factor" double precision NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "weather_readings" (
	"location_id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"temp_c" double precision NOT NULL,
	"condition" text NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "routes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"date" date NOT NULL,
	"location_id" uuid NOT NULL,
	"driver_id" uuid,
	"former_driver_ids" uuid[] DEFAULT '{}' NOT NULL,
	"status" "route_status" DEFAULT 'draft' NOT NULL,
	"start_time" text DEFAULT '09:00' NOT NULL,
	"service_minutes" integer DEFAULT 5 NOT NULL,
	"distance_km" double precision DEFAULT 0 NOT NULL,
	"eta_minutes" integer DEFAULT 0 NOT NULL,
	"is_estimate" boolean DEFAULT true NOT NULL,
	"polyline" text DEFAULT '' NOT NULL,
	"started_at" timestamp(3) with time zone,
	"discarded_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "signatures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"stop_id" uuid NOT NULL,
	"recipient_name" text NOT NULL,
	"svg_path" text NOT NULL,
	"captured_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "signatures_stopId_unique" UNIQUE("stop_id")
);
--> statement-breakpoint
CREATE TABLE "stop_photos" (
	"stop_id" uuid NOT NULL,
	"taken_by" uuid NOT NULL,
	"taken_at" timestamp(3) with time zone NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "stop_photos_stop_id_taken_by_pk" PRIMARY KEY("stop_id","taken_by")
);
--> statement-breakpoint
CREATE TABLE "stops" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"route_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"creation_seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "stops_creation_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"status" "stop_status" DEFAULT 'pending' NOT NULL,
	"leg_distance_m" integer,
	"leg_duration_seconds" integer,
	"check_in_lat" double precision,
	"check_in_lng" double precision,
	"check_in_accuracy_m" integer,
	"check_in_at" timestamp(3) with time zone,
	"distance_m" integer,
	"flag" text,
	"note" text,
	"fail_reason" text,
	"fail_note" text,
	"refused_lines" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"closed_at" timestamp(3) with time zone,
	"closed_by" uuid,
	"closing_driver_id" uuid,
	"removed_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "connections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"name" text collate "und-x-icu" NOT NULL,
	"type" text NOT NULL,
	"channel" "order_channel" NOT NULL,
	"fulfillment_method" "fulfillment_method" NOT NULL,
	"fulfillment_location_id" uuid NOT NULL,
	"url" text,
	"has_credentials" boolean DEFAULT false NOT NULL,
	"encrypted_access" text,
	"notation" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"interval_minutes" integer,
	"is_paused" boolean DEFAULT false NOT NULL,
	"is_write_back_enabled" boolean DEFAULT false NOT NULL,
	"cursor" text,
	"last_scheduled_at" timestamp(3) with time zone,
	"last_run_at" timestamp(3) with time zone,
	"last_run_summary" jsonb,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_progress" (
	"id" uuid PRIMARY KEY NOT NULL,
	"processed_count" integer NOT NULL,
	"record_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sku_mappings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"connection_id" uuid NOT NULL,
	"item_hash" text NOT NULL,
	"source_sku" text,
	"source_title" text NOT NULL,
	"product_id" uuid NOT NULL,
	"quantity_multiplier" integer NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "source_orders" (
	"connection_id" uuid NOT NULL,
	"source_id" text NOT NULL,
	"source_number" text NOT NULL,
	"order_id" uuid,
	"skip_reason" text,
	"problem" jsonb,
	"outcome" text GENERATED ALWAYS AS (case when problem is not null then 'failed' when order_id is null then 'skipped' else 'imported' end) STORED NOT NULL,
	"state_hash" text NOT NULL,
	"earlier_state_hashes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"content" jsonb,
	"pending_content" jsonb,
	"review_reason" text,
	"sent_tracking_nos" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"write_back_due_at" timestamp(3) with time zone,
	"write_back_failure_count" integer DEFAULT 0 NOT NULL,
	"write_back_problem" jsonb,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "source_orders_source_id_connection_id_pk" PRIMARY KEY("source_id","connection_id")
);
--> statement-breakpoint
CREATE TABLE "incidents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"key" text NOT NULL,
	"content" jsonb NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"closed_at" timestamp(3) with time zone,
	"closed_by" uuid,
	"closing_note" text
);
--> statement-breakpoint
CREATE TABLE "product_barcodes" (
	"barcode" text PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"product_id" uuid NOT NULL,
	"pack_qty" integer DEFAULT 1 NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "product_barcodes_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "product_images" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"product_id" uuid NOT NULL,
	"content_type" text NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "product_images_productId_unique" UNIQUE("product_id")
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sku" text collate "und-x-icu" NOT NULL,
	"name" text collate "und-x-icu" NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"unit_price" numeric(20, 2) NOT NULL,
	"unit_cost" numeric(20, 2),
	"supplier" text,
	"reorder_point" integer NOT NULL,
	"image_url" text,
	"archived_at" timestamp(3) with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	"search_text" text GENERATED ALWAYS AS (normalize_text(sku || ' ' || name)) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stock_document_lines" (
	"document_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"product_id" uuid NOT NULL,
	"qty_counted" integer,
	"on_hand_delta" integer NOT NULL,
	CONSTRAINT "stock_document_lines_document_id_seq_pk" PRIMARY KEY("document_id","seq")
);
--> statement-breakpoint
CREATE TABLE "stock_documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" "movement_type" NOT NULL,
	"location_id" uuid NOT NULL,
	"reason" text,
	"created_by" uuid,
	"occurred_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stock_levels" (
	"product_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"on_hand" integer DEFAULT 0 NOT NULL,
	"reserved" integer DEFAULT 0 NOT NULL,
	"reorder_point" integer NOT NULL,
	"has_own_reorder_point" boolean DEFAULT false NOT NULL,
	"is_low_stock" boolean DEFAULT false NOT NULL,
	"bin_code" text,
	"last_counted_at" timestamp(3) with time zone,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "stock_levels_product_id_location_id_pk" PRIMARY KEY("product_id","location_id"),
	CONSTRAINT "stock_levels_reserved_check" CHECK (reserved >= 0)
);
--> statement-breakpoint
CREATE TABLE "stock_movements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"product_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"type" "movement_type" NOT NULL,
	"on_hand_delta" integer NOT NULL,
	"reserved_delta" integer NOT NULL,
	"source_type" "movement_source_type" NOT NULL,
	"source_id" uuid NOT NULL,
	"actor_id" uuid,
	"occurred_at" timestamp(3) with time zone NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transfer_lines" (
	"transfer_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"qty_sent" integer NOT NULL,
	"qty_received" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "transfer_lines_transfer_id_product_id_pk" PRIMARY KEY("transfer_id","product_id"),
	CONSTRAINT "transfer_lines_qty_check" CHECK (qty_received between 0 and qty_sent)
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" text DEFAULT 'TR-' || nextval('transfer_numbers') NOT NULL,
	"status" "transfer_status" DEFAULT 'in_transit' NOT NULL,
	"from_location_id" uuid NOT NULL,
	"to_location_id" uuid NOT NULL,
	"note" text,
	"sent_by" uuid,
	"sent_at" timestamp(3) with time zone NOT NULL,
	"closed_by" uuid,
	"closed_at" timestamp(3) with time zone,
	"search_text" text GENERATED ALWAYS AS (normalize_text(number || ' ' || coalesce(note, ''))) STORED NOT NULL,
	CONSTRAINT "transfers_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "locations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"type" "location_type" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_prefs" (
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"enabled" boolean NOT NULL,
	CONSTRAINT "notification_prefs_user_id_type_pk" PRIMARY KEY("user_id","type")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"content" jsonb NOT NULL,
	"record_count" integer NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"notification_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"delivered_device_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"read_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "boxes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"mark" text DEFAULT 'BX-' || nextval('box_marks') NOT NULL,
	"scanned_at" timestamp(3) with time zone,
	"voided_at" timestamp(3) with time zone,
	CONSTRAINT "boxes_mark_unique" UNIQUE("mark")
);
--> statement-breakpoint
CREATE TABLE "order_events" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "order_events_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"type" text NOT NULL,
	"from_status" "order_status",
	"to_status" "order_status" NOT NULL,
	"actor_id" uuid,
	"note" text,
	"occurred_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "order_events_order_id_seq_pk" PRIMARY KEY("order_id","seq")
);
--> statement-breakpoint
CREATE TABLE "order_lines" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"product_id" uuid,
	"source_sku" text,
	"source_title" text,
	"qty" integer NOT NULL,
	"qty_reserved" integer DEFAULT 0 NOT NULL,
	"unit_price" numeric(20, 2) NOT NULL,
	CONSTRAINT "order_lines_qty_check" CHECK (qty > 0 and qty_reserved between 0 and qty)
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" text DEFAULT 'SO-' || nextval('order_numbers') NOT NULL,
	"channel" "order_channel" NOT NULL,
	"external_ref" text,
	"source_number" text,
	"connection_id" uuid,
	"root_order_id" uuid,
	"customer_id" uuid NOT NULL,
	"status" "order_status" DEFAULT 'new' NOT NULL,
	"label_status" "label_status" DEFAULT 'none' NOT NULL,
	"label_error" text,
	"needs_review" boolean DEFAULT false NOT NULL,
	"is_backordered" boolean DEFAULT false NOT NULL,
	"is_partly_returned" boolean DEFAULT false NOT NULL,
	"fulfillment_method" "fulfillment_method" NOT NULL,
	"fulfillment_location_id" uuid NOT NULL,
	"ship_name" text,
	"ship_phone" text,
	"ship_address" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"due_date" date,
	"delivery_window" jsonb,
	"currency" text NOT NULL,
	"total" numeric(20, 2) NOT NULL,
	"amount_due" numeric(20, 2),
	"note" text,
	"customer_reference" text,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"search_text" text GENERATED ALWAYS AS (normalize_text(number || ' ' || coalesce(source_number, '') || ' ' || coalesce(customer_reference, ''))) STORED NOT NULL,
	CONSTRAINT "orders_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "shipments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"tracking_no" text DEFAULT 'LB' || nextval('tracking_numbers') NOT NULL,
	"carrier_id" uuid,
	"status" "shipment_status" DEFAULT 'ready' NOT NULL,
	"is_delivery_assumed" boolean DEFAULT false NOT NULL,
	"dispatched_by" uuid,
	"dispatched_at" timestamp(3) with time zone,
	"voided_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "day_plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"status" text DEFAULT 'running' NOT NULL,
	"progress" real DEFAULT 0 NOT NULL,
	"settings" jsonb NOT NULL,
	"order_ids" uuid[] NOT NULL,
	"route_ids" uuid[] DEFAULT '{}' NOT NULL,
	"unassigned" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"is_estimate" boolean DEFAULT true NOT NULL,
	"heartbeat_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "address_positions" (
	"address_key" text PRIMARY KEY NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"is_approximate" boolean DEFAULT false NOT NULL,
	"saved_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "estimate_settings" (
	"is_singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"detour_factor" double precision NOT NULL,
	"speed_kmh" double precision NOT NULL,
	CONSTRAINT "estimate_settings_singleton" CHECK (is_singleton)
);
--> statement-breakpoint
CREATE TABLE "road_legs" (
	"leg_key" text PRIMARY KEY NOT NULL,
	"distance_m" integer NOT NULL,
	"duration_s" integer NOT NULL,
	"polyline" text NOT NULL,
	"saved_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchase_order_lines" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"po_id" uuid NOT NULL,
	"seq" integer DEFAULT 0 NOT NULL,
	"product_id" uuid NOT NULL,
	"qty_ordered" integer NOT NULL,
	"qty_received" integer DEFAULT 0 NOT NULL,
	"unit_cost" numeric(20, 2),
	CONSTRAINT "purchase_order_lines_qty_check" CHECK (qty_ordered >= 0 and qty_received >= 0)
);
--> statement-breakpoint
CREATE TABLE "purchase_orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" text DEFAULT 'PO-' || nextval('purchase_order_numbers') NOT NULL,
	"supplier" text NOT NULL,
	"reference" text,
	"location_id" uuid NOT NULL,
	"status" "purchase_order_status" DEFAULT 'open' NOT NULL,
	"expected_date" date NOT NULL,
	"note" text,
	"version" integer DEFAULT 1 NOT NULL,
	"created_by" uuid,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"closed_by" uuid,
	"closed_at" timestamp(3) with time zone,
	"closing_reason" text,
	"search_text" text GENERATED ALWAYS AS (normalize_text(number || ' ' || supplier || ' ' || coalesce(reference, ''))) STORED NOT NULL,
	CONSTRAINT "purchase_orders_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "receipt_lines" (
	"receipt_id" uuid NOT NULL,
	"po_line_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	CONSTRAINT "receipt_lines_receipt_id_po_line_id_pk" PRIMARY KEY("receipt_id","po_line_id")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"po_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"reversed_receipt_id" uuid,
	"reason" text,
	"created_by" uuid,
	"occurred_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "return_lines" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"return_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"product_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	"condition" "return_condition" NOT NULL,
	CONSTRAINT "return_lines_qty_check" CHECK (qty > 0)
);
--> statement-breakpoint
CREATE TABLE "returns" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" text DEFAULT 'RT-' || nextval('return_numbers') NOT NULL,
	"status" "return_status" DEFAULT 'open' NOT NULL,
	"order_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"order_search_text" text NOT NULL,
	"reason" text NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"location_id" uuid,
	"closed_by" uuid,
	"closed_at" timestamp(3) with time zone,
	"search_text" text GENERATED ALWAYS AS (normalize_text(number || ' ' || order_search_text)) STORED NOT NULL,
	CONSTRAINT "returns_number_unique" UNIQUE("number"),
	CONSTRAINT "returns_location_check" CHECK ((status = 'checked_in') = (location_id is not null))
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"reply" json,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "todos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"done" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_sub" text DEFAULT gen_random_uuid()::text NOT NULL,
	"username" text NOT NULL,
	"password_hash" text NOT NULL,
	"name" text NOT NULL,
	"role" "user_role" NOT NULL,
	"home_location_id" uuid,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_authSub_unique" UNIQUE("auth_sub"),
	CONSTRAINT "users_username_unique" UNIQUE("username")
);
--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "authenticators" ADD CONSTRAINT "authenticators_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "known_devices" ADD CONSTRAINT "known_devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "traffic_factors" ADD CONSTRAINT "traffic_factors_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weather_readings" ADD CONSTRAINT "weather_readings_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_stop_id_stops_id_fk" FOREIGN KEY ("stop_id") REFERENCES "public"."stops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stop_photos" ADD CONSTRAINT "stop_photos_stop_id_stops_id_fk" FOREIGN KEY ("stop_id") REFERENCES "public"."stops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stop_photos" ADD CONSTRAINT "stop_photos_taken_by_users_id_fk" FOREIGN KEY ("taken_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stops" ADD CONSTRAINT "stops_route_id_routes_id_fk" FOREIGN KEY ("route_id") REFERENCES "public"."routes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stops" ADD CONSTRAINT "stops_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stops" ADD CONSTRAINT "stops_closed_by_users_id_fk" FOREIGN KEY ("closed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stops" ADD CONSTRAINT "stops_closing_driver_id_users_id_fk" FOREIGN KEY ("closing_driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_fulfillment_location_id_locations_id_fk" FOREIGN KEY ("fulfillment_location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sku_mappings" ADD CONSTRAINT "sku_mappings_connection_id_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."connections"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sku_mappings" ADD CONSTRAINT "sku_mappings_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "source_orders" ADD CONSTRAINT "source_orders_connection_id_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."connections"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "source_orders" ADD CONSTRAINT "source_orders_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_closed_by_users_id_fk" FOREIGN KEY ("closed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_barcodes" ADD CONSTRAINT "product_barcodes_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_images" ADD CONSTRAINT "product_images_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_document_lines" ADD CONSTRAINT "stock_document_lines_document_id_stock_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."stock_documents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_document_lines" ADD CONSTRAINT "stock_document_lines_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_documents" ADD CONSTRAINT "stock_documents_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_documents" ADD CONSTRAINT "stock_documents_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_levels" ADD CONSTRAINT "stock_levels_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_levels" ADD CONSTRAINT "stock_levels_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stock_movements_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfer_lines" ADD CONSTRAINT "transfer_lines_transfer_id_transfers_id_fk" FOREIGN KEY ("transfer_id") REFERENCES "public"."transfers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfer_lines" ADD CONSTRAINT "transfer_lines_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_from_location_id_locations_id_fk" FOREIGN KEY ("from_location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_to_location_id_locations_id_fk" FOREIGN KEY ("to_location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_sent_by_users_id_fk" FOREIGN KEY ("sent_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_closed_by_users_id_fk" FOREIGN KEY ("closed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_prefs" ADD CONSTRAINT "notification_prefs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_notifications" ADD CONSTRAINT "user_notifications_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "boxes" ADD CONSTRAINT "boxes_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_root_order_id_orders_id_fk" FOREIGN KEY ("root_order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_fulfillment_location_id_locations_id_fk" FOREIGN KEY ("fulfillment_location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_carrier_id_carriers_id_fk" FOREIGN KEY ("carrier_id") REFERENCES "public"."carriers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_dispatched_by_users_id_fk" FOREIGN KEY ("dispatched_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "day_plans" ADD CONSTRAINT "day_plans_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_order_lines" ADD CONSTRAINT "purchase_order_lines_po_id_purchase_orders_id_fk" FOREIGN KEY ("po_id") REFERENCES "public"."purchase_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_order_lines" ADD CONSTRAINT "purchase_order_lines_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_orders" ADD CONSTRAINT "purchase_orders_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_orders" ADD CONSTRAINT "purchase_orders_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_orders" ADD CONSTRAINT "purchase_orders_closed_by_users_id_fk" FOREIGN KEY ("closed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_lines" ADD CONSTRAINT "receipt_lines_receipt_id_receipts_id_fk" FOREIGN KEY ("receipt_id") REFERENCES "public"."receipts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_lines" ADD CONSTRAINT "receipt_lines_po_line_id_purchase_order_lines_id_fk" FOREIGN KEY ("po_line_id") REFERENCES "public"."purchase_order_lines"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_po_id_purchase_orders_id_fk" FOREIGN KEY ("po_id") REFERENCES "public"."purchase_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_reversed_receipt_id_receipts_id_fk" FOREIGN KEY ("reversed_receipt_id") REFERENCES "public"."receipts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "return_lines" ADD CONSTRAINT "return_lines_return_id_returns_id_fk" FOREIGN KEY ("return_id") REFERENCES "public"."returns"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "return_lines" ADD CONSTRAINT "return_lines_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "returns" ADD CONSTRAINT "returns_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "returns" ADD CONSTRAINT "returns_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "returns" ADD CONSTRAINT "returns_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "returns" ADD CONSTRAINT "returns_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "returns" ADD CONSTRAINT "returns_closed_by_users_id_fk" FOREIGN KEY ("closed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "todos" ADD CONSTRAINT "todos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_home_location_id_locations_id_fk" FOREIGN KEY ("home_location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_entries_category_sequence_index" ON "audit_entries" USING btree ("category","sequence");--> statement-breakpoint
CREATE INDEX "audit_entries_search_text_index" ON "audit_entries" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "carriers_name_index" ON "carriers" USING btree (upper(name));--> statement-breakpoint
CREATE INDEX "customers_name_id_index" ON "customers" USING btree ("name","id");--> statement-breakpoint
CREATE INDEX "customers_email_index" ON "customers" USING btree (lower(email));--> statement-breakpoint
CREATE INDEX "customers_phone_index" ON "customers" USING btree (right(substring(regexp_replace(phone, '[^0-9]', '', 'g') from '[1-9][0-9]{6,}'), 10));--> statement-breakpoint
CREATE INDEX "customers_name_and_address_index" ON "customers" USING btree (md5(regexp_replace(normalize_text(name || '|' || nullif(default_address, '')), '[[:space:],.]+', ' ', 'g')));--> statement-breakpoint
CREATE INDEX "customers_search_name_index" ON "customers" USING gin ("search_name" gin_trgm_ops) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "customers_search_text_index" ON "customers" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "traffic_factors_location_id_index" ON "traffic_factors" USING btree ("location_id");--> statement-breakpoint
CREATE INDEX "routes_date_created_at_id_index" ON "routes" USING btree ("date","created_at","id");--> statement-breakpoint
CREATE INDEX "routes_driver_id_date_index" ON "routes" USING btree ("driver_id","date");--> statement-breakpoint
CREATE INDEX "routes_active_index" ON "routes" USING btree ("driver_id") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "stops_route_id_index" ON "stops" USING btree ("route_id");--> statement-breakpoint
CREATE INDEX "stops_order_id_index" ON "stops" USING btree ("order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "stops_open_order_index" ON "stops" USING btree ("order_id") WHERE removed_at is null and status in ('pending', 'arrived');--> statement-breakpoint
CREATE UNIQUE INDEX "connections_code_index" ON "connections" USING btree (upper(code));--> statement-breakpoint
CREATE UNIQUE INDEX "sku_mappings_item_hash_connection_id_index" ON "sku_mappings" USING btree ("item_hash","connection_id");--> statement-breakpoint
CREATE INDEX "sku_mappings_created_at_id_index" ON "sku_mappings" USING btree ("created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "source_orders_order_id_index" ON "source_orders" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "source_orders_outcome_index" ON "source_orders" USING btree ("outcome","connection_id","updated_at","source_id");--> statement-breakpoint
CREATE INDEX "source_orders_pending_index" ON "source_orders" USING btree ("order_id") WHERE pending_content is not null;--> statement-breakpoint
CREATE INDEX "source_orders_open_index" ON "source_orders" USING btree ("connection_id") WHERE order_id is not null and skip_reason is null;--> statement-breakpoint
CREATE UNIQUE INDEX "incidents_type_key_index" ON "incidents" USING btree ("type","key") WHERE closed_at is null;--> statement-breakpoint
CREATE INDEX "incidents_created_at_id_index" ON "incidents" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "incidents_open_index" ON "incidents" USING btree ("created_at","id") WHERE closed_at is null;--> statement-breakpoint
CREATE INDEX "product_barcodes_product_id_index" ON "product_barcodes" USING btree ("product_id");--> statement-breakpoint
CREATE UNIQUE INDEX "products_sku_index" ON "products" USING btree (upper(sku));--> statement-breakpoint
CREATE INDEX "products_active_index" ON "products" USING btree ("name","id","search_text") WHERE archived_at is null;--> statement-breakpoint
CREATE INDEX "products_archived_index" ON "products" USING btree ("name","id") WHERE archived_at is not null;--> statement-breakpoint
CREATE INDEX "products_supplier_index" ON "products" USING btree ("supplier") WHERE archived_at is null;--> statement-breakpoint
CREATE INDEX "products_search_text_index" ON "products" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "stock_levels_low_stock_index" ON "stock_levels" USING btree ("location_id","product_id") WHERE is_low_stock;--> statement-breakpoint
CREATE INDEX "stock_movements_product_id_occurred_at_id_index" ON "stock_movements" USING btree ("product_id","occurred_at","id");--> statement-breakpoint
CREATE INDEX "stock_movements_source_id_index" ON "stock_movements" USING btree ("source_id");--> statement-breakpoint
CREATE INDEX "stock_movements_invoicing_index" ON "stock_movements" USING btree ("occurred_at","id") WHERE type in ('dispatch', 'restock');--> statement-breakpoint
CREATE INDEX "stock_movements_sales_index" ON "stock_movements" USING btree ("location_id","occurred_at","product_id","on_hand_delta") WHERE type in ('dispatch', 'restock', 'counter_sale');--> statement-breakpoint
CREATE INDEX "transfer_lines_outstanding_index" ON "transfer_lines" USING btree ("product_id") WHERE qty_received < qty_sent;--> statement-breakpoint
CREATE INDEX "transfers_sent_at_id_index" ON "transfers" USING btree ("sent_at","id");--> statement-breakpoint
CREATE INDEX "transfers_status_sent_at_id_index" ON "transfers" USING btree ("status","sent_at","id");--> statement-breakpoint
CREATE INDEX "transfers_search_text_index" ON "transfers" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE UNIQUE INDEX "devices_user_id_token_index" ON "devices" USING btree ("user_id","token");--> statement-breakpoint
CREATE INDEX "user_notifications_notification_id_index" ON "user_notifications" USING btree ("notification_id");--> statement-breakpoint
CREATE INDEX "user_notifications_user_id_created_at_id_index" ON "user_notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "user_notifications_unread_index" ON "user_notifications" USING btree ("user_id","created_at") WHERE read_at is null;--> statement-breakpoint
CREATE INDEX "boxes_order_id_index" ON "boxes" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "order_lines_order_id_index" ON "order_lines" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "order_lines_reserved_index" ON "order_lines" USING btree ("product_id") WHERE qty_reserved > 0;--> statement-breakpoint
CREATE UNIQUE INDEX "orders_channel_external_ref_index" ON "orders" USING btree ("channel","external_ref");--> statement-breakpoint
CREATE INDEX "orders_created_at_id_index" ON "orders" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "orders_status_created_at_id_index" ON "orders" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_number_prefix_index" ON "orders" USING btree (number text_pattern_ops,"created_at","id");--> statement-breakpoint
CREATE INDEX "orders_channel_created_at_id_index" ON "orders" USING btree ("channel","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_customer_id_created_at_id_index" ON "orders" USING btree ("customer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_root_order_id_index" ON "orders" USING btree ("root_order_id") WHERE root_order_id is not null;--> statement-breakpoint
CREATE INDEX "orders_source_number_index" ON "orders" USING btree (upper(source_number)) WHERE source_number is not null;--> statement-breakpoint
CREATE INDEX "orders_awaiting_label_index" ON "orders" USING btree ("created_at","id") WHERE label_status in ('pending', 'failed');--> statement-breakpoint
CREATE INDEX "orders_needing_review_index" ON "orders" USING btree ("created_at","id") WHERE needs_review;--> statement-breakpoint
CREATE INDEX "orders_backordered_index" ON "orders" USING btree ("fulfillment_location_id") WHERE is_backordered;--> statement-breakpoint
CREATE INDEX "orders_search_text_index" ON "orders" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "shipments_order_id_index" ON "shipments" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "shipments_tracking_no_index" ON "shipments" USING btree ("tracking_no");--> statement-breakpoint
CREATE UNIQUE INDEX "shipments_open_tracking_no_index" ON "shipments" USING btree ("tracking_no") WHERE voided_at is null and status <> 'delivered';--> statement-breakpoint
CREATE INDEX "shipments_in_transit_index" ON "shipments" USING btree ("dispatched_at") WHERE voided_at is null and status = 'in_transit';--> statement-breakpoint
CREATE INDEX "day_plans_created_by_created_at_index" ON "day_plans" USING btree ("created_by","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "purchase_order_lines_po_id_product_id_index" ON "purchase_order_lines" USING btree ("po_id","product_id");--> statement-breakpoint
CREATE INDEX "purchase_order_lines_product_id_index" ON "purchase_order_lines" USING btree ("product_id");--> statement-breakpoint
CREATE INDEX "purchase_orders_created_at_id_index" ON "purchase_orders" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "purchase_orders_status_created_at_id_index" ON "purchase_orders" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "purchase_orders_expected_date_id_index" ON "purchase_orders" USING btree ("expected_date","id");--> statement-breakpoint
CREATE INDEX "purchase_orders_reference_index" ON "purchase_orders" USING btree (ltrim(upper(reference collate "und-x-icu"), '0'));--> statement-breakpoint
CREATE INDEX "purchase_orders_search_text_index" ON "purchase_orders" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "receipts_po_id_index" ON "receipts" USING btree ("po_id");--> statement-breakpoint
CREATE UNIQUE INDEX "return_lines_return_id_product_id_condition_index" ON "return_lines" USING btree ("return_id","product_id","condition");--> statement-breakpoint
CREATE INDEX "returns_created_at_id_index" ON "returns" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "returns_status_created_at_id_index" ON "returns" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "returns_order_id_index" ON "returns" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "returns_customer_id_index" ON "returns" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "returns_search_text_index" ON "returns" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "todos_user_id_created_at_id_index" ON "todos" USING btree ("user_id","created_at","id");