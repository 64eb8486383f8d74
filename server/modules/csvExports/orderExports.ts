import { sql, type SQL } from 'drizzle-orm';

import type { OrderListQuery } from '@/domain/orders/requests';
import { SHIPPED_STATUSES } from '@/domain/orders/transitions';
import type { Database } from '@/server/db/pool';
import { listOrders } from '@/server/modules/orders/listQueries';

import type { CsvColumn, CsvExport, CsvSource, PageQuery } from './csvStream';
import { findPostcode } from './postcodes';

type OrderQuery = Omit<OrderListQuery, keyof PageQuery>;

const ADDRESS_PARTS = String.raw`(regexp_split_to_array(ship_address, '\s*[,\n]\s*'))`;

export const orderNumberColumns: CsvColumn[] = [
  ['Order number', 'orders.number'],
  ['Source number', 'orders.source_number', 'identifier'],
];

const trackingColumns: CsvColumn[] = [
  ['Carrier', 'carriers.name'],
  ['Tracking number', 'tracking_no', 'identifier'],
  ['Dispatched', 'dispatched_at', 'instant'],
];

function createOrderSource(db: Database, query: OrderQuery, condition: SQL = sql`true`): CsvSource {
  return {
    listPage: async (page) => (await listOrders(db, { ...query, ...page })).parseValue(),
    joins: sql`
      join orders on orders.id = page.id
      join customers on customers.id = customer_id
      join locations on locations.id = fulfillment_location_id
      left join shipments on shipments.order_id = orders.id and voided_at is null
      left join carriers on carriers.id = shipments.carrier_id
      left join connections on connections.id = connection_id
      where ${condition}`,
  };
}

export function defineOrderExport(db: Database, query: OrderQuery): CsvExport {
  return {
    name: 'orders',
    sources: [createOrderSource(db, query)],
    columns: [
      ...orderNumberColumns,
      ['Order date', 'orders.created_at', 'instant'],
      ['Status', 'orders.status'],
      ['Channel', 'orders.channel'],
      ['Shop', 'connections.name'],
      ['Customer', 'customers.name'],
      ['Customer reference', 'customer_reference', 'identifier'],
      ['Method', 'orders.fulfillment_method'],
      ['Location', 'locations.name'],
      ['Address', 'ship_address'],
      ['Due date', 'due_date'],
      ['Total', 'total', 'number'],
      ['Cash due', 'amount_due', 'number'],
      ['Currency', 'orders.currency'],
      ...trackingColumns,
      ['Note', 'orders.note'],
    ],
  };
}

/** For upload to a carrier, so identifiers are plain and a phone number's `+` is written as `00`. */
export function defineAddressExport(db: Database, query: OrderQuery): CsvExport {
  const carrierQuery: OrderQuery = { status: ['packed'], fulfillmentMethod: ['carrier'], ...query };
  return {
    name: 'addresses',
    sources: [createOrderSource(db, carrierQuery, sql`orders.fulfillment_method = 'carrier'`)],
    columns: [
      ['Order number', 'orders.number'],
      ['Recipient', 'coalesce(ship_name, customers.name)'],
      ['Phone', `regexp_replace(coalesce(ship_phone, customers.phone), '^[+]', '00')`],
      ['Email', 'customers.email'],
      ['Address', String.raw`regexp_replace(ship_address, '\s*\n\s*', ', ', 'g')`],
      ...[1, 2, 3, 4].map((number): CsvColumn => [`Address line ${number}`, `${ADDRESS_PARTS}[${number}]`]),
      ['Address line 5', `array_to_string(${ADDRESS_PARTS}[5:], ', ')`],
      [
        'Boxes',
        'select nullif(count(*), 0) from boxes where order_id = orders.id and voided_at is null',
        'number',
      ],
      ['Value', 'total', 'number'],
      ['Cash due', 'amount_due', 'number'],
      ['Currency', 'orders.currency'],
      ['Tracking number', 'tracking_no'],
      ['Postcode', 'ship_address', 'text', findPostcode],
    ],
  };
}

export function defineShipmentExport(db: Database, query: OrderQuery): CsvExport {
  return {
    name: 'shipped-orders',
    sources: [createOrderSource(db, { status: SHIPPED_STATUSES, ...query }, sql`dispatched_at is not null`)],
    columns: [
      ...orderNumberColumns,
      ['Shop', 'connections.name'],
      ['Recipient', 'coalesce(ship_name, customers.name)'],
      ['Method', 'orders.fulfillment_method'],
      ...trackingColumns,
      ['Status', 'orders.status'],
    ],
  };
}
