import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { selectPage } from '@/server/http/pagination';
import { customers } from '@/server/modules/customers/tables';
import { createTestCustomer } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

import { createDatabase } from './pool';
import { searchPage } from './search';
import { matchIndexedText } from './textSearch';

const company = await setUpTestCompany();
const db = createDatabase(company.pool);

test('a page stays full when a row leaves the list after the scan', async () => {
  for (const name of ['Ann Lee', 'Bob Lee', 'Cat Lee', 'Dan Lee'])
    await createTestCustomer(company, { name, defaultAddress: 'Bristol' });
  const columns = { name: customers.name, id: customers.id };

  const { items, nextCursor } = await selectPage({ pageSize: 2 }, { columns, direction: 'asc' }, (page) =>
    searchPage(db, page, {
      ...matchIndexedText(customers.searchText, 'lee'),
      idColumn: customers.id,
      filterCondition: eq(customers.defaultAddress, 'Bristol'),
      async selectRows(condition) {
        await db.update(customers).set({ defaultAddress: 'Bath' }).where(eq(customers.name, 'Ann Lee'));
        return db
          .select(columns)
          .from(customers)
          .where(condition)
          .orderBy(...page.orderBy)
          .limit(page.limit);
      },
    }),
  );
  expect(items.map((item) => item.name)).toEqual(['Bob Lee', 'Cat Lee']);
  expect(nextCursor).not.toBeNull();
});
