import { range } from 'es-toolkit';
import pg from 'pg';
import { expect, test, vi } from 'vitest';

import { createTestStore } from '@/tests/helpers/inventory';
import { setUpTestCompany } from '@/tests/helpers/server';
import { importFile } from '@/tests/helpers/spreadsheets';

const company = await setUpTestCompany();
const { manager } = company;

/** Runs a whole stocktake, and returns the number of statements in each of its transactions. */
async function countStatements(productCount: number) {
  const { id: locationId } = await createTestStore(company, `Store of ${productCount}`);
  const rows = [
    'SKU,Name,On hand',
    ...range(productCount).map((index) => `P${productCount}-${index},Item,5`),
  ];
  await importFile(company, 'products', rows);
  await importFile(company, 'stock', rows, { locationId });

  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  const path = `/stocktakes/${(await manager.post('/stocktakes', { locationId })).id}`;
  const sheet = await manager.get(`${path}/count-sheet`);
  const lines = sheet.lines.slice(productCount / 2).map(({ product }) => ({ productId: product.id, qty: 6 }));
  await manager.post(`${path}/counts`, { lines });
  const { version } = await manager.post(`${path}/review`);
  await manager.post(`${path}/post`, { version, uncountedAction: 'zero' });

  const transactions = [];
  const statementsByClient = new Map();
  for (const [callIndex, [query]] of querySpy.mock.calls.entries()) {
    const [client, text] = [querySpy.mock.contexts[callIndex], query.text ?? query];
    if (/^begin/i.test(text)) statementsByClient.set(client, []);
    statementsByClient.get(client)?.push(text);
    if (/^commit/i.test(text)) transactions.push([...(statementsByClient.get(client) ?? [])]);
  }
  querySpy.mockRestore();
  return transactions.flatMap((texts) =>
    texts.some((text) => text.includes('stocktakes')) ? texts.length : [],
  );
}

test('starting, counting, reviewing and posting take as many statements for 400 products as for 4', async () => {
  const statementCounts = await countStatements(4);
  expect(statementCounts).toHaveLength(4);
  expect(await countStatements(400)).toEqual(statementCounts);
});
