import { randomBytes, randomInt } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import pg from 'pg';
import { expect, test } from 'vitest';

import { invariants } from '@/server/modules';
import { createTestCompany } from '@/tests/helpers/company';
import { createTestDatabase } from '@/tests/helpers/database';
import { advanceOrder } from '@/tests/helpers/records';
import { startApiInstance } from '@/tests/helpers/server';

import { verifyInvariants } from './invariants';

async function readAllRows(client: pg.Client) {
  const rowsByTable = {};
  const { rows: tables } = await client.query(`select tablename from pg_tables where schemaname = 'public'`);
  for (const { tablename } of tables)
    rowsByTable[tablename] = (await client.query(`table public.${tablename}`)).rows;
  return rowsByTable;
}

/** Three bytes per character, which an index entry cannot compress. */
function createWideText(length: number) {
  return String.fromCharCode(...Array.from({ length }, () => randomInt(0x4e00, 0x9fa5)));
}

test.for(['0.1.0', '0.2.0', '0.3.0'])(
  'a database of %s migrates with every value intact, and its work can continue',
  async (version, { onTestFinished }) => {
    const database = await createTestDatabase();
    onTestFinished(database.dropDatabase);
    const client = new pg.Client(database.url);
    await client.connect();
    onTestFinished(() => client.end());
    await client.query(await readFile(`tests/fixtures/release-${version}.sql`, 'utf8'));
    // A dump clears the search path, which the triggers need.
    await client.query('reset search_path');
    // Release 0.1.0 stored a refused order's number up to the size limit of an index entry.
    await client.query(
      `update public.source_orders set source_id = $1, source_number = $1
    where ctid = (select ctid from public.source_orders order by order_id nulls first limit 1)`,
      [randomBytes(1_950).toString('base64')],
    );
    const longestName = createWideText(200);
    await client.query(
      `with customer as (insert into public.customers (name, email, phone, default_address) values ($1, $2, $3, ''))
    insert into public.products (sku, name, unit_price, reorder_point) values ($4, $1, 1, 0)`,
      [longestName, `${createWideText(249)}@a.cn`, '7'.repeat(40), createWideText(100)],
    );
    const storedRows = await readAllRows(client);

    const instance = await startApiInstance(database.url);
    onTestFinished(instance.stopInstance);
    const migratedRows = await readAllRows(client);
    for (const [tableName, rows] of Object.entries(storedRows)) {
      expect(migratedRows[tableName], tableName).toEqual(
        expect.arrayContaining(rows.map((row) => expect.objectContaining(row))),
      );
    }

    const company = await createTestCompany(instance, instance.context.pool);
    for (const path of ['/customers?', '/inventory?isStocked=false&']) {
      const { items } = await company.office.get(
        `${path}search=${encodeURIComponent(longestName.slice(-5))}`,
      );
      expect(items, path).toMatchObject([{ name: longestName }]);
    }
    expect(storedRows.routes).not.toEqual([]);
    for (const { id } of storedRows.routes.filter((route) => !route.discarded_at)) {
      const { stops } = await company.manager.get(`/routes/${id}`);
      const stopPositions = stops.flatMap(({ lat, lng }) => (lat === null ? [] : { lat, lng }));
      expect((await company.manager.get(`/route-outlines?ids=${id}`)).items).toMatchObject([
        { stopPositions },
      ]);
    }
    const orders = await Promise.all(storedRows.orders.map(({ id }) => company.office.get(`/orders/${id}`)));
    const labelledOrder = orders.find((order) => order.status === 'labelled');
    expect(await advanceOrder(company, labelledOrder, 'dispatched')).toMatchObject({
      shipment: { status: 'in_transit' },
    });
    const results = await verifyInvariants(instance.context.db, invariants);
    expect(results.flatMap((result) => result.records)).toEqual([]);
  },
);
