import { v7 as createId } from 'uuid';

import { customerEndpoints } from '@/domain/customers/endpoints';
import { defineCommand } from '@/server/http/command';
import { defineRoute } from '@/server/http/route';

import { getCustomer, listCustomers, listDuplicateCustomers } from './queries';
import { insertCustomers, updateCustomer } from './service';

export const customerRoutes = [
  defineRoute(customerEndpoints.listCustomers, ({ db }, { query }) => listCustomers(db, query)),
  defineRoute(customerEndpoints.listDuplicateCustomers, async ({ db }, { query }) => ({
    items: await listDuplicateCustomers(db, query),
  })),
  defineRoute(customerEndpoints.getCustomer, ({ db }, { params }) => getCustomer(db, params.id)),
  defineCommand(customerEndpoints.createCustomer, async (tx, { body }) => {
    const id = createId();
    insertCustomers(tx, [{ ...body, id }]);
    return getCustomer(tx.db, id);
  }),
  defineCommand(customerEndpoints.updateCustomer, (tx, { params, body }) =>
    updateCustomer(tx, params.id, body),
  ),
];
