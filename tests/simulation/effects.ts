import type { Pool } from 'pg';

/** To-dos and photos are overwritten in place, so triggers record each write to them. */
export function installWriteLog(pool: Pool) {
  return pool.query(`
    create table write_log (table_name text, operation text, new_row jsonb);
    create function log_write() returns trigger language plpgsql as $$
      begin
        insert into write_log values (tg_table_name, tg_op, to_jsonb(coalesce(new, old)) - 'bytes');
        return null;
      end $$;
    create trigger log_write after insert or update or delete on todos for each row execute function log_write();
    create trigger log_write after insert or update on stop_photos for each row execute function log_write()`);
}

/** Counts the business records by `effectKey`. The server's idempotency keys are deliberately not read. */
export async function countEffects(pool: Pool): Promise<Map<string, number>> {
  const { rows } = await pool.query(`
    select key, count(*)::int from (
      select concat(type, ':', case when source_type <> 'stock_document' then source_id end, ':', actor_id, ':', on_hand_delta)
        from stock_movements
      union all select concat('count:', created_by, ':', qty_counted)
        from stock_documents join stock_document_lines on document_id = id where type = 'count'
      union all select concat('startRoute:', id) from routes where started_at is not null
      union all select concat('checkInStop:', id, ':', note) from stops where check_in_at is not null
      union all select concat('failStop:', id, ':', fail_note) from stops where status = 'failed'
      union all select concat('signStop:', stop_id, ':', recipient_name) from signatures
      union all select concat('uploadStopPhoto:', new_row->>'stop_id', ':', new_row->>'taken_by')
        from write_log where table_name = 'stop_photos'
      union all select concat(operation, ':', new_row->>'id') from write_log where table_name = 'todos'
    ) as effects (key) group by key`);
  return new Map(rows.map(({ key, count }) => [key, count]));
}

/** Returns `onHand` by `productId:locationId`. */
export async function readStockLevels(pool: Pool): Promise<Map<string, number>> {
  const { rows } = await pool.query('select product_id, location_id, on_hand from stock_levels');
  return new Map(rows.map((row) => [`${row.product_id}:${row.location_id}`, row.on_hand]));
}
