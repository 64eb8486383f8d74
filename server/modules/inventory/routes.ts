import { inventoryEndpoints } from '@/domain/inventory/endpoints';
import { defineCommand } from '@/server/http/command';
import { defineRoute } from '@/server/http/route';

import { postCount } from './counts';
import { createProduct } from './products';
import { getProduct, listInventory } from './queries';

export const inventoryRoutes = [
  defineRoute(inventoryEndpoints.listInventory, ({ db }, { query }) => listInventory(db, query)),
  defineRoute(inventoryEndpoints.getProduct, ({ db }, { params }) => getProduct(db, params.id)),
  defineCommand(inventoryEndpoints.createProduct, (tx, { body }) => createProduct(tx, body)),
  defineCommand(inventoryEndpoints.createCount, (tx, { body }) => postCount(tx, body)),
];
