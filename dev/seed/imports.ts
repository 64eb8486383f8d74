import type { MarketplaceStandIn } from '@/dev/standIns/marketplace';
import type { MarketplaceOrder } from '@/dev/standIns/marketplaceExport';
import type { WooCommerceStandIn } from '@/dev/standIns/wooCommerce';
import { getBusinessDate } from '@/domain/company/businessDay';
import { connectionEndpoints } from '@/domain/imports/connectionEndpoints';
import { importEndpoints } from '@/domain/imports/endpoints';
import type { ServerContext } from '@/server/context';
import { getCompany } from '@/server/modules/company/queries';

import type { SeedContext } from './seedContext';

/** The numbers follow from `date`, so the in-memory feed serves the same orders after a restart. */
function createFeedOrders(date: string): MarketplaceOrder[] {
  const orders = [
    {
      customerName: 'Priya Nair',
      email: 'priya.nair@example.com',
      phone: '07700 900301',
      street: '14 Hotwell Road',
      postcode: 'BS8 4UD',
      lines: [{ sku: 'COF-ETH-250', title: 'Ethiopia Guji, 250 g', qty: 2, unitPrice: '9.75' }],
    },
    {
      customerName: 'Tomas Reilly',
      email: 'tomas.reilly@example.com',
      phone: '07700 900302',
      street: '61 North Street',
      postcode: 'BS3 1ES',
      lines: [
        { sku: 'POT-TEA-900', title: 'Teapot with infuser', qty: 1, unitPrice: '29.00' },
        { sku: 'TEA-EGY-100', title: 'Earl Grey pyramids', qty: 1, unitPrice: '15.40' },
      ],
    },
    {
      customerName: 'Hana Whitlock',
      email: 'hana.whitlock@example.com',
      phone: '07700 900303',
      street: '8 Picton Street',
      postcode: 'BS6 5QA',
      lines: [{ sku: 'CUP-MUG-350', title: 'Speckled mug', qty: 4, unitPrice: '8.90' }],
    },
  ];
  return orders.map((order, orderIndex) => ({
    ...order,
    name: `#${date.replaceAll('-', '').slice(2)}${orderIndex + 1}`,
  }));
}

export async function seedConnections({ callAs, marketplace, locationIds }: SeedContext): Promise<void> {
  const defaults = { channel: 'marketplace', fulfillmentLocationId: locationIds.warehouse } as const;
  await callAs('manager', connectionEndpoints.createConnection, {
    body: {
      ...defaults,
      code: 'market',
      name: 'West Country Market',
      type: 'feed',
      fulfillmentMethod: 'own_delivery',
      url: marketplace.url,
    },
  });
  await callAs('manager', connectionEndpoints.createConnection, {
    body: {
      ...defaults,
      code: 'shopify-file',
      name: 'Shopify',
      type: 'file',
      channel: 'web',
      fulfillmentMethod: 'own_delivery',
    },
  });
}

/** Leaves the feed with three orders, of which the first is imported. */
export async function seedFeedOrders({ callAs, marketplace, today }: SeedContext): Promise<void> {
  const orders = createFeedOrders(today);
  marketplace.clearOrders();
  marketplace.setFault(null);
  marketplace.addOrders(orders.slice(0, 1));
  await callAs('office', importEndpoints.importOrders, {});
  marketplace.addOrders(orders.slice(1));
}

/** Gives the stand-in shops their contents. It runs at every start, because they keep them in memory. */
export async function fillStandInShops(
  { db }: ServerContext,
  marketplace: MarketplaceStandIn,
  shop: WooCommerceStandIn,
): Promise<void> {
  marketplace.addOrders(createFeedOrders(getBusinessDate(Date.now(), (await getCompany(db)).timeZone)));
  shop.addProduct({ sku: 'COF-HSE-1K', name: 'House espresso beans', unitPrice: '18.50', stockQty: 50 });
  shop.addProduct({ sku: 'CUP-MUG-350', name: 'Speckled mug', unitPrice: '8.90', stockQty: 12 });
  shop.addProduct({ sku: 'TOT-CNV-01', name: 'Canvas tote bag', unitPrice: '12.00' });
}
