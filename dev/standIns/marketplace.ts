import { Hono } from 'hono';
import { basicAuth } from 'hono/basic-auth';
import { bearerAuth } from 'hono/bearer-auth';

import type { FeedCredentials } from '@/server/integrations/orderFeed/fetchOrderFeed';

import { startLoopbackServer } from './loopbackServer';
import { buildShopifyExport, type MarketplaceOrder } from './marketplaceExport';
import { createShopFaultSwitch, type FaultSwitch } from './marketplaceFaults';

export interface MarketplaceStandIn extends Pick<FaultSwitch, 'setFault'> {
  /** The feed's full URL, for a connection of type `feed`. */
  url: string;
  close: () => Promise<void>;
  /** An order replaces an earlier one with the same `name`. */
  addOrders: (orders: readonly MarketplaceOrder[]) => void;
  updateOrder: (name: string, changes: Partial<MarketplaceOrder>) => void;
  getOrders: () => MarketplaceOrder[];
  clearOrders: () => void;
}

/** Starts an order feed that serves its orders as a Shopify export. */
export async function startMarketplaceStandIn({
  port,
  credentials,
}: { port?: number; credentials?: FeedCredentials } = {}): Promise<MarketplaceStandIn> {
  const orders = new Map<string, MarketplaceOrder>();
  const { middleware, setFault } = createShopFaultSwitch();

  const app = new Hono().use(middleware);
  if (credentials)
    app.use('token' in credentials ? bearerAuth({ ...credentials }) : basicAuth({ ...credentials }));
  app.get('/orders.csv', (context) =>
    context.body(buildShopifyExport([...orders.values()]), 200, {
      'Content-Type': 'text/csv; charset=utf-8',
    }),
  );
  const server = await startLoopbackServer(app.fetch, port);

  return {
    url: `${server.url}/orders.csv`,
    close: server.close,
    setFault,
    addOrders(newOrders) {
      for (const order of newOrders) orders.set(order.name, { createdAt: new Date(), ...order });
    },
    updateOrder(name, changes) {
      const order = orders.get(name);
      if (!order) throw new Error(`no marketplace order with name ${name}`);
      Object.assign(order, changes);
    },
    getOrders: () => [...orders.values()],
    clearOrders: () => orders.clear(),
  };
}
