import { onTestFinished } from 'vitest';

import { startWooCommerceStandIn } from '@/dev/standIns/wooCommerce';
import { createOutboundClient } from '@/server/integrations/outbound/client';
import { createWooCommerceClient } from '@/server/integrations/woocommerce/client';

const outboundClient = createOutboundClient({ allowedHosts: ['127.0.0.1'] });

export async function startShop(shopOptions, clientOptions) {
  const shop = await startWooCommerceStandIn(shopOptions);
  onTestFinished(shop.close);
  const client = createWooCommerceClient(outboundClient, {
    url: shop.url,
    ...shop.credentials,
    ...clientOptions,
  });
  return { shop, client };
}
