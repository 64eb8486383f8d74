import type { Pool } from 'pg';

export interface Effect {
  count: number;
  /** The time that the ledger records. Null for an effect that moves no stock. */
  recordedAtMs: number | null;
}

/** To-dos, stops, photos and bins are overwritten in place, so triggers record each write to them. */
export function installWriteLog(pool: Pool) {
  return pool.query(`
    create table write_log (table_name text, operation text, new_row jsonb);
    create function log_write() returns trigger language plpgsql as $$
      begin
        insert into write_log values (tg_table_name, tg_op, to_jsonb(coalesce(new, old)) - 'bytes');
        return null;
      end $$;
    create trigger log_write after insert or update or delete on todos for each row execute function log_write();
    create trigger log_write after insert or update on stop_photos for each row execute function log_write();
    create trigger log_write after update on stock_levels for each row
      when (old.bin_code is distinct from new.bin_code) execute function log_write();
    create trigger log_write after update on stops for each row
      when (old.status = 'pending' and new.status = 'arrived' or old.status <> 'failed' and new.status = 'failed')
      execute function log_write()`);
}

/** Groups the business records by `effectKey`. The server's idempotency keys are deliberately not read. */
export async function readEffects(pool: Pool): Promise<Map<string, Effect>> {
  const { rows } = await pool.query(`
    select key, count(*)::int, (extract(epoch from min(occurred_at)) * 1000)::float8 as "recordedAtMs" from (
      select concat(type, ':', case when source_type <> 'stock_document' then source_id end, ':', actor_id, ':',
        on_hand_delta), occurred_at from stock_movements
      union all select concat('count:', created_by, ':', qty_counted), occurred_at
        from stock_documents join stock_document_lines on document_id = id where type = 'count'
      union all select concat('pick:', order_id, ':', actor_id, ':', qty_delta), occurred_at from pick_events
      union all select concat('stocktakeCount:', user_id, ':', qty), null from stocktake_counts
      union all select concat('startRoute:', id), null from routes where started_at is not null
      union all select concat('signStop:', stop_id, ':', recipient_name), null from signatures
      union all select case coalesce(new_row->>'status', table_name)
          when 'arrived' then concat('checkInStop:', new_row->>'id', ':', new_row->>'note')
          when 'failed' then concat('failStop:', new_row->>'id', ':', new_row->>'fail_note')
          when 'stop_photos' then concat('uploadStopPhoto:', new_row->>'stop_id', ':', new_row->>'taken_by')
          when 'stock_levels' then concat('assignBin:', new_row->>'bin_code')
          when 'todos' then concat(operation, ':', new_row->>'id')
        end, null from write_log
    ) as effects (key, occurred_at) group by key`);
  return new Map(rows.map(({ key, ...effect }) => [key, effect]));
}

/** Returns `onHand` by `productId:locationId`. */
export async function readStockLevels(pool: Pool): Promise<Map<string, number>> {
  const { rows } = await pool.query('select product_id, location_id, on_hand from stock_levels');
  return new Map(rows.map((row) => [`${row.product_id}:${row.location_id}`, row.on_hand]));
}

/** Returns the counted units of the only stocktake, by product id. */
export async function readCountedQuantities(pool: Pool): Promise<Map<string, number>> {
  const { rows } = await pool.query('select product_id, qty_shelf from stocktake_lines');
  return new Map(rows.map((row) => [row.product_id, row.qty_shelf ?? 0]));
}

/** Returns the units in each order's tote, by order id. */
export async function readPickedQuantities(pool: Pool): Promise<Map<string, number>> {
  const { rows } = await pool.query(
    'select order_id, sum(qty_picked)::int as qty from pick_items group by order_id',
  );
  return new Map(rows.map((row) => [row.order_id, row.qty]));
}
