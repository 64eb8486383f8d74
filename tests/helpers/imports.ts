import { startMarketplaceStandIn } from '@/dev/standIns/marketplace';
import { startWooCommerceStandIn } from '@/dev/standIns/wooCommerce';

import type { TestCompany } from './company';
import { createUploadForm } from './httpClient';

/** Lets the server call the stand-in shops. */
export const STAND_IN_ENVIRONMENT = { OUTBOUND_ALLOWED_HOSTS: '127.0.0.1' };

let connectionCount = 0;

/** Creates a file connection unless `fields` says otherwise, and returns it with the calls that tests make on it. */
export async function createTestConnection(
  { manager, office, location, pool }: TestCompany,
  fields: object = {},
) {
  connectionCount += 1;
  const connection = await manager.post('/connections', {
    code: `shop${connectionCount}`,
    name: `Shop ${connectionCount}`,
    type: 'file',
    channel: 'marketplace',
    fulfillmentMethod: 'own_delivery',
    fulfillmentLocationId: location.id,
    ...fields,
  });
  const path = `/connections/${connection.id}`;
  return {
    connection,
    path,
    fetchOrders: async () => (await manager.post(`${path}/import`)).lastRunSummary,
    uploadFile: (content: string | Uint8Array, notation?: object) =>
      office.post(`${path}/files`, createUploadForm('orders.csv', content, notation)),
    updateConnection: async (changes: object) =>
      manager.patch(path, { ...changes, version: (await manager.get(path)).version }),
    getOrder: async (sourceId: string | number) => {
      const { rows } = await pool.query('select id from orders where external_ref = $1', [
        `${connection.code}:${sourceId}`,
      ]);
      return rows[0] && office.get(`/orders/${rows[0].id}`);
    },
  };
}

/** The caller closes `marketplace`. */
export async function createTestFeed(company: TestCompany, fields: object = {}) {
  const marketplace = await startMarketplaceStandIn({ credentials: fields.credentials });
  return {
    marketplace,
    ...(await createTestConnection(company, { type: 'feed', url: marketplace.url, ...fields })),
  };
}

/** The caller closes `shop`. */
export async function createTestShop(company: TestCompany, standInOptions?: object, fields: object = {}) {
  const shop = await startWooCommerceStandIn(standInOptions);
  const { url, credentials } = shop;
  const shopFields = { type: 'woocommerce', channel: 'web', fulfillmentMethod: 'carrier', url, credentials };
  return { shop, ...(await createTestConnection(company, { ...shopFields, ...fields })) };
}
