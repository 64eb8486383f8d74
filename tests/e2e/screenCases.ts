import { reportNameSchema } from '@/domain/reports/requests';

export interface ScreenCase {
  /** A route file's path pattern, with an optional query string. */
  route: string;
  /** The SQL `from` clause that selects the record whose id replaces `[id]`. */
  from?: string;
  /** Replaces `[name]`. */
  name?: string;
  /** The accessible names of the buttons that open the screen's sheets. */
  sheetButtons?: string[];
  /** Checks the case in every theme and width, because it shows many shared components. */
  isInEveryVariant?: boolean;
}

const newOrder = `orders where status = 'new' order by number desc`;
const confirmedOrder = `orders where customer_reference = 'RWH-2291'`;
const labelledOrder = `orders where status = 'labelled' order by number`;
const product = `products where sku = 'CUP-MUG-350'`;
const purchaseOrder = `purchase_orders where status = 'open' order by number`;
const connection = `connections where type = 'feed'`;
const driverRoute = `routes where driver_id = (select id from users where username = 'driver') order by date desc`;

/** Each case runs on the sample company, signed in as the key. */
export const screenCasesByUsername: Record<string, ScreenCase[]> = {
  manager: [
    { route: '/', isInEveryVariant: true },
    { route: '/orders?selected=[id]', from: newOrder, sheetButtons: ['Filters'], isInEveryVariant: true },
    { route: '/order/[id]', from: confirmedOrder, sheetButtons: ['More actions'] },
    { route: '/order/[id]/edit', from: newOrder },
    { route: '/order/[id]/split', from: confirmedOrder },
    { route: '/order/new' },
    { route: '/warehouse' },
    { route: '/warehouse?section=picking' },
    { route: '/warehouse?section=receiving' },
    { route: '/pick-list/[id]', from: 'pick_lists' },
    { route: '/pack/[id]', from: confirmedOrder },
    { route: '/dispatch/[id]', from: labelledOrder },
    { route: '/restock/[id]', from: `orders where status = 'dispatched' order by number desc` },
    { route: '/receiving/[id]', from: purchaseOrder, isInEveryVariant: true },
    { route: '/deliveries' },
    { route: '/route/[id]', from: driverRoute },
    { route: '/stop/[id]', from: `stops where status = 'delivered' order by creation_seq desc` },
    { route: '/planner?routeId=[id]', from: driverRoute },
    { route: '/plan-day' },
    { route: '/more' },
    { route: '/inventory' },
    { route: '/product/[id]', from: product, sheetButtons: ['Product actions'] },
    { route: '/product/[id]/edit', from: product },
    { route: '/product/[id]/history', from: product },
    { route: '/product/new' },
    { route: '/bins' },
    { route: '/stock/count?productId=[id]', from: product, sheetButtons: ['Add product'] },
    { route: '/stock/adjustment?productId=[id]', from: product },
    { route: '/stock/sale' },
    { route: '/stock/labels' },
    { route: '/stock/put-away' },
    { route: '/stock/document/[id]', from: `stock_documents where type = 'counter_sale'` },
    { route: '/transfers' },
    { route: '/transfer/new' },
    { route: '/transfer/[id]', from: 'transfers' },
    { route: '/transfer/[id]/receive', from: 'transfers' },
    { route: '/stocktakes', sheetButtons: ['New stocktake'] },
    { route: '/stocktake/[id]', from: 'stocktakes', sheetButtons: ['Review'] },
    { route: '/stocktake/[id]/count', from: 'stocktakes' },
    { route: '/purchasing' },
    { route: '/purchase-order/[id]', from: `purchase_orders where reference = 'KC-20418'` },
    { route: '/purchase-order/[id]/edit', from: purchaseOrder },
    { route: '/purchase-order/new' },
    { route: '/reorder' },
    { route: '/returns' },
    { route: '/return/[id]', from: `returns where status = 'open' order by number` },
    { route: '/return/new' },
    { route: '/customers' },
    { route: '/customer/[id]', from: 'customers order by name', sheetButtons: ['Edit customer'] },
    { route: '/customer/new' },
    { route: '/connections' },
    { route: '/connection/new' },
    { route: '/connection/[id]', from: connection },
    { route: '/connection/[id]/edit', from: connection },
    { route: '/connection/[id]/orders', from: connection },
    { route: '/sku-mapping' },
    { route: '/import' },
    { route: '/import?kind=stock' },
    { route: '/reports' },
    ...reportNameSchema.options.map((name) => ({ route: '/reports/[name]', name })),
    { route: '/attention' },
    { route: '/notifications' },
    { route: '/scan' },
    { route: '/sync-problems' },
    { route: '/settings' },
    { route: '/account' },
    { route: '/admin', sheetButtons: ['Edit company details'] },
    { route: '/admin/users', sheetButtons: ['Add a person'] },
    { route: '/admin/user/[id]', from: `users where username = 'office'` },
    { route: '/admin/locations', sheetButtons: ['Add a location'] },
    { route: '/admin/carriers' },
    { route: '/admin/audit-log' },
    { route: '/+not-found' },
  ],
  driver: [{ route: '/' }, { route: '/deliveries' }, { route: '/route/[id]/load', from: driverRoute }],
  driver2: [
    { route: '/stop/[id]', from: `stops where status = 'arrived'`, sheetButtons: ['Failed'] },
    { route: '/stop/[id]/signature', from: `stops where status = 'arrived'` },
  ],
  anonymous: [{ route: '/sign-in' }],
};

export async function resolveScreenPath(pool, { route, from, name }: ScreenCase): Promise<string> {
  if (!from) return route.replace('[name]', name);
  const { rows } = await pool.query(`select id from ${from} limit 1`);
  if (rows.length === 0) throw new Error(`route ${route} has no record in: ${from}`);
  return route.replace('[id]', rows[0].id);
}
