import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { startShop } from '@/tests/helpers/wooCommerce';

const lines = [{ sku: 'MUG' }];

test('completes a processing order and leaves a cancelled one', async () => {
  const { shop, client } = await startShop();
  shop.addOrder({ id: 1, lines });
  shop.addOrder({ id: 2, lines, status: 'cancelled' });
  expect([await client.completeOrder('1'), await client.completeOrder('2')]).toEqual([
    'completed',
    'cancelled',
  ]);
  expect(shop.getOrders().map((order) => order.status)).toEqual(['completed', 'cancelled']);
});

test('adds one note per tracking number, also after a lost reply', async () => {
  const { shop, client } = await startShop();
  const order = shop.addOrder({ id: 1, lines });
  const tracking = { trackingNo: 'AB123', carrierName: 'Smith & <Sons>' };
  shop.setFault({ kind: 'lost_reply', requestPattern: /^POST/, failureCount: 1 });

  await expect(client.addTrackingNote('1', tracking)).rejects.toMatchObject({ problem: { status: 504 } });
  expect(await client.addTrackingNote('1', tracking)).toBe(false);
  expect(await client.addTrackingNote('1', { trackingNo: 'AB12', carrierName: null })).toBe(true);
  expect(order.notes).toMatchObject([
    {
      note: 'Your order is on its way with Smith &amp; &lt;Sons&gt;. Tracking number: AB123',
      customer_note: true,
    },
    { note: 'Your order is on its way. Tracking number: AB12' },
  ]);
});

test('updates stock in batches and reports a deleted product', async () => {
  const { shop, client } = await startShop();
  const products = range(150).map((index) => shop.addProduct({ name: `Product ${index}` }));
  const shirt = shop.addProduct({ name: 'T-shirt', variations: [{ option: 'Red' }] });
  shop.deleteProduct(products[0].id);

  const result = await client.updateStock([
    ...products.map(({ id }, index) => ({ productId: id, variationId: null, qty: index })),
    { productId: shirt.id, variationId: shirt.variations[0].id, qty: 5 },
  ]);
  expect(result).toMatchObject({
    updatedCount: 150,
    failures: [{ productId: products[0].id, errorCode: 'woocommerce_rest_product_invalid_id' }],
  });
  expect(products.slice(1).map((product) => product.stockQty)).toEqual(range(1, 150));
  expect(shirt.variations[0].stockQty).toBe(5);
});
