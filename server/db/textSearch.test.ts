import { snakeCase } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createTestConnection } from '@/tests/helpers/imports';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { manager, pool } = company;

/** More rows than a search for a page of two scans, so that every match is found through the indexes. */
const FILLER_COUNT = 1_000;

const textArbitrary = fc.string({
  unit: fc.constantFrom(...`bcÉ7%_'\\:*&!½王😀 `),
  minLength: 2,
  maxLength: 9,
});
const texts = [
  ...fc.sample(textArbitrary, { seed: 1, numRuns: 120 }).map((text) => `b${text}`.trim()),
  'Brauereigesellschaften Nord',
  'Brauereigesellschafter Süd',
];
const searchTerms = [
  ...texts.slice(0, 24).map((text, index) =>
    [...text]
      .slice(index % 3, (index % 3) + 1 + (index % 5))
      .join('')
      .trim(),
  ),
  ...['%', "'", '\\', '1/2', 'zq', '???', 'brauereigesellschaften', 'sud brau', 'brau d', 'nord \u0301'],
].filter(Boolean);

const names = [...Array.from({ length: FILLER_COUNT }, () => 'A'), ...texts];
const nameRows = 'unnest($1::text[]) with ordinality as input (name, n)';
const { connection } = await createTestConnection(company);
await pool.query(`insert into customers (name, default_address) select name, '' from ${nameRows}`, [names]);
await pool.query(
  `insert into products (sku, name, unit_price, reorder_point)
  select translate(n::text, '0123456789', 'GHIJKLMNOP'), name, 1, 0 from ${nameRows}`,
  [names],
);
await pool.query(
  `insert into source_orders (connection_id, source_id, source_number, skip_reason, state_hash, updated_at)
  select $2, n, name, 'cancelled', '', now() - n / 3 * interval '1 hour' from ${nameRows}`,
  [names, connection.id],
);

test.each([
  { table: 'customers', path: '/customers?', key: 'id', order: 'name, id' },
  { table: 'products', path: '/inventory?', key: 'id', order: 'name, id' },
  {
    table: 'source_orders',
    path: `/connections/${connection.id}/orders?outcome=skipped&`,
    key: 'sourceId',
    order: 'updated_at desc, source_id desc',
  },
])(
  'a search of $table finds the same first pages as a sequential scan',
  async ({ table, path, key, order }) => {
    let matchedTermCount = 0;
    for (const search of searchTerms) {
      const wordPrefix = table === 'customers' && /^[a-z]{1,2}( +[a-z]{1,2})*$/.test(search) ? ' ' : '';
      const { rows } = await pool.query(
        `select ${snakeCase(key)} as key from ${table}
      where (select every(strpos(' ' || search_text, $2 || normalize_text(word)) > 0) from unnest($1::text[]) as word)
      order by ${order} limit 4`,
        [search.split(/ +/), wordPrefix],
      );
      const firstPath = `${path}pageSize=2&search=${encodeURIComponent(search)}`;
      const { items, nextCursor } = await manager.get(firstPath);
      if (nextCursor) items.push(...(await manager.get(`${firstPath}&cursor=${nextCursor}`)).items);
      expect(
        items.map((item) => item[key]),
        search,
      ).toEqual(rows.map((row) => row.key));
      if (rows.length > 0) matchedTermCount += 1;
    }
    expect(matchedTermCount).toBeGreaterThan(25);
  },
);
