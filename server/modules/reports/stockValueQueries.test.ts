import { expect, test } from 'vitest';

import { getTestDate } from '@/tests/helpers/deliveries';
import { createTestProduct } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';
import { importFile, parseCsv } from '@/tests/helpers/spreadsheets';

const company = await setUpTestCompany();
const { manager, pool } = company;

test('stock is valued at the cost of each date, and at its first cost before that was entered', async () => {
  const { id, sku } = await createTestProduct(company, { unitCost: null, onHand: null });
  await manager.post('/stock/counts', {
    locationId: company.location.id,
    occurredAt: `${getTestDate(-6)}T12:00:00.000Z`,
    lines: [{ productId: id, qtyCounted: 10 }],
  });
  for (const unitCost of ['2.00', '30.00', '3.00']) {
    const { version } = await manager.get(`/products/${id}`);
    await manager.patch(`/products/${id}`, { version, unitCost });
  }
  await pool.query(`update product_cost_changes set changed_at = changed_at - interval '2 days'`);
  await importFile(company, 'products', ['SKU,Cost', `${sku},4.00`]);

  const report = await manager.get(`/reports/stock-value?from=${getTestDate(-3)}&to=${getTestDate()}`);
  expect(report.totals).toMatchObject({ openingValue: '20.00', value: '40.00' });
  expect(report.trend.map((point) => point.value)).toEqual(['20.00', '30.00', '30.00', '40.00']);
  const yesterday = `from=${getTestDate(-1)}&to=${getTestDate(-1)}`;
  expect(parseCsv(await manager.get(`/exports/report?name=stock-value&${yesterday}`))).toMatchObject([
    { 'Unit cost': '3.00', Value: '30.00' },
  ]);
});
