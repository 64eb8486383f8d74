import dayjs from 'dayjs';

import { TEST_LOGIN_PASSWORD, testLogins } from '@/dev/testLogins';
import { companyEndpoints } from '@/domain/company/endpoints';
import { customerEndpoints } from '@/domain/customers/endpoints';
import { inventoryEndpoints } from '@/domain/inventory/endpoints';
import { locationEndpoints } from '@/domain/locations/endpoints';
import type { ServerContext } from '@/server/context';
import { insertUser } from '@/server/modules/users/service';

import { seedCustomers, seedLocations, seedProducts } from './companyData';
import { callEndpoint } from './seedContext';

/** A store carries only the products of which the warehouse has plenty. */
const STORE_STOCK_RATIO = 0.2;

/** Creates the users, settings, locations, customers, products and opening stock of an empty database. */
export async function seedCompany(context: ServerContext): Promise<void> {
  const { manager: managerLogin, ...staffLogins } = testLogins;
  const password = TEST_LOGIN_PASSWORD;
  const manager = await insertUser(context.db, { ...managerLogin, username: 'manager', password });
  for (const [username, login] of Object.entries(staffLogins)) {
    await insertUser(context.db, { ...login, username, password });
  }

  await callEndpoint(context, manager, companyEndpoints.updateCompany, {
    body: {
      name: 'Avon Café Supplies',
      currency: 'GBP',
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
  });
  for (const { fields } of seedCustomers) {
    await callEndpoint(context, manager, customerEndpoints.createCustomer, { body: fields });
  }

  const products = [];
  for (const { fields, onHand } of seedProducts) {
    products.push({
      ...(await callEndpoint(context, manager, inventoryEndpoints.createProduct, { body: fields })),
      onHand,
    });
  }

  for (const body of Object.values(seedLocations)) {
    const location = await callEndpoint(context, manager, locationEndpoints.createLocation, { body });
    const lines = products.flatMap(({ id: productId, onHand, reorderPoint }) => {
      if (location.type === 'warehouse') return { productId, qtyCounted: onHand };
      const qtyCounted = Math.floor(onHand * STORE_STOCK_RATIO);
      return qtyCounted > reorderPoint ? { productId, qtyCounted } : [];
    });
    await callEndpoint(context, manager, inventoryEndpoints.createCount, {
      body: {
        locationId: location.id,
        reason: 'Opening stock',
        lines,
        occurredAt: dayjs().subtract(30, 'day').toISOString(),
      },
    });
  }
}
