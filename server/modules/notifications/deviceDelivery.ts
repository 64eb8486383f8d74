import { sql } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';

import type { Device } from '@/domain/notifications/schemas';
import { defineBatchedOperation } from '@/server/db/batching';
import type { Database } from '@/server/db/pool';
import { createArrayPlaceholder, defineSqlStatement, defineStatement } from '@/server/db/statements';
import { requireRecord } from '@/server/http/problems';

import { devices } from './tables';

interface Acknowledgement {
  device: Device;
  ids: string[];
}

const prepareDeviceLookup = defineStatement('select_devices', (db) =>
  db
    .select()
    .from(devices)
    .where(sql`${devices.id} = any(${createArrayPlaceholder('ids', 'uuid')})`),
);

const findDevice = defineBatchedOperation(async (db, ids: readonly string[]) => {
  const devicesById = keyBy(await prepareDeviceLookup(db).execute({ ids }), (device) => device.id);
  return ids.map((id) => devicesById[id]);
});

export async function getDevice(db: Database, userId: string, id: string): Promise<Device> {
  const device = await findDevice(db, id);
  return requireRecord(device?.userId === userId ? device : undefined, 'device', id);
}

// The rows are locked in key order, as `markNotificationsRead` locks them.
const addDeliveredDevices = defineSqlStatement(
  'add_delivered_devices',
  sql`
    with input as (
      select id, user_id, array_agg(device_id) as device_ids
      from unnest(${createArrayPlaceholder('ids', 'uuid')}, ${createArrayPlaceholder('userIds', 'uuid')},
        ${createArrayPlaceholder('deviceIds', 'uuid')}) as input (id, user_id, device_id)
      group by id, user_id
    ), locked as (
      select id, device_ids from user_notifications join input using (id, user_id)
      where read_at is null order by id for update of user_notifications
    )
    update user_notifications
    set delivered_device_ids = array(select distinct unnest(delivered_device_ids || device_ids))
    from locked where user_notifications.id = locked.id`,
);

/**
 * All recipients of a notification acknowledge it at the same moment, so their requests share one statement
 * and its commit. A repeat changes nothing, so it needs no idempotency key.
 */
export const acknowledgeNotifications = defineBatchedOperation(
  async (db, acknowledgements: readonly Acknowledgement[]) => {
    const rows = acknowledgements.flatMap(({ device, ids }) => ids.map((id) => ({ id, device })));
    await addDeliveredDevices(db, {
      ids: rows.map(({ id }) => id),
      userIds: rows.map(({ device }) => device.userId),
      deviceIds: rows.map(({ device }) => device.id),
    });
    return acknowledgements.map(({ device }) => device);
  },
);
