import { Hono } from 'hono';

import { startLoopbackServer, type LoopbackServer } from '../loopbackServer';
import { createShopFaultSwitch, type FaultSwitch } from '../marketplaceFaults';
import { createOAuthMiddleware, type ShopCredentials } from './authentication';
import { createOrderRoutes, createProductRoutes } from './routes';
import { createShopStore, type ShopStore } from './store';

const CREDENTIALS: ShopCredentials = { consumerKey: 'ck_stand_in', consumerSecret: 'cs_stand_in' };

export interface WooCommerceStandIn extends LoopbackServer, ShopStore, Pick<FaultSwitch, 'setFault'> {
  credentials: ShopCredentials;
}

interface WooCommerceStandInOptions {
  port?: number;
  /** The shop's time zone. */
  utcOffsetHours?: number;
  /** The clock of order timestamps and the `Date` header. */
  getTimeMs?: () => number;
}

/** Starts a shop that implements the parts of the WooCommerce REST API, version 3, that Loadbay calls. */
export async function startWooCommerceStandIn({
  port,
  utcOffsetHours = 0,
  getTimeMs = () => Date.now(),
}: WooCommerceStandInOptions = {}): Promise<WooCommerceStandIn> {
  const store = createShopStore(getTimeMs);
  const { middleware, setFault } = createShopFaultSwitch();

  const app = new Hono()
    .basePath('/wp-json/wc/v3')
    .use(middleware, createOAuthMiddleware(CREDENTIALS), (context, next) => {
      context.header('Date', new Date(getTimeMs()).toUTCString());
      return next();
    })
    .route('/orders', createOrderRoutes(store, utcOffsetHours * 3_600_000))
    .route('/products', createProductRoutes(store));

  return { ...(await startLoopbackServer(app.fetch, port)), ...store, setFault, credentials: CREDENTIALS };
}
