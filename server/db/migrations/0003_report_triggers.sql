-- Each trigger logs what a write changes for the reports, in the writer's transaction. `report_changes` has no
-- index or constraint, so concurrent writers never wait for each other or for a refresh.
CREATE FUNCTION log_inserted_orders() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO report_changes (summary, occurred_at) SELECT DISTINCT 'report_order_days', created_at FROM inserted;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER log_inserted_orders AFTER INSERT ON orders REFERENCING NEW TABLE AS inserted
FOR EACH STATEMENT EXECUTE FUNCTION log_inserted_orders();
--> statement-breakpoint
CREATE FUNCTION log_updated_order() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO report_changes (summary, occurred_at)
  VALUES ('report_order_days', OLD.created_at), ('report_order_days', NEW.created_at);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER log_updated_order
AFTER UPDATE OF status, total, currency, channel, fulfillment_location_id, created_at ON orders FOR EACH ROW
WHEN (
  (OLD.status = 'cancelled', OLD.total, OLD.currency, OLD.channel, OLD.fulfillment_location_id, OLD.created_at)
  <> (NEW.status = 'cancelled', NEW.total, NEW.currency, NEW.channel, NEW.fulfillment_location_id, NEW.created_at)
) EXECUTE FUNCTION log_updated_order();
--> statement-breakpoint
CREATE FUNCTION log_dispatched_shipment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO report_changes (summary, occurred_at)
  SELECT 'report_dispatch_days', instant FROM (VALUES (OLD.dispatched_at), (NEW.dispatched_at)) AS instants (instant)
  WHERE instant IS NOT NULL;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER log_dispatched_shipment AFTER INSERT OR UPDATE OF dispatched_at, voided_at ON shipments FOR EACH ROW
WHEN (NEW.dispatched_at IS NOT NULL) EXECUTE FUNCTION log_dispatched_shipment();
--> statement-breakpoint
-- Closing or reopening a stop can change which of its order's stops is the first attempt.
CREATE FUNCTION log_closed_stop() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO report_changes (summary, occurred_at)
  SELECT 'report_delivery_days', closed_at
  FROM (SELECT closed_at FROM stops WHERE order_id = NEW.order_id UNION ALL SELECT OLD.closed_at) AS attempts
  WHERE closed_at IS NOT NULL;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER log_closed_stop AFTER UPDATE OF closed_at, check_in_at, fail_reason ON stops FOR EACH ROW
WHEN (OLD.closed_at IS NOT NULL OR NEW.closed_at IS NOT NULL) EXECUTE FUNCTION log_closed_stop();
--> statement-breakpoint
CREATE FUNCTION log_inserted_movements() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO report_changes (summary, record_id, occurred_at)
  SELECT 'report_stock_histories', product_id, occurred_at FROM inserted WHERE on_hand_delta <> 0;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER log_inserted_movements AFTER INSERT ON stock_movements REFERENCING NEW TABLE AS inserted
FOR EACH STATEMENT EXECUTE FUNCTION log_inserted_movements();
--> statement-breakpoint
-- Every receipt and every edit of a line also updates the purchase order's row.
CREATE FUNCTION log_purchase_order() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO report_changes (summary, record_id) VALUES ('report_purchase_fills', NEW.id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER log_purchase_order AFTER INSERT OR UPDATE ON purchase_orders
FOR EACH ROW EXECUTE FUNCTION log_purchase_order();
--> statement-breakpoint
CREATE FUNCTION log_relocated_route() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO report_changes (summary, occurred_at)
  SELECT 'report_delivery_days', closed_at FROM stops WHERE route_id = NEW.id AND closed_at IS NOT NULL;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER log_relocated_route AFTER UPDATE OF location_id ON routes FOR EACH ROW
WHEN (OLD.location_id <> NEW.location_id) EXECUTE FUNCTION log_relocated_route();
--> statement-breakpoint
CREATE FUNCTION log_cost_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO product_cost_changes (product_id, changed_at, previous_cost)
  VALUES (OLD.id, clock_timestamp(), OLD.unit_cost);
  RETURN NULL;
END $$;
--> statement-breakpoint
-- A product's first cost is not logged, so it also values the stock that preceded it.
CREATE TRIGGER log_cost_change AFTER UPDATE OF unit_cost ON products FOR EACH ROW
WHEN (OLD.unit_cost IS NOT NULL AND OLD.unit_cost IS DISTINCT FROM NEW.unit_cost) EXECUTE FUNCTION log_cost_change();
