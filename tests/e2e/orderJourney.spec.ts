import { buildShopifyExport } from '@/dev/standIns/marketplaceExport';

import { test } from './fixtures';
import { runOrderJourney } from './orderJourney';

test('an order goes from a Shopify export to a signed delivery', async ({ company, openApp, camera }) => {
  test.slow();
  const lines = [
    { sku: 'SHOP-MUG', title: 'Speckled mug', qty: 4 },
    { sku: 'SHOP-POT', title: 'Teapot', qty: 1 },
  ];
  const statuses = ['paid', 'paid', 'unpaid', 'fulfilled'] as const;
  const exportText = buildShopifyExport(
    statuses.map((status, index) => ({ name: `#100${index}`, status, lines })),
  );
  await runOrderJourney({ company, openApp, camera }, exportText, {
    importedCount: 2,
    rows: ['not paid yet1', 'already shipped1'],
  });
});
