import { upgradeWebSocket } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';
import { html } from 'hono/html';
import type { WSContext } from 'hono/ws';
import type { Pool } from 'pg';

import {
  notificationContentSchema,
  notificationTypeSchema,
  type NotificationType,
} from '@/domain/notifications/schemas';

import { renderChoices, type ConsoleSection } from './page';

const ORDER_SAMPLE_QUERY = `
  select id as "orderId", number as "orderNumber", fulfillment_location_id as "locationId",
    1 as "orderCount", 'pending' as "labelStatus"
  from orders`;

/** Each sample names a record of the dev database, so that a tap has something to open. */
const sampleQueries: Record<NotificationType, string> = {
  new_order: `${ORDER_SAMPLE_QUERY} order by status = 'new' desc`,
  pending_label: `${ORDER_SAMPLE_QUERY} order by label_status = 'pending' desc`,
  low_stock: `
    select product_id as "productId", products.name as "productName", location_id as "locationId",
      locations.name as "locationName", on_hand - reserved as available
    from stock_levels join products on products.id = product_id join locations on locations.id = location_id
    order by is_low_stock desc`,
  route_assigned: `
    select routes.id as "routeId", driver_id as "driverId", date::text, count(*)::int as "stopCount"
    from routes join stops on route_id = routes.id where routes.status <> 'draft'
    group by routes.id order by routes.status, date desc`,
};

/** Sends a sample notification to the fake `PushService` of every running dev app. */
export function createPushSection(pool: Pool): ConsoleSection & { acceptSocket: MiddlewareHandler } {
  const sockets = new Set<WSContext>();
  return {
    title: 'Push notifications',
    acceptSocket: upgradeWebSocket(() => ({
      onOpen: (_, socket) => sockets.add(socket),
      onClose: (_, socket) => sockets.delete(socket),
    })),
    renderContent: () =>
      html`<p>Shows an alert in every signed-in dev app, whatever its role and toggles.</p>
        ${renderChoices(notificationTypeSchema.options)}`,
    handleSubmit: async ({ choice }) => {
      const type = notificationTypeSchema.parse(choice);
      const { rows } = await pool.query<object>(`${sampleQueries[type]} limit 1`);
      const content = notificationContentSchema.parse({ type, ...rows[0] });
      for (const socket of sockets) socket.send(JSON.stringify(content));
    },
  };
}
