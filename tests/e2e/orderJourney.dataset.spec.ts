import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { test } from './fixtures';
import { runOrderJourney } from './orderJourney';

test('an order goes from a real Shopify export of 50 orders to a signed delivery', async ({
  company,
  openApp,
  camera,
}) => {
  test.slow();
  const exportBytes = await readFile(join(process.env.DATASET_DIR, 'orders/shopify_orders.csv'));
  await runOrderJourney({ company, openApp, camera }, exportBytes, {
    importedCount: 8,
    rows: ['already shipped27', 'not paid yet13', /cancelled\D*2/],
  });
});
